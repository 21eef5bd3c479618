import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';

export default function ShutterButton(touchableProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <Touchable
      aria-label={t('common.takePhoto')}
      style={[styles.ring, {borderColor: colors.onGradient}]}
      {...touchableProps}>
      <View style={[styles.center, {backgroundColor: colors.onGradient}]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 78,
    height: 78,
    marginHorizontal: 2,
    padding: SPACING.xs,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
  center: {flex: 1, borderRadius: RADIUS.pill},
});
