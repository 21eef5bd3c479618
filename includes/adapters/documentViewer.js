import {viewDocument} from '@react-native-documents/viewer';

export const documentViewer = {
  /** Opens Quick Look on iOS and another app on Android, where it rejects without a PDF app. */
  async openPdf(uri, title) {
    await viewDocument({uri, mimeType: 'application/pdf', headerTitle: title});
  },
};
