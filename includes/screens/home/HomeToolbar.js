import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {displayName} from '../../../app.json';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';

export default function HomeToolbar() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {isNarrow} = useWindowConstraints();
  const buttonStyle = {backgroundColor: colors.onGradientTint};

  return (
    <View style={[styles.toolbar, {paddingTop: insets.top + SPACING.sm}]}>
      <View style={styles.brand}>
        <AppText
          role="heading"
          variant="title"
          color="onGradient"
          language="en"
          maxFontSizeMultiplier={1.2}>
          {displayName}
        </AppText>
      </View>
      <Touchable
        aria-label={t('home.history')}
        onPress={() => navigation.navigate('History')}
        style={[styles.historyButton, buttonStyle]}>
        <Icon name="time-outline" color="onGradient" />
        {!isNarrow && (
          <AppText
            variant="label"
            color="onGradient"
            style={styles.historyLabel}>
            {t('home.history')}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="book-outline"
        size={22}
        label={t('home.glossary')}
        color="onGradient"
        style={buttonStyle}
        onPress={() => navigation.navigate('Glossary')}
      />
      <IconButton
        icon="settings-outline"
        size={22}
        label={t('home.settings')}
        color="onGradient"
        style={buttonStyle}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 20,
    paddingEnd: SPACING.lg,
  },
  brand: {flexGrow: 1, alignItems: 'flex-start'},
  historyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: RADIUS.pill,
  },
  historyLabel: {marginStart: 5, marginEnd: 3},
});
