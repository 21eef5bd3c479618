import {createApp} from './app.js';
import {readModelConfig, readServerConfig} from './config.js';
import {drainServer, startServer} from './httpServer.js';
import {createLogger} from './logger.js';
import {createModel} from './model.js';

function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
}

async function runServer(env) {
  const model = createModel(readModelConfig(env));
  const config = readServerConfig(env);
  const logger = createLogger();
  const shutdownSignal = waitForShutdownSignal();

  const server = await startServer(createApp({model, logger, config}), config);
  logger.info({host: config.host, port: server.address().port}, 'listening');

  logger.info({signal: await shutdownSignal}, 'draining');
  await drainServer(server, config.shutdownTimeoutMs);
  logger.info('stopped');
}

runServer(process.env).catch(error => {
  console.error(`Cannot start the server: ${error.message}`);
  process.exitCode = 1;
});
