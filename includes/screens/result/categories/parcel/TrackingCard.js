import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import {getCheckDigitMessage} from '../../../../domain/parcel/parcelWording';
import {formatTrackingNumber} from '../../../../domain/parcel/trackingNumber';
import {useOpenLink} from '../../../../hooks/useOpenLink';
import {useTextActions} from '../../../../hooks/useTextActions';
import {useTone} from '../../../../hooks/useTheme';
import {SPACING} from '../../../../styles/theme';
import IdentifierField from '../../components/IdentifierField';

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
  const copyAction = {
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
          style={styles.title}>
          {title}
        </AppText>
      </View>
      <IdentifierField
        isLarge
        label={numberLabel}
        text={formatTrackingNumber(trackingNumber)}
        verification={verification}
        status={
          checkDigitMessage && {
            ...MARK_BY_CHECK_DIGIT_STATUS[checkDigitStatus],
            label: checkDigitMessage,
          }
        }
        copyAction={trackingUrl && copyAction}
      />
      <View style={styles.action}>
        {trackingUrl ? (
          <Button
            variant={numberFacts.alternative ? 'secondary' : 'primary'}
            icon="open-outline"
            label={trackLabel}
            accessibilityHint={t('links.hint')}
            onPress={() => openLink(trackingUrl)}
          />
        ) : (
          <Button icon="copy-outline" {...copyAction} />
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
  action: {padding: SPACING.lg, paddingTop: SPACING.xs},
  title: {flex: 1},
});
