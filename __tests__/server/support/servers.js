import {setTimeout as sleep} from 'node:timers/promises';
import express from 'express';
import supertest from 'supertest';
import {createApp} from '../../../server/app.js';
import {DEFAULT_CONFIG} from '../../../server/config.js';
import {startServer} from '../../../server/httpServer.js';
import {createLogger} from '../../../server/logger.js';
import {createModel} from '../../../server/model.js';
import {ANALYSIS_REQUEST, buildCompletion} from './fixtures.js';

const WAIT_TIMEOUT_MS = 30000;
const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

async function startLoopbackServer(app, config = DEFAULT_CONFIG) {
  const server = await startServer(app, {...config, port: 0});
  openServers.push(server);
  return {server, url: `http://127.0.0.1:${server.address().port}`};
}

export async function waitUntil(predicate) {
  const startTime = Date.now();
  while (!predicate()) {
    if (Date.now() - startTime > WAIT_TIMEOUT_MS) {
      throw new Error(`predicate is false after ${WAIT_TIMEOUT_MS} ms`);
    }
    await sleep(5);
  }
}

export function sendCompletion(response) {
  response.json(buildCompletion());
}

/** A `respond` callback that leaves the response to the test, through `calls`. */
export function deferResponse() {}

/** Starts a fake OpenAI-compatible endpoint that records its calls. */
export async function startModelEndpoint(respond = sendCompletion) {
  const calls = [];
  const app = express();
  app.use(express.json({limit: '20mb'}));
  app.post('/v1/chat/completions', ({body, headers}, response) => {
    calls.push({body, headers, response});
    respond(response);
  });
  const {server, url} = await startLoopbackServer(app);
  const modelConfig = {
    baseUrl: `${url}/v1`,
    apiKey: 'test-key',
    name: 'test-model',
    options: {},
  };
  return {server, calls, modelConfig};
}

export function postAnalysis(url, body = ANALYSIS_REQUEST, headers = {}) {
  // `then` sends the request now; supertest would wait for the first `await`.
  return supertest(url)
    .post('/analyze')
    .type('json')
    .set(headers)
    .send(body)
    .then(response => response);
}

/** Starts the app with the real SDK and a fake endpoint, unless `model` is given. */
export async function startBackend({respond, model, ...configOverrides} = {}) {
  const endpoint = await startModelEndpoint(respond);
  const config = {...DEFAULT_CONFIG, ...configOverrides};
  const logEntries = [];
  const app = createApp({
    model: model ?? createModel(endpoint.modelConfig),
    logger: createLogger({write: line => logEntries.push(JSON.parse(line))}),
    config,
  });
  const {server, url} = await startLoopbackServer(app, config);
  return {server, url, logEntries, modelCalls: endpoint.calls};
}
