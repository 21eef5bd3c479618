import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {drainServer} from '../../server/httpServer.js';
import {ANALYSIS_REQUEST} from './support/fixtures.js';
import {
  deferResponse,
  postAnalysis,
  sendCompletion,
  startBackend,
  startModelEndpoint,
  waitUntil,
} from './support/servers.js';

const ENTRY_POINT = require.resolve('../../server/index.js');

let serverProcess;

afterEach(() => serverProcess?.kill('SIGKILL'));

function spawnServer(env) {
  serverProcess = spawn(process.execPath, [ENTRY_POINT], {env});
  const output = {stdout: '', stderr: ''};
  serverProcess.stdout.on('data', chunk => (output.stdout += chunk));
  serverProcess.stderr.on('data', chunk => (output.stderr += chunk));
  const exitCode = once(serverProcess, 'close').then(([code]) => code);
  return {output, exitCode};
}

function buildEnv({modelConfig}) {
  return {
    MODEL_BASE_URL: modelConfig.baseUrl,
    MODEL_API_KEY: modelConfig.apiKey,
    MODEL_NAME: modelConfig.name,
    PORT: '0',
  };
}

async function waitForUrl(output) {
  await waitUntil(() => output.stdout.includes('listening'));
  return `http://127.0.0.1:${JSON.parse(output.stdout).port}`;
}

describe('startup', () => {
  it('fails with the names of the missing variables', async () => {
    const {output, exitCode} = spawnServer({MODEL_NAME: 'test-model'});

    expect(await exitCode).toBe(1);
    expect(output.stderr).toBe(
      'Cannot start the server: MODEL_BASE_URL, MODEL_API_KEY must be set\n',
    );
  });

  it('fails when the TLS files are not PEM', async () => {
    const {output, exitCode} = spawnServer({
      ...buildEnv(await startModelEndpoint()),
      TLS_CERT_FILE: __filename,
      TLS_KEY_FILE: __filename,
    });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toContain('PEM');
  });

  it('keeps page text out of the output when OPENAI_LOG is debug', async () => {
    const {output, exitCode} = spawnServer({
      ...buildEnv(await startModelEndpoint()),
      OPENAI_LOG: 'debug',
    });

    await postAnalysis(await waitForUrl(output));
    serverProcess.kill('SIGTERM');
    await exitCode;

    expect(output.stdout + output.stderr).not.toContain(
      ANALYSIS_REQUEST.pages[0].text,
    );
  });
});

describe('SIGTERM during a request', () => {
  async function startDraining() {
    const endpoint = await startModelEndpoint(deferResponse);
    const {output, exitCode} = spawnServer(buildEnv(endpoint));
    const url = await waitForUrl(output);
    const runningAnalysis = postAnalysis(url);
    await waitUntil(() => endpoint.calls.length === 1);
    serverProcess.kill('SIGTERM');
    await waitUntil(() => output.stdout.includes('draining'));

    function finishAnalysis() {
      sendCompletion(endpoint.calls[0].response);
      return runningAnalysis;
    }
    return {url, exitCode, finishAnalysis};
  }

  it('lets the request finish', async () => {
    const {finishAnalysis} = await startDraining();

    expect((await finishAnalysis()).status).toBe(200);
  });

  it('refuses new connections', async () => {
    const {url, finishAnalysis} = await startDraining();

    await expect(postAnalysis(url)).rejects.toThrow(/ECONNREFUSED|ECONNRESET/);
    await finishAnalysis();
  });

  it('exits with code 0 after the request', async () => {
    const {exitCode, finishAnalysis} = await startDraining();

    await finishAnalysis();

    expect(await exitCode).toBe(0);
  });
});

describe('drainServer', () => {
  it('closes a request that exceeds timeoutMs', async () => {
    const {server, url, modelCalls} = await startBackend({
      respond: deferResponse,
    });
    const outcome = postAnalysis(url).catch(error => error.code);
    await waitUntil(() => modelCalls.length === 1);

    await drainServer(server, 10);

    expect(await outcome).toBe('ECONNRESET');
  });
});
