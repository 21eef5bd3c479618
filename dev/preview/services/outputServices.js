import axios from 'axios';
import {createFakePdfPrinter} from '../../fakes/pdfPrinter';
import {createFakeSharing} from '../../fakes/sharing';
import {decodeBlob} from './browserFiles';

const SHARE_SHEET_HTML = `
  <form method="dialog" style="display: grid; gap: 12px; font: 14px/1.5 system-ui">
    <strong>The phone's share sheet would receive:</strong>
    <textarea aria-label="Shared text" readonly rows="20"
      style="width: 72vw; font: inherit; unicode-bidi: plaintext"></textarea>
    <button autofocus style="min-height: 48px; font: inherit">Close</button>
  </form>`;

function showShareSheet(text) {
  const dialog = Object.assign(document.createElement('dialog'), {
    dir: 'ltr',
    innerHTML: SHARE_SHEET_HTML,
    style: 'border: 0; border-radius: 16px',
    onclose: () => dialog.remove(),
  });
  dialog.querySelector('textarea').value = text;
  document.body.append(dialog);
  dialog.showModal();
}

function downloadPdf(base64, fileName) {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(decodeBlob(base64, 'application/pdf')),
    download: fileName,
  }).click();
}

async function printOnServer(page) {
  const {data} = await axios.post('/dev/print-pdf', page);
  return data.pdf;
}

export function createPreviewOutputServices(device, fileSystem) {
  const fakeSharing = createFakeSharing(device);

  return {
    clipboard: {
      copyText(clipboardText) {
        device.setState({clipboardText});
        // The browser has no clipboard on an insecure origin, and may deny access.
        navigator.clipboard?.writeText(clipboardText).catch(console.info);
      },
    },
    pdfPrinter: createFakePdfPrinter(device, fileSystem, printOnServer),
    sharing: {
      async shareText(text) {
        await fakeSharing.shareText(text);
        showShareSheet(text);
      },
      async sharePdf(uri, fileName) {
        await fakeSharing.sharePdf(uri, fileName);
        downloadPdf(await fileSystem.readBase64(uri), fileName);
      },
    },
  };
}
