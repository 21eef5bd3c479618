import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {showErrorMessage} from '../../hooks/flashMessages';
import {useFormatters} from '../../hooks/useFormatters';
import {usePdfActions} from '../../hooks/usePdfActions';
import {usePendingScanStore} from '../../hooks/useStores';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

export default function PendingScanCard({scan, onAnalyze}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const {isNarrow} = useWindowConstraints();
  const discardPendingScan = usePendingScanStore(
    state => state.discardPendingScan,
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {sharePdf} = usePdfActions({
    pdfPath: scan.pdfPath,
    title: t('pendingScan.fileName', {
      date: moment(scan.createdAt).format('YYYY-MM-DD HH.mm'),
    }),
  });

  async function discardScan() {
    setIsConfirmingDiscard(false);
    if (!(await discardPendingScan(scan))) {
      showErrorMessage(t('pendingScan.discardFailed'));
    }
  }

  return (
    <Card style={[styles.card, {borderColor: colors.primary}]}>
      <View style={styles.header}>
        {!isNarrow && <IconTile icon="scan-outline" />}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {t('pendingScan.title')}
          </AppText>
          <AppText
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {t('pendingScan.description', {
              count: scan.pageCount,
              date: formatDate(scan.createdAt),
              time: formatDate(scan.createdAt, 'time'),
            })}
          </AppText>
        </View>
        <IconButton
          icon="trash-outline"
          size={22}
          color="danger"
          label={t('pendingScan.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'download-outline'}
          label={t('pendingScan.save')}
          onPress={sharePdf}
          style={styles.button}
        />
        <Button
          icon={isNarrow ? undefined : 'sparkles'}
          label={t('pendingScan.analyze')}
          onPress={onAnalyze}
          style={styles.button}
        />
      </View>
      <ConfirmationSheet
        isOpen={isConfirmingDiscard}
        title={t('scanner.discard.title')}
        message={t('scanner.discard.message', {count: scan.pageCount})}
        confirmLabel={t('scanner.discard.confirm')}
        onConfirm={discardScan}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.md, gap: SPACING.sm, borderWidth: 2},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%', minHeight: 48},
});
