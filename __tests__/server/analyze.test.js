import {once} from 'node:events';
import supertest from 'supertest';
import {ANALYSIS_REQUEST, buildCompletion, REPLY} from './support/fixtures.js';
import {
  deferResponse,
  postAnalysis,
  startBackend,
  waitUntil,
} from './support/servers.js';

function startBackendWithMessage(message) {
  return startBackend({
    respond: response => response.json(buildCompletion({message})),
  });
}

function getOutcome({status, body}) {
  return [status, body.error?.code];
}

describe('POST /analyze', () => {
  it('returns the reply of the model', async () => {
    const {url} = await startBackend();

    expect(await postAnalysis(url)).toMatchObject({status: 200, body: REPLY});
  });

  it('removes reply properties that the contract does not define', async () => {
    const content = JSON.stringify({...REPLY, link: 'https://example.com'});
    const {url} = await startBackendWithMessage({content});

    expect((await postAnalysis(url)).body).toEqual(REPLY);
  });

  it('accepts five pages at the image and text limits', async () => {
    const {url} = await startBackend();
    const image = Buffer.alloc(2097152, 'ffd8ff', 'hex').toString('base64');
    const pages = Array(5).fill({image, text: '账'.repeat(20000)});

    const response = await postAnalysis(url, {...ANALYSIS_REQUEST, pages});

    expect(response.status).toBe(200);
  });

  it.each([
    ['a reply', ANALYSIS_REQUEST],
    ['an error', {}],
  ])('forbids caching of %s', async (description, body) => {
    const {url} = await startBackend();

    const {headers} = await postAnalysis(url, body);

    expect(headers['cache-control']).toBe('no-store');
  });

  it('rejects an invalid request before the model call', async () => {
    const {url, modelCalls} = await startBackend();

    const {status, body} = await postAnalysis(url, {
      ...ANALYSIS_REQUEST,
      pages: [],
    });

    expect(status).toBe(400);
    expect(body.error).toEqual({
      code: 'invalid_request',
      message: 'pages.length must be between 1 and 5, received 0',
    });
    expect(modelCalls).toHaveLength(0);
  });

  it.each([
    ['malformed JSON', '{"pages":', {}],
    ['another content type', 'text', {'Content-Type': 'text/plain'}],
    ['a content encoding', ANALYSIS_REQUEST, {'Content-Encoding': 'gzip'}],
  ])('returns 400 for %s', async (description, body, headers) => {
    const {url} = await startBackend();

    const response = await postAnalysis(url, body, headers);

    expect(getOutcome(response)).toEqual([400, 'invalid_request']);
  });

  it('returns 413 for a body over 15 MB', async () => {
    const {url} = await startBackend();

    const response = await postAnalysis(url, ' '.repeat(15728641));

    expect(getOutcome(response)).toEqual([413, 'payload_too_large']);
  });

  it('returns 422 when the model refuses', async () => {
    const {url} = await startBackendWithMessage({refusal: 'I cannot help.'});

    expect(getOutcome(await postAnalysis(url))).toEqual([422, 'refused']);
  });

  it.each([
    ['malformed JSON', '{"title":'],
    ['a schema violation', JSON.stringify({...REPLY, details: {}})],
    ['the wrong script', JSON.stringify({...REPLY, summary: 'Это ножницы.'})],
  ])('returns 502 for a reply with %s', async (description, content) => {
    const {url} = await startBackendWithMessage({content});

    const response = await postAnalysis(url);

    expect(getOutcome(response)).toEqual([502, 'invalid_model_output']);
  });

  it('returns 503 when the model endpoint is rate limited', async () => {
    const {url} = await startBackend({
      respond: response => response.sendStatus(429),
    });

    const response = await postAnalysis(url);

    expect(getOutcome(response)).toEqual([503, 'model_unavailable']);
  });

  it.each([
    ['before its headers', deferResponse],
    ['within its body', response => response.type('json').write('{')],
  ])('returns 504 when the model stalls %s', async (description, respond) => {
    const {url} = await startBackend({respond, modelTimeoutMs: 200});

    expect(getOutcome(await postAnalysis(url))).toEqual([504, 'model_timeout']);
  });

  it('returns 500 without the message of an unexpected error', async () => {
    const generateReply = () => Promise.reject(new TypeError('page content'));
    const {url} = await startBackend({model: {generateReply}});

    expect(await postAnalysis(url)).toMatchObject({
      status: 500,
      body: {error: {code: 'internal_error', message: 'unexpected TypeError'}},
    });
  });

  it('aborts the model call when the client disconnects', async () => {
    const {url, modelCalls} = await startBackend({
      respond: deferResponse,
      modelTimeoutMs: 600000,
    });
    const request = supertest(url).post('/analyze').send(ANALYSIS_REQUEST);
    request.end(() => {});
    await waitUntil(() => modelCalls.length === 1);

    request.abort();
    await once(modelCalls[0].response, 'close');

    expect(modelCalls[0].response.writableEnded).toBe(false);
  });
});

describe('other routes', () => {
  it('returns 200 for GET /health', async () => {
    const {url} = await startBackend();

    expect((await supertest(url).get('/health')).status).toBe(200);
  });

  it('returns a JSON error for an unknown route', async () => {
    const {url} = await startBackend();

    const response = await supertest(url).get('/analyze');

    expect(getOutcome(response)).toEqual([404, 'not_found']);
  });
});
