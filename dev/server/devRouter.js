import {json, Router} from 'express';
import {SCENARIOS} from '../fakes/analysisClient';
import {getSample, SAMPLES} from '../samples';
import {buildAppFontStylesheet, embedSampleFonts} from './fontStylesheet';
import {createPdfRouter} from './pdfRouter';
import {createPrintRouter} from './printRouter';
import {createRecognitionWorker} from './textRecognition';

/** The routes under /dev that the preview's panel and services call. */
export function createDevRouter({stubModel, modelDescription}) {
  const router = Router();
  const workerPromise = createRecognitionWorker();
  const fontStylesheet = buildAppFontStylesheet();

  router.use(json({limit: '40mb'}));
  router.use(createPdfRouter(), createPrintRouter());

  router.get('/options', (request, response) => {
    const samples = SAMPLES.map(({id, label}) => ({id, label}));
    response.json({samples, scenarios: SCENARIOS, modelDescription});
  });

  router.get('/fonts.css', (request, response) => {
    response.type('css').send(fontStylesheet);
  });

  router.get('/samples/:sampleId.svg', (request, response) => {
    const svg = getSample(request.params.sampleId).buildSvg(new Date());
    response.type('svg').send(embedSampleFonts(svg));
  });

  router.post('/register-sample', (request, response) => {
    stubModel.registerSample(request.body);
    response.sendStatus(204);
  });

  router.post('/recognize-text', async (request, response) => {
    const worker = await workerPromise;
    const {data} = await worker.recognize(
      Buffer.from(request.body.image, 'base64'),
    );
    response.json({text: data.text});
  });

  return router;
}
