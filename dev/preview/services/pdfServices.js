import axios from 'axios';
import {createStore, set, update} from 'idb-keyval';
import {createFakeShareReceiver} from '../../fakes/shareReceiver';
import {chooseFile, decodeBlob, encodeBlob} from './browserFiles';
import {pickOwnFile} from './imageServices';
import {createPreviewPdfView} from './pdfView';
import {createPreviewScanner} from './scanner';

/** Reads and empties `inbox` in one transaction. */
async function takeLaunchFiles(inbox) {
  let launchFiles;
  await update(
    'files',
    (files = []) => {
      launchFiles = files;
      return [];
    },
    inbox,
  );
  return launchFiles;
}

function createPreviewShareReceiver(device, fileSystem) {
  const inbox = createStore('shareInbox', 'files');
  const shareReceiver = createFakeShareReceiver(
    device,
    fileSystem,
    takeLaunchFiles(inbox),
  );

  /** Delivers the file after the next page load, like a share to a closed app. */
  function queueLaunchShare(base64) {
    return set('files', [base64], inbox);
  }

  async function chooseAndShareFile({isColdStart = false} = {}) {
    const file = await chooseFile('*/*');
    if (!file) {
      return;
    }
    const base64 = await encodeBlob(file);
    if (isColdStart) {
      await queueLaunchShare(base64);
      window.location.reload();
    } else {
      shareReceiver.shareFile(base64);
    }
  }

  return {...shareReceiver, chooseAndShareFile, queueLaunchShare};
}

export function createPreviewPdfServices(device, fileSystem) {
  // A pending scan keeps its sample across other analyses and reloads.
  function restoreScannedSample(pdfUri) {
    const sampleId =
      localStorage.getItem(pdfUri) ?? device.getState().inputSampleId;
    if (sampleId) {
      localStorage.setItem(pdfUri, sampleId);
      device.setState({inputSampleId: sampleId});
    }
  }

  async function renderPage(pdfUri, pageIndex, options) {
    restoreScannedSample(pdfUri);
    const {data} = await axios.post('/dev/render-pdf-page', {
      pdf: await fileSystem.readBase64(pdfUri),
      pageIndex,
      options,
    });
    return fileSystem.addTemporaryFile(data.image);
  }

  async function openPdf(uri) {
    const blob = decodeBlob(
      await fileSystem.readBase64(uri),
      'application/pdf',
    );
    window.open(URL.createObjectURL(blob));
  }

  return {
    documentPicker: {
      pickPdf: () => pickOwnFile(device, fileSystem, 'application/pdf'),
    },
    documentViewer: {openPdf},
    pdfRenderer: {renderPage},
    PdfView: createPreviewPdfView(fileSystem),
    scanner: createPreviewScanner(device, fileSystem),
    shareReceiver: createPreviewShareReceiver(device, fileSystem),
  };
}
