import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {readPdf} from '../../includes/pdf/readPdf';
import {createFakeShareReceiver} from './shareReceiver';

// A complete white JPEG of 7 × 10 pixels: the PDF builder parses the header.
const PAGE_JPEG_BASE64 =
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAKAAcBAREA/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AKD/2Q==';

/**
 * PDF services without pixels. On the device, `pickedFile` is the base64 file
 * that the picker returns, and `scannedPageCount` the pages of one scanner run;
 * no file and 0 pages mean that the user cancels.
 */
export function createFakePdfServices(device, fileSystem) {
  async function scanPages() {
    const {sampleId, scannedPageCount} = device.getState();
    device.setState({inputSampleId: sampleId});
    return Array.from({length: scannedPageCount}, () =>
      fileSystem.addTemporaryFile(PAGE_JPEG_BASE64),
    );
  }

  async function pickPdf() {
    const {pickedFile} = device.getState();
    device.setState({inputSampleId: null});
    return pickedFile === null ? null : fileSystem.addTemporaryFile(pickedFile);
  }

  async function renderPage(pdfUri) {
    // Rejects for a missing file, as the native renderer does.
    await fileSystem.readBase64(pdfUri);
    return fileSystem.addTemporaryFile(PAGE_JPEG_BASE64);
  }

  function PdfView({uri, onPageChange, onError, style}) {
    const loadPdf = useEffectEvent(() =>
      fileSystem
        .readBase64(uri)
        .then(readPdf)
        .then(
          ({pageCount}) => onPageChange({pageNumber: 1, pageCount}),
          onError,
        ),
    );
    useEffect(() => {
      loadPdf();
    }, [uri]);

    return <View style={style} />;
  }

  return {
    documentPicker: {pickPdf},
    documentViewer: {
      openPdf: async (uri, title) => device.setState({openedPdf: {uri, title}}),
    },
    pdfRenderer: {renderPage},
    PdfView,
    scanner: {scanPages},
    shareReceiver: createFakeShareReceiver(device, fileSystem),
  };
}
