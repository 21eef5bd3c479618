import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/theme';
import AppText from './AppText';
import StatusLabel from './StatusLabel';
import Touchable from './Touchable';

/**
 * A value (`children`) with its verification mark. Tapping a verified value
 * shows the recognized line. `medium` is `page`, `package` or `label`.
 */
export default function VerifiedValue({
  verification,
  medium = 'page',
  excerptLanguage = 'en',
  style,
  children,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  if (verification.status !== 'verified') {
    return (
      <View accessible style={[styles.value, style]}>
        {children}
        {verification.status === 'unverified' && (
          <StatusLabel
            icon="alert-circle"
            color="warning"
            label={t('verification.unverified', {context: medium})}
          />
        )}
      </View>
    );
  }

  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={t('verification.excerptHint')}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.value, style]}>
      {children}
      <StatusLabel
        icon="checkmark-circle"
        color="success"
        label={t('verification.verified', {context: medium})}
      />
      {isExpanded && (
        <View style={[styles.excerpt, {backgroundColor: colors.successTint}]}>
          <AppText variant="caption" language={excerptLanguage}>
            {verification.excerpt}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: {gap: 2},
  excerpt: {
    marginTop: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.small,
  },
});
