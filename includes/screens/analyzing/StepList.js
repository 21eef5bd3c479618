import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {SPACING} from '../../styles/theme';

const STEPS = ['reading', 'explaining', 'checking'];

function getStepAppearance(index, currentIndex) {
  if (index < currentIndex) {
    return {
      icon: 'checkmark-circle',
      iconColor: 'onGradientSuccess',
      color: 'onGradient',
      variant: 'body',
    };
  }
  if (index === currentIndex) {
    return {
      icon: 'radio-button-on',
      iconColor: 'onGradient',
      color: 'onGradient',
      variant: 'bodyStrong',
    };
  }
  return {
    icon: 'radio-button-off',
    iconColor: 'onGradientMuted',
    color: 'onGradientMuted',
    variant: 'body',
  };
}

export default function StepList({currentStep}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isExtraNarrow} = useWindowConstraints();
  const visibleSteps = isExtraNarrow ? [currentStep] : STEPS;
  const currentLabel = t(`analyzing.step.${currentStep}`);

  useEffect(() => {
    // The last step can render after Result has opened, and would interrupt its announcement.
    if (navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(currentLabel);
    }
  }, [navigation, currentLabel]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={currentLabel}
      style={styles.list}>
      {visibleSteps.map(step => {
        const {icon, iconColor, color, variant} = getStepAppearance(
          STEPS.indexOf(step),
          STEPS.indexOf(currentStep),
        );
        return (
          <View key={step} style={styles.step}>
            <Icon name={icon} color={iconColor} />
            <AppText variant={variant} color={color} style={styles.label}>
              {t(`analyzing.step.${step}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {maxWidth: '100%', gap: SPACING.md},
  step: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  label: {flexShrink: 1},
});
