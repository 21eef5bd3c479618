export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  payload_too_large: 413,
  refused: 422,
  rate_limited: 429,
  invalid_model_output: 502,
  model_unavailable: 503,
  model_timeout: 504,
};

/** An expected failure. `code` selects the HTTP status or the user's message. */
export class AnalysisError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AnalysisError';
    this.code = code;
  }
}
