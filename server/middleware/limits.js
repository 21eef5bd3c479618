import {AnalysisError} from '@klarvo/contract';
import {rateLimit} from 'express-rate-limit';

const MINUTE_MS = 60000;

/** Counts per client address, in this process's memory. */
export function limitRate(requestsPerMinute) {
  const message = `rate limit of ${requestsPerMinute} requests per minute exceeded`;

  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // This validation prints the client address to the console.
    validate: {ip: false},
    handler: (request, response, next) =>
      next(new AnalysisError('rate_limited', message)),
  });
}

/** Rejects instead of queueing, because a queued request would miss the app's timeout. */
export function limitConcurrency(maxRequestCount) {
  const message = `limit of ${maxRequestCount} concurrent requests reached`;
  let activeRequestCount = 0;

  return (request, response, next) => {
    if (activeRequestCount >= maxRequestCount) {
      next(new AnalysisError('model_unavailable', message));
      return;
    }
    activeRequestCount += 1;
    response.once('close', () => {
      activeRequestCount -= 1;
    });
    next();
  };
}
