import {AnalysisError, HTTP_STATUS_BY_ERROR_CODE} from '@klarvo/contract';
import axios from 'axios';

function getErrorCode(response) {
  if (!response) {
    return 'network_error';
  }
  const code = response.data?.error?.code;
  if (HTTP_STATUS_BY_ERROR_CODE[code] === response.status) {
    return code;
  }
  // A proxy in front of the backend answers without the contract's error body.
  if (response.status === HTTP_STATUS_BY_ERROR_CODE.rate_limited) {
    return 'rate_limited';
  }
  return response.status >= 500 ? 'model_unavailable' : 'refused';
}

export function createAnalysisClient(backendUrl) {
  const httpClient = axios.create({
    baseURL: backendUrl,
    headers: {'Cache-Control': 'no-store'},
  });

  return {
    /** Makes one request. Resolves the unvalidated body or rejects with an AnalysisError. */
    async analyze(request, {signal}) {
      try {
        const {data} = await httpClient.post('/analyze', request, {signal});
        return data;
      } catch (error) {
        throw new AnalysisError(
          getErrorCode(error.response),
          `POST /analyze failed: ${error.message}`,
        );
      }
    },
  };
}
