import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import LinkRow from '../components/LinkRow';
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
      <LinkRow
        icon="chevron-forward"
        label={label}
        description={description}
        accessibilityHint={description}
        onPress={() =>
          navigation.navigate('PdfViewer', {pdfPath, sourceType, title})
        }
      />
    </Card>
  );
}
