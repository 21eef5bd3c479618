import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import {transformFileSync} from '@babel/core';
import {readAppEnvironment} from '../scripts/appEnvironment';

let directory;

/** Babel inlines `@env`, so each test compiles config.js with its own .env file. */
function loadConfig({dotenv = '', isDebug = true, scriptURL = null}) {
  const dotenvPath = path.join(directory, '.env');
  fs.writeFileSync(dotenvPath, dotenv);
  const {code} = transformFileSync(require.resolve('../config'), {
    configFile: false,
    presets: ['module:@react-native/babel-preset'],
    plugins: [['module:react-native-dotenv', {path: dotenvPath, quiet: true}]],
  });
  const sourceCodeModule = {getConstants: () => ({scriptURL})};
  const context = {
    __DEV__: isDebug,
    exports: {},
    require: () => ({
      TurboModuleRegistry: {getEnforcing: () => sourceCodeModule},
    }),
  };
  vm.runInNewContext(code, context);
  return context.exports;
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'klarvo-config-'));
  for (const variableName of ['BACKEND_URL', 'GOOGLE_MAPS_API_KEY']) {
    delete process.env[variableName];
  }
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

describe('getBackendUrl in a debug build', () => {
  it.each([
    ['http://localhost:8081/index.bundle', 'http://localhost:3000'],
    ['http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:3000'],
    ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:3000'],
    ['http://[::1]:8081/index.bundle', 'http://[::1]:3000'],
    ['file:///Klarvo.app/main.jsbundle', 'http://localhost:3000'],
  ])('maps the script URL %s to %s', (scriptURL, expectedUrl) => {
    expect(loadConfig({scriptURL}).getBackendUrl()).toBe(expectedUrl);
  });

  it('prefers BACKEND_URL', () => {
    const config = loadConfig({dotenv: 'BACKEND_URL=http://staging.test'});

    expect(config.getBackendUrl()).toBe('http://staging.test');
  });
});

describe('getBackendUrl in a release build', () => {
  it('returns an https: BACKEND_URL', () => {
    const config = loadConfig({
      dotenv: 'BACKEND_URL=https://api.test',
      isDebug: false,
    });

    expect(config.getBackendUrl()).toBe('https://api.test');
  });

  it.each(['', 'http://api.test', 'api.test', 'https://'])(
    'throws for "%s"',
    backendUrl => {
      const config = loadConfig({
        dotenv: `BACKEND_URL=${backendUrl}`,
        isDebug: false,
      });

      expect(config.getBackendUrl).toThrow('BACKEND_URL must be an https: URL');
    },
  );
});

describe('the Maps key', () => {
  it('disables the map when it is empty', () => {
    expect(loadConfig({dotenv: 'GOOGLE_MAPS_API_KEY='}).IS_MAP_AVAILABLE).toBe(
      false,
    );
  });

  it('reaches JavaScript and the native builds from one .env file', () => {
    const config = loadConfig({
      dotenv: 'GOOGLE_MAPS_API_KEY="maps-key" # test',
    });

    expect(config.IS_MAP_AVAILABLE).toBe(true);
    expect(readAppEnvironment(directory).GOOGLE_MAPS_API_KEY).toBe('maps-key');
  });

  it('is taken from the process environment before .env', () => {
    fs.writeFileSync(path.join(directory, '.env'), 'GOOGLE_MAPS_API_KEY=file');

    const environment = readAppEnvironment(directory, {
      GOOGLE_MAPS_API_KEY: 'process',
    });

    expect(environment.GOOGLE_MAPS_API_KEY).toBe('process');
  });

  it('is rejected in a file that only JavaScript would read', () => {
    fs.writeFileSync(
      path.join(directory, '.env.local'),
      'GOOGLE_MAPS_API_KEY=maps-key',
    );

    expect(() => readAppEnvironment(directory)).toThrow(
      '.env.local is not read by the native builds',
    );
  });
});
