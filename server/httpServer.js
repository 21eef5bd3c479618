import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import http from 'node:http';
import https from 'node:https';

const CONNECTION_CHECK_INTERVAL_MS = 250;
// Above the 60 s idle timeout that is common in load balancers, so that they
// never reuse a connection that this side is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65000;

function createServer(app, {tls, uploadTimeoutMs}) {
  const options = {
    // Covers receiving the request only, not the time in the handler.
    requestTimeout: uploadTimeoutMs,
    connectionsCheckingInterval: CONNECTION_CHECK_INTERVAL_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  };
  if (!tls) {
    return http.createServer(options, app);
  }
  const cert = readFileSync(tls.certFile);
  const key = readFileSync(tls.keyFile);
  return https.createServer({...options, cert, key}, app);
}

/** Resolves the Node server once it listens on `config.host` and `config.port`. */
export async function startServer(app, config) {
  const server = createServer(app, config);
  server.listen(config.port, config.host);
  await once(server, 'listening');
  return server;
}

/** Refuses new connections and waits up to `timeoutMs` for running requests. */
export async function drainServer(server, timeoutMs) {
  // `close` leaves open a keep-alive connection that becomes idle later.
  const idleCheckTimer = setInterval(
    () => server.closeIdleConnections(),
    CONNECTION_CHECK_INTERVAL_MS,
  );
  const timeoutTimer = setTimeout(
    () => server.closeAllConnections(),
    timeoutMs,
  );

  await new Promise(resolve => server.close(resolve));
  clearInterval(idleCheckTimer);
  clearTimeout(timeoutTimer);
}
