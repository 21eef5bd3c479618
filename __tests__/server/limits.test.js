import {once} from 'node:events';
import http from 'node:http';
import supertest from 'supertest';
import {ANALYSIS_REQUEST} from './support/fixtures.js';
import {
  deferResponse,
  postAnalysis,
  sendCompletion,
  startBackend,
  waitUntil,
} from './support/servers.js';

/** Sends the first byte of a 1,000-byte body and resolves the response status. */
async function postStalledUpload(url) {
  const request = http.request(`${url}/analyze`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', 'Content-Length': 1000},
  });
  request.write('{');
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

function postForwardedAnalysis(url, clientAddress) {
  return postAnalysis(url, ANALYSIS_REQUEST, {
    'X-Forwarded-For': clientAddress,
  });
}

describe('rate limit', () => {
  it('returns 429 with Retry-After past the limit', async () => {
    const {url} = await startBackend({rateLimitPerMinute: 1});
    await postAnalysis(url);

    expect(await postAnalysis(url)).toMatchObject({
      status: 429,
      headers: {'retry-after': expect.stringMatching(/^\d+$/)},
      body: {error: {code: 'rate_limited'}},
    });
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const {url} = await startBackend({rateLimitPerMinute: 1, proxyHopCount: 1});
    await postForwardedAnalysis(url, '192.0.2.1');

    expect((await postForwardedAnalysis(url, '192.0.2.2')).status).toBe(200);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const {url} = await startBackend({rateLimitPerMinute: 1});
    await postForwardedAnalysis(url, '192.0.2.1');

    expect((await postForwardedAnalysis(url, '192.0.2.2')).status).toBe(429);
  });
});

describe('at the concurrency limit', () => {
  let backend;
  let runningAnalysis;

  async function finishRunningAnalysis() {
    const {response} = backend.modelCalls[0];
    if (!response.headersSent) {
      sendCompletion(response);
    }
    await runningAnalysis;
  }

  beforeEach(async () => {
    backend = await startBackend({
      respond: deferResponse,
      maxConcurrentRequests: 1,
    });
    runningAnalysis = postAnalysis(backend.url);
    await waitUntil(() => backend.modelCalls.length === 1);
  });

  afterEach(finishRunningAnalysis);

  it('returns model_unavailable', async () => {
    const {body} = await postAnalysis(backend.url);

    expect(body.error.code).toBe('model_unavailable');
  });

  it('returns 503 before the body has arrived', async () => {
    expect(await postStalledUpload(backend.url)).toBe(503);
  });

  it('still returns 200 for GET /health', async () => {
    expect((await supertest(backend.url).get('/health')).status).toBe(200);
  });

  it('validates the next request once the running one has finished', async () => {
    await finishRunningAnalysis();

    expect((await postAnalysis(backend.url, {})).status).toBe(400);
  });
});

describe('upload timeout', () => {
  it('returns 408 for a stalled upload', async () => {
    const {url} = await startBackend({uploadTimeoutMs: 200});

    expect(await postStalledUpload(url)).toBe(408);
  });

  it('releases the concurrency slot of a stalled upload', async () => {
    const {url, logEntries} = await startBackend({
      uploadTimeoutMs: 1000,
      maxConcurrentRequests: 1,
    });
    await postStalledUpload(url);
    await waitUntil(() => logEntries.length === 1);

    expect((await postAnalysis(url)).status).toBe(200);
  });

  it('does not apply to the model call', async () => {
    const {url} = await startBackend({
      uploadTimeoutMs: 1000,
      respond: response => setTimeout(sendCompletion, 1500, response),
    });

    expect((await postAnalysis(url)).status).toBe(200);
  });
});
