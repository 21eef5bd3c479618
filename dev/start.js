import {spawn} from 'node:child_process';
import os from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {readModelConfig} from '../server/config';
import {createModel} from '../server/model';
import {loadEnvironment} from './loadEnvironment';
import {startDevServer} from './server/devServer';

const DEFAULT_PORT = 3000;

function startPhoneBundler(host) {
  const cliPath = path.join(
    path.dirname(require.resolve('react-native/package.json')),
    'cli.js',
  );
  const bundler = spawn(
    process.execPath,
    [cliPath, 'start', '--host', host, '--no-interactive'],
    {stdio: 'inherit'},
  );
  process.on('exit', () => bundler.kill());
  // The default SIGTERM handler does not emit `exit`.
  process.on('SIGTERM', () => process.exit());
}

function getLanAddress() {
  const interfaces = Object.values(os.networkInterfaces()).flat();
  return (
    interfaces.find(({family, internal}) => family === 'IPv4' && !internal)
      ?.address ?? 'localhost'
  );
}

async function startDevelopment() {
  const {values: options} = parseArgs({options: {lan: {type: 'boolean'}}});
  const env = loadEnvironment();
  const host = options.lan ? '0.0.0.0' : '127.0.0.1';
  const port = Number(env.PORT || DEFAULT_PORT);
  const model = env.MODEL_API_KEY
    ? createModel(readModelConfig(env))
    : undefined;

  startPhoneBundler(host);
  console.log('Building the preview. The first build takes a minute or two.');
  const {modelDescription} = await startDevServer({host, port, model});

  const address = options.lan ? getLanAddress() : 'localhost';
  console.log(
    `\nKlarvo is running at http://${address}:${port}\n${modelDescription}\n`,
  );
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
