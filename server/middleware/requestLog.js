// nginx's status for a connection that closed before the response. Never sent.
const CONNECTION_CLOSED_STATUS = 499;

/**
 * Logs one line per request. Later handlers add to `response.locals.logFields`,
 * which must never hold an image, page text, reply, key or client address.
 */
export function logRequests(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.locals.logFields = {};

    response.once('close', () => {
      const status = response.writableFinished
        ? response.statusCode
        : CONNECTION_CLOSED_STATUS;
      const durationMs = Math.round(performance.now() - startTime);
      const level = status >= 500 ? 'error' : 'info';
      logger[level](
        {status, durationMs, ...response.locals.logFields},
        'analyze',
      );
    });
    next();
  };
}
