import {useTranslation} from 'react-i18next';
import {showErrorMessage} from './flashMessages';
import {useServices} from './useServices';

/** Hands the saved PDF at `pdfPath` to other apps, under the name `title`. */
export function usePdfActions({pdfPath, title}) {
  const {t} = useTranslation();
  const {documentViewer, fileSystem, sharing} = useServices();
  const uri = fileSystem.getPdfUri(pdfPath);

  async function sharePdf() {
    try {
      await sharing.sharePdf(uri, `${title}.pdf`);
    } catch {
      showErrorMessage(t('common.shareFailed'));
    }
  }

  async function openPdf() {
    try {
      await documentViewer.openPdf(uri, title);
    } catch {
      showErrorMessage(t('pdfViewer.openFailed'));
    }
  }

  return {uri, sharePdf, openPdf};
}
