import pino from 'pino';

/** Writes one JSON object per line to `destination`, by default stdout. */
export function createLogger(destination) {
  return pino({timestamp: pino.stdTimeFunctions.isoTime}, destination);
}
