import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import Touchable from '../../../components/Touchable';
import {SPACING} from '../../../styles/theme';
import {useResult} from '../useResult';

export default function PdfCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pdfPath, pageCount, sourceType, title} = useResult().analysis;

  if (!pdfPath) {
    return null;
  }
  const label = t(
    sourceType === 'scan' ? 'pdfCard.viewScan' : 'pdfCard.viewPdf',
  );
  const description = t('pdfCard.description', {count: pageCount});
  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={label}
        accessibilityHint={description}
        onPress={() =>
          navigation.navigate('PdfViewer', {pdfPath, sourceType, title})
        }
        style={styles.row}>
        <IconTile icon="document-attach-outline" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color="muted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: {flex: 1},
});
