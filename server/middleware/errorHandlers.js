import {
  AnalysisError,
  HTTP_STATUS_BY_ERROR_CODE,
  MAX_BODY_BYTES,
} from '@klarvo/contract';

// Only an AnalysisError keeps its message; any other can quote the request body.
function describeError(error) {
  if (error instanceof AnalysisError) {
    return {code: error.code, message: error.message};
  }
  // `express.json` reports its errors with an HTTP status.
  if (error.status === 413) {
    return {
      code: 'payload_too_large',
      message: `body must be at most ${MAX_BODY_BYTES} bytes`,
    };
  }
  if (error.status === 400 || error.status === 415) {
    return {
      code: 'invalid_request',
      message: 'body must be valid, uncompressed UTF-8 JSON',
    };
  }
  return {code: 'internal_error', message: `unexpected ${error.name}`};
}

function getStackFrames(error) {
  return error.stack?.replace(error.message, '').match(/(?<=^ {4})at .+/gm);
}

export function handleNotFound(request, response) {
  response.status(404).json({
    error: {
      code: 'not_found',
      message: 'route must be POST /analyze or GET /health',
    },
  });
}

// Express recognizes an error handler by its four parameters.
export function handleError(error, request, response, _next) {
  if (request.socket.destroyed) {
    return;
  }
  const {code, message} = describeError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code] ?? 500;

  response.locals.logFields = {
    ...response.locals.logFields,
    errorCode: code,
    errorMessage: message,
    stackFrames: status === 500 ? getStackFrames(error) : undefined,
  };
  response.status(status).json({error: {code, message}});
}
