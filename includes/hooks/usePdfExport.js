import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {buildExportPage} from '../pdf/export/buildExportPage';
import {buildExportFileName} from '../pdf/export/exportFileName';
import {showErrorMessage} from './flashMessages';
import {useResultText} from './useResultText';
import {useServices} from './useServices';

/** Prints `analysis` to a temporary PDF and offers it in the share sheet. */
export function usePdfExport(analysis) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fileSystem, pdfPrinter, sharing} = useServices();
  const {getResultText} = useResultText(analysis);
  const [isExporting, setIsExporting] = useState(false);

  async function printPdf() {
    setIsExporting(true);
    AccessibilityInfo.announceForAccessibility(t('resultActions.exporting'));
    try {
      return await pdfPrinter.printPdf(buildExportPage(getResultText()));
    } catch {
      showErrorMessage(t('resultActions.exportFailed'));
      return null;
    } finally {
      setIsExporting(false);
    }
  }

  async function sharePdf(uri) {
    try {
      await sharing.sharePdf(uri, buildExportFileName(analysis));
    } catch {
      showErrorMessage(t('common.shareFailed'));
    }
  }

  async function exportPdf() {
    const uri = await printPdf();
    if (!uri) {
      return;
    }
    // The user may have left or deleted the result while it was printing.
    if (navigation.isFocused()) {
      await sharePdf(uri);
    }
    await fileSystem.deleteTemporaryFile(uri);
  }

  return {isExporting, exportPdf};
}
