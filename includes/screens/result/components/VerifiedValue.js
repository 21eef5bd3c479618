import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import StatusLabel from '../../../components/StatusLabel';
import Touchable from '../../../components/Touchable';
import {useTheme} from '../../../hooks/useTheme';
import {RADIUS, SPACING} from '../../../styles/theme';
import {useResult} from '../useResult';
import {getPrintedLanguage} from './printedLanguage';

const MEDIUM_BY_CATEGORY = {
  document: 'page',
  medicine: 'package',
  parcel: 'label',
};

/** A value (`children`) with its verification mark. Tapping a verified value shows the recognized line. */
export default function VerifiedValue({
  verification: {status, excerpt},
  style,
  children,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {details} = useResult().reply;
  const [isExpanded, setIsExpanded] = useState(false);
  const context = MEDIUM_BY_CATEGORY[details.category];

  if (status !== 'verified') {
    return (
      <View accessible style={[styles.value, style]}>
        {children}
        {status === 'unverified' && (
          <StatusLabel
            icon="alert-circle"
            color="warning"
            label={t('verification.unverified', {context})}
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
        label={t('verification.verified', {context})}
      />
      {isExpanded && (
        <View style={[styles.excerpt, {backgroundColor: colors.successTint}]}>
          <AppText
            variant="detail"
            language={getPrintedLanguage(excerpt, details)}>
            {excerpt}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Keeps lines of either text direction on the layout's start edge.
  value: {alignItems: 'flex-start', gap: 2},
  excerpt: {
    maxWidth: '100%',
    marginTop: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.small,
  },
});
