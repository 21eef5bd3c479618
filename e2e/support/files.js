import {pressButton} from './app';

export async function importFile(page, base64, name = 'letter.pdf') {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Import PDF');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(base64, 'base64'),
  });
}

export function shareFile(page, base64) {
  return page.evaluate(
    file => window.preview.services.shareReceiver.shareFile(file),
    base64,
  );
}

export async function shareFileToClosedApp(page, base64) {
  await page.evaluate(
    file => window.preview.services.shareReceiver.queueLaunchShare(file),
    base64,
  );
  await page.reload();
}

export function listPdfs(page) {
  return page.evaluate(() => window.preview.services.fileSystem.listPdfs());
}
