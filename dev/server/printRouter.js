import fs from 'node:fs/promises';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {Router} from 'express';
import {
  embedFonts,
  insertStylesheet,
  PAGE_MARGIN_RULE,
} from '../../includes/pdf/export/printStyles';
import {getLaunchOptions} from '../chromium';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

function readFont(fileName) {
  return fs.readFile(
    path.join(FONT_DIRECTORY, path.basename(fileName)),
    'base64',
  );
}

async function printHtml(html) {
  // Playwright's signal handlers would keep the dev server alive during a print.
  const browser = await chromium.launch({
    ...getLaunchOptions(),
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({format: 'A4'});
  } finally {
    await browser.close();
  }
}

/** The route behind the preview's `pdfPrinter`. It takes `{html, fontNames}` and returns a base64 `pdf`. */
export function createPrintRouter() {
  const router = Router();

  router.post('/print-pdf', async (request, response) => {
    const html = await embedFonts(request.body, readFont);
    const pdf = await printHtml(insertStylesheet(html, PAGE_MARGIN_RULE));
    response.json({pdf: pdf.toString('base64')});
  });

  return router;
}
