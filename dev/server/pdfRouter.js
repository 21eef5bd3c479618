import {Router} from 'express';
import {readPageSizes, renderPdfPage} from './pdfRendering';

const VIEWER_IMAGE = {maxDimension: 1400, quality: 0.85};

/** The routes behind the preview's PDF renderer and PDF view. `pdf` is base64. */
export function createPdfRouter() {
  const router = Router();

  router.post('/render-pdf-page', async (request, response) => {
    const {pdf, pageIndex, options} = request.body;
    response.json({image: await renderPdfPage(pdf, pageIndex, options)});
  });

  router.post('/render-pdf', async (request, response) => {
    const {pdf} = request.body;
    const pages = [];
    for (const [pageIndex, size] of (await readPageSizes(pdf)).entries()) {
      const image = await renderPdfPage(pdf, pageIndex, VIEWER_IMAGE);
      pages.push({...size, image});
    }
    response.json({pages});
  });

  return router;
}
