import {MAX_BODY_BYTES} from '@klarvo/contract';
import express from 'express';
import helmet from 'helmet';
import {createAnalyzeHandler} from './analyzeHandler.js';
import {handleError, handleNotFound} from './middleware/errorHandlers.js';
import {limitConcurrency, limitRate} from './middleware/limits.js';
import {logRequests} from './middleware/requestLog.js';

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** `model` implements `generateReply`; `config` has the shape of `DEFAULT_CONFIG`. */
export function createApp({model, logger, config}) {
  const app = express();
  app.set('trust proxy', config.proxyHopCount);
  app.set('etag', false);
  app.use(helmet(), disableCaching);

  app.get('/health', (request, response) => response.json({status: 'ok'}));
  app.post(
    '/analyze',
    logRequests(logger),
    // The limits precede the parser, so that a rejected body is never buffered.
    limitRate(config.rateLimitPerMinute),
    limitConcurrency(config.maxConcurrentRequests),
    express.json({limit: MAX_BODY_BYTES, inflate: false}),
    createAnalyzeHandler({model, modelTimeoutMs: config.modelTimeoutMs}),
  );

  app.use(handleNotFound, handleError);
  return app;
}
