import supertest from 'supertest';
import {ANALYSIS_REQUEST, buildCompletion} from './support/fixtures.js';
import {
  deferResponse,
  postAnalysis,
  startBackend,
  waitUntil,
} from './support/servers.js';

const SENSITIVE_TEXT = 'Mahnung';

async function captureLogEntry({body, ...backendOptions} = {}) {
  const {url, logEntries} = await startBackend(backendOptions);
  await postAnalysis(url, body);
  await waitUntil(() => logEntries.length === 1);
  return logEntries[0];
}

function sendSensitiveError(response) {
  response.status(401).json({error: {message: SENSITIVE_TEXT}});
}

function sendSensitiveContent(response) {
  response.json(buildCompletion({message: {content: SENSITIVE_TEXT}}));
}

async function throwSensitiveError() {
  throw new Error(`failure\n    at ${SENSITIVE_TEXT}`);
}

describe('request log', () => {
  it('holds only status, categories, duration and token counts', async () => {
    expect(await captureLogEntry()).toEqual({
      level: 30,
      time: expect.any(String),
      pid: expect.any(Number),
      hostname: expect.any(String),
      msg: 'analyze',
      status: 200,
      durationMs: expect.any(Number),
      requestedCategory: 'auto',
      category: 'unknown',
      inputTokenCount: 4200,
      outputTokenCount: 61,
    });
  });

  it('reports the status of a failing model endpoint as an error', async () => {
    expect(await captureLogEntry({respond: sendSensitiveError})).toMatchObject({
      level: 50,
      status: 503,
      errorMessage: 'model endpoint returned HTTP 401',
    });
  });

  it('reports the stack frames of an unexpected error', async () => {
    const model = {generateReply: throwSensitiveError};

    const {stackFrames} = await captureLogEntry({model});

    expect(stackFrames[0]).toContain('logging.test.js');
  });

  it.each([
    ['a malformed body', {body: `{"text": ${SENSITIVE_TEXT}}`}],
    ['an invalid field', {body: {language: SENSITIVE_TEXT}}],
    ['an endpoint error', {respond: sendSensitiveError}],
    ['a malformed reply', {respond: sendSensitiveContent}],
    ['an unexpected error', {model: {generateReply: throwSensitiveError}}],
  ])('omits the content of %s', async (description, options) => {
    const entry = await captureLogEntry(options);

    expect(JSON.stringify(entry)).not.toContain(SENSITIVE_TEXT);
  });

  it('reports a client disconnect as status 499', async () => {
    const {url, logEntries, modelCalls} = await startBackend({
      respond: deferResponse,
    });
    const request = supertest(url).post('/analyze').send(ANALYSIS_REQUEST);
    request.end(() => {});
    await waitUntil(() => modelCalls.length === 1);

    request.abort();
    await waitUntil(() => logEntries.length === 1);

    expect(logEntries[0]).toMatchObject({level: 30, status: 499});
  });
});
