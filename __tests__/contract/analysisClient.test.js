import {once} from 'node:events';
import express from 'express';
import {createAnalysisClient} from '../../includes/api/analysisClient';

const REQUEST = {
  pages: [{image: null, text: 'Mahnung'}],
  category: 'auto',
  language: 'en',
};

let server;

async function analyzeWithHandler(handler, signal) {
  server = express()
    .post('/analyze', express.json(), handler)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createAnalysisClient(
    `http://127.0.0.1:${server.address().port}`,
  ).analyze(REQUEST, {signal});
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('createAnalysisClient', () => {
  it('posts the request as JSON and resolves the body', async () => {
    expect(
      await analyzeWithHandler((request, response) =>
        response.json(request.body),
      ),
    ).toEqual(REQUEST);
  });

  it('disables HTTP caching', async () => {
    const headers = await analyzeWithHandler((request, response) =>
      response.json(request.headers),
    );

    expect(headers['cache-control']).toBe('no-store');
  });

  it.each([
    [502, {error: {code: 'invalid_model_output'}}, 'invalid_model_output'],
    [504, {error: {code: 'model_timeout'}}, 'model_timeout'],
    [502, '<h1>Bad Gateway</h1>', 'model_unavailable'],
    [429, 'Too Many Requests', 'rate_limited'],
    [403, 'Forbidden', 'refused'],
  ])('maps status %i with body %j to %s', async (status, body, code) => {
    await expect(
      analyzeWithHandler((request, response) =>
        response.status(status).send(body),
      ),
    ).rejects.toMatchObject({code});
  });

  it('maps a closed connection to network_error', async () => {
    await expect(
      analyzeWithHandler(request => request.socket.destroy()),
    ).rejects.toMatchObject({code: 'network_error'});
  });

  it('rejects when the signal aborts', async () => {
    const controller = new AbortController();

    await expect(
      analyzeWithHandler(() => controller.abort(), controller.signal),
    ).rejects.toThrow('canceled');
  });
});
