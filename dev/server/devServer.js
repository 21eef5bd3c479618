import {once} from 'node:events';
import path from 'node:path';
import axios from 'axios';
import express from 'express';
import {createApp} from '../../server/app';
import {DEFAULT_CONFIG} from '../../server/config';
import {createLogger} from '../../server/logger';
import {createDevRouter} from './devRouter';
import {createBundlerMiddleware, PREVIEW_BUNDLE_PATH} from './previewBundler';
import {createStubModel} from './stubModel';

const STUB_DESCRIPTION =
  'No model is configured: samples get prepared replies, and your own files only their recognized text.';
const MODEL_DESCRIPTION = 'Analyses go to the model at MODEL_BASE_URL.';

/**
 * Serves the real backend and the browser preview on one port, with the stub
 * model unless `model` is given. Resolves once the first bundle is built.
 */
export async function startDevServer({
  host,
  port,
  model,
  config = DEFAULT_CONFIG,
  logger = createLogger(),
}) {
  const stubModel = createStubModel();
  const modelDescription = model ? MODEL_DESCRIPTION : STUB_DESCRIPTION;

  const app = express();
  app.get(
    [PREVIEW_BUNDLE_PATH, '/assets{/*assetPath}'],
    await createBundlerMiddleware(),
  );
  app.use('/dev', createDevRouter({stubModel, modelDescription}));
  app.use(express.static(path.join(__dirname, '../preview/public')));
  app.use(createApp({model: model ?? stubModel, logger, config}));
  await once(app.listen(port, host), 'listening');

  await axios.get(
    `http://127.0.0.1:${port}${PREVIEW_BUNDLE_PATH}?platform=web`,
    {proxy: false},
  );
  return {modelDescription};
}
