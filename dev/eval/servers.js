import fs from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import {createApp} from '../../server/app';
import {DEFAULT_CONFIG} from '../../server/config';
import {startServer} from '../../server/httpServer';
import {createLogger} from '../../server/logger';
import {createModel} from '../../server/model';

const CONFIG = {...DEFAULT_CONFIG, port: 0, rateLimitPerMinute: 10000};

async function listenOnLoopback(app) {
  const server = await startServer(app, CONFIG);
  server.unref();
  return `http://127.0.0.1:${server.address().port}`;
}

/** Starts the real backend and resolves its URL. */
export function startBackend(modelConfig) {
  const logger = createLogger({write() {}});
  return listenOnLoopback(
    createApp({model: createModel(modelConfig), logger, config: CONFIG}),
  );
}

/**
 * Starts a model endpoint that records each request as `request.json` in
 * `getCaseDirectory()` and replays the `reply.json` there. Resolves its model configuration.
 */
export async function startReplayEndpoint(getCaseDirectory) {
  const app = express();
  app.post(
    '/chat/completions',
    express.json({limit: '20mb'}),
    async (request, response) => {
      const directory = getCaseDirectory();
      await fs.mkdir(directory, {recursive: true});
      await fs.writeFile(
        path.join(directory, 'request.json'),
        JSON.stringify(request.body, null, 2),
      );
      try {
        const content = await fs.readFile(
          path.join(directory, 'reply.json'),
          'utf8',
        );
        response.json({choices: [{finish_reason: 'stop', message: {content}}]});
      } catch {
        response.sendStatus(404);
      }
    },
  );
  return {
    baseUrl: await listenOnLoopback(app),
    apiKey: 'replay',
    name: 'replay',
    options: {},
  };
}
