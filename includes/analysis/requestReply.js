import {REQUEST_TIMEOUT_MS, validateReply} from '@klarvo/contract';
import {runWithTimeout} from './cancellation';

/** Resolves the validated reply. Only invalid output is retried, once, within the same timeout. */
export function requestReply(request, {analysisClient, signal}) {
  async function sendRequest(requestSignal) {
    const body = await analysisClient.analyze(request, {signal: requestSignal});
    return validateReply(body, request.language);
  }

  async function sendRequestWithRetry(requestSignal) {
    try {
      return await sendRequest(requestSignal);
    } catch (error) {
      if (error.code !== 'invalid_model_output' || requestSignal.aborted) {
        throw error;
      }
      return sendRequest(requestSignal);
    }
  }

  return runWithTimeout(sendRequestWithRetry, {
    signal,
    timeoutMs: REQUEST_TIMEOUT_MS,
    timeoutCode: 'request_timeout',
  });
}
