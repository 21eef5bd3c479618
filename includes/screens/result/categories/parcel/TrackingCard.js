import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import IconButton from '../../../../components/IconButton';
import StatusLabel from '../../../../components/StatusLabel';
import VerifiedValue from '../../../../components/VerifiedValue';
import {getCheckDigitMessage} from '../../../../domain/parcel/parcelWording';
import {formatTrackingNumber} from '../../../../domain/parcel/trackingNumber';
import {useOpenLink} from '../../../../hooks/useOpenLink';
import {useTextActions} from '../../../../hooks/useTextActions';
import {useTone} from '../../../../hooks/useTheme';
import {SPACING} from '../../../../styles/theme';
import PrintedText from '../PrintedText';

const MARK_BY_CHECK_DIGIT_STATUS = {
  valid: {icon: 'checkmark-circle', color: 'success'},
  invalid: {icon: 'alert-circle', color: 'warning'},
};

/** `numberFacts` is the result of `buildParcelFacts`, or its `alternative`. */
export default function TrackingCard({
  numberFacts,
  tone,
  icon,
  title,
  numberLabel,
  trackLabel,
  copyLabel,
}) {
  const {t} = useTranslation();
  const {color, tint} = useTone(tone);
  const {copyText} = useTextActions();
  const openLink = useOpenLink();
  const {trackingNumber, checkDigitStatus, trackingUrl, verification} =
    numberFacts;
  const checkDigitMessage = getCheckDigitMessage(numberFacts, t);
  const copyButtonProps = {
    icon: 'copy-outline',
    label: copyLabel,
    onPress: () => copyText(trackingNumber),
  };

  return (
    <Card isPadded={false}>
      <View style={[styles.header, {backgroundColor: tint}]}>
        <Icon name={icon} size={26} color={color} />
        <AppText
          role="heading"
          variant="heading"
          color={color}
          style={styles.fill}>
          {title}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={styles.numberRow}>
          <VerifiedValue
            verification={verification}
            medium="label"
            style={styles.fill}>
            <AppText variant="caption" color="muted">
              {numberLabel}
            </AppText>
            <PrintedText variant="figure" style={styles.number}>
              {formatTrackingNumber(trackingNumber)}
            </PrintedText>
            {checkDigitMessage && (
              <StatusLabel
                {...MARK_BY_CHECK_DIGIT_STATUS[checkDigitStatus]}
                label={checkDigitMessage}
              />
            )}
          </VerifiedValue>
          {trackingUrl && (
            <IconButton {...copyButtonProps} style={styles.copyButton} />
          )}
        </View>
        {trackingUrl ? (
          <Button
            variant={numberFacts.alternative ? 'secondary' : 'primary'}
            icon="open-outline"
            label={trackLabel}
            accessibilityHint={t('links.hint')}
            onPress={() => openLink(trackingUrl)}
          />
        ) : (
          <Button {...copyButtonProps} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  body: {padding: SPACING.lg, gap: SPACING.lg},
  numberRow: {flexDirection: 'row', alignItems: 'flex-start'},
  // Fits 20 digits on one line at 390 points.
  number: {fontSize: 25},
  copyButton: {marginTop: SPACING.lg, marginEnd: -SPACING.md},
  fill: {flex: 1},
});
