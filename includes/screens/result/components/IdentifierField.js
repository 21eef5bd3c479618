import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import StatusLabel from '../../../components/StatusLabel';
import {SPACING} from '../../../styles/theme';
import FittedText from './FittedText';
import {CARD_INSET_WIDTH} from './textWidth';
import VerifiedValue from './VerifiedValue';

/**
 * An IBAN, reference or tracking number. `status` holds the props of a
 * StatusLabel and `copyAction` those of an IconButton; both are optional. The
 * button shares the label's line, which leaves the full width to `text`.
 */
export default function IdentifierField({
  label,
  text,
  isLarge = false,
  verification,
  status,
  copyAction,
}) {
  return (
    <View style={styles.field}>
      <VerifiedValue verification={verification}>
        <View style={styles.label}>
          <FittedText
            variant="caption"
            color="muted"
            insetWidth={CARD_INSET_WIDTH + SPACING.xxl}>
            {label}
          </FittedText>
        </View>
        {/* Right-to-left text would reverse the order of the digit groups. */}
        <AppText
          variant={isLarge ? 'figure' : 'bodyStrong'}
          language="en"
          style={[styles.text, isLarge && styles.largeText]}>
          {text}
        </AppText>
        {status && <StatusLabel {...status} />}
      </VerifiedValue>
      {copyAction && (
        <IconButton
          icon="copy-outline"
          style={styles.copyButton}
          {...copyAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  label: {
    alignSelf: 'stretch',
    minHeight: SPACING.xl,
    justifyContent: 'center',
    paddingEnd: SPACING.xxl,
  },
  // Proportional figures are kerned into the space between two groups.
  text: {maxWidth: '100%', fontVariant: ['tabular-nums']},
  // Fits 20 digits on one line at 360 points.
  largeText: {fontSize: 25},
  copyButton: {position: 'absolute', top: 0, end: SPACING.xs},
});
