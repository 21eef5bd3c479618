import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {rowStyles} from './rowStyles';

/** A row that shows the current `value`, if any, and opens `routeName`. */
export default function NavigationRow({icon, label, value, routeName}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={value ? t('settings.rowLabel', {label, value}) : label}
      onPress={() => navigation.navigate(routeName)}
      style={rowStyles.row}>
      <Icon name={icon} />
      <View style={rowStyles.content}>
        <AppText style={rowStyles.text}>{label}</AppText>
        {value && (
          <AppText variant="detail" color="muted" style={rowStyles.text}>
            {value}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
