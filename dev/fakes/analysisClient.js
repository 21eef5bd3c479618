import {AnalysisError} from '@klarvo/contract';
import {buildStubReply} from '../samples/stubReply';

const SLOW_REPLY_DELAY_MS = 35000;

const ERROR_CODE_BY_SCENARIO = {
  refusal: 'refused',
  rate_limited: 'rate_limited',
  server_error: 'model_unavailable',
  network_error: 'network_error',
};

export const SCENARIOS = [
  'success',
  'unknown',
  'invalid_json',
  'invalid_json_once',
  'slow',
  ...Object.keys(ERROR_CODE_BY_SCENARIO),
];

function createAbortError() {
  return new AnalysisError('network_error', 'request aborted by signal');
}

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);

    function handleAbort() {
      clearTimeout(timer);
      reject(createAbortError());
    }

    signal?.addEventListener('abort', handleAbort, {once: true});
  });
}

function buildTruncatedJson(reply) {
  const json = JSON.stringify(reply);
  return json.slice(0, Math.floor(json.length / 2));
}

/**
 * Like the HTTP client, `analyze` resolves the unvalidated 200 body or rejects
 * with an AnalysisError. `device` is the store that selects the scenario.
 */
export function createFakeAnalysisClient(device) {
  // Alternates in `invalid_json_once`, so that every analysis fails once.
  let isRetryExpected = false;

  async function analyze(request, {signal} = {}) {
    const {scenario, inputSampleId, analysisRequests} = device.getState();
    device.setState({analysisRequests: [...analysisRequests, request]});
    if (signal?.aborted) {
      throw createAbortError();
    }
    isRetryExpected = scenario === 'invalid_json_once' && !isRetryExpected;

    const errorCode = ERROR_CODE_BY_SCENARIO[scenario];
    if (errorCode) {
      throw new AnalysisError(errorCode, `simulated by scenario "${scenario}"`);
    }
    if (scenario === 'slow') {
      await waitForDelay(SLOW_REPLY_DELAY_MS, signal);
    }

    const {pages, language} = request;
    const sampleId =
      scenario === 'unknown' && inputSampleId ? 'unknown' : inputSampleId;
    const reply = buildStubReply({sampleId, pages, language});
    return scenario === 'invalid_json' || isRetryExpected
      ? buildTruncatedJson(reply)
      : reply;
  }

  return {analyze};
}
