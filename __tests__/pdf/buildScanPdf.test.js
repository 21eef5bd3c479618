import {PDFDocument} from '@cantoo/pdf-lib';
import {createCanvas} from '@napi-rs/canvas';
import {buildScanPdf} from '../../includes/pdf/buildScanPdf';

function createJpeg(width, height) {
  return createCanvas(width, height).encodeSync('jpeg').toString('base64');
}

it('fits each image into the height of A4, in order', async () => {
  const pdf = await buildScanPdf([createJpeg(50, 100), createJpeg(100, 50)]);

  const pages = (await PDFDocument.load(pdf)).getPages();
  expect(pages.map(page => page.getSize())).toEqual([
    {width: 421, height: 842},
    {width: 842, height: 421},
  ]);
});

it('embeds the JPEG without encoding it again', async () => {
  const image = createJpeg(50, 100);

  const pdf = await buildScanPdf([image]);

  expect(Buffer.from(pdf, 'base64').includes(image, 'base64')).toBe(true);
});
