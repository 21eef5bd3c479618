import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorMessage} from './flashMessages';
import {useServices} from './useServices';

/** Acquires a photo, a PDF or a pending scan and passes it to `onSource`. */
export function useCapture({cameraRef, isScreenFocused, onSource}) {
  const {t} = useTranslation();
  const {documentPicker, gallery} = useServices();
  // A ref, because the second tap of a double tap can precede the next render.
  const isBusyRef = useRef(false);

  async function acquireSource(sourceType, getUri) {
    if (isBusyRef.current || !isScreenFocused()) {
      return;
    }
    isBusyRef.current = true;
    try {
      const uri = await getUri();
      if (uri) {
        onSource({sourceType, uri});
      }
    } catch {
      showErrorMessage(t(`home.sourceFailed.${sourceType}`));
    } finally {
      isBusyRef.current = false;
    }
  }

  function analyzeScan(scan) {
    if (isScreenFocused()) {
      onSource({sourceType: 'scan', ...scan});
    }
  }

  return {
    analyzeScan,
    takePhoto: () =>
      acquireSource('camera', () => cameraRef.current.capturePhoto()),
    pickImage: () => acquireSource('gallery', gallery.pickImage),
    importPdf: () => acquireSource('pdf', documentPicker.pickPdf),
  };
}
