import {readModelConfig, readServerConfig} from '../../server/config.js';

const MODEL_ENV = {
  MODEL_BASE_URL: 'https://model.example/v1',
  MODEL_API_KEY: 'test-key',
  MODEL_NAME: 'test-model',
};

describe('readModelConfig', () => {
  it('reads the endpoint and its options', () => {
    const env = {...MODEL_ENV, MODEL_OPTIONS: '{"store":false}'};

    expect(readModelConfig(env)).toEqual({
      baseUrl: 'https://model.example/v1',
      apiKey: 'test-key',
      name: 'test-model',
      options: {store: false},
    });
  });

  it.each([
    [
      {MODEL_BASE_URL: '', MODEL_NAME: ' '},
      'MODEL_BASE_URL, MODEL_NAME must be set',
    ],
    [{MODEL_BASE_URL: 'model.example:80'}, 'must be an http: or https: URL'],
    [{MODEL_OPTIONS: '{store}'}, 'MODEL_OPTIONS must be valid JSON'],
    [{MODEL_OPTIONS: '[]'}, 'MODEL_OPTIONS must be a JSON object'],
    [{MODEL_OPTIONS: '{"stream":true}'}, 'MODEL_OPTIONS must not set stream'],
  ])('rejects %j', (overrides, expectedMessage) => {
    expect(() => readModelConfig({...MODEL_ENV, ...overrides})).toThrow(
      expectedMessage,
    );
  });
});

describe('readServerConfig', () => {
  it('defaults to loopback and the documented limits', () => {
    expect(readServerConfig({})).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      rateLimitPerMinute: 20,
      maxConcurrentRequests: 200,
    });
  });

  it.each([
    [{PORT: '8443'}, {port: 8443}],
    [{RATE_LIMIT_PER_MINUTE: '5'}, {rateLimitPerMinute: 5}],
    [{MAX_CONCURRENT_REQUESTS: '50'}, {maxConcurrentRequests: 50}],
    [
      {HOST: '0.0.0.0', TRUST_PROXY: '2'},
      {host: '0.0.0.0', proxyHopCount: 2},
    ],
    [
      {HOST: '0.0.0.0', TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem'},
      {host: '0.0.0.0', tls: {certFile: 'cert.pem', keyFile: 'key.pem'}},
    ],
  ])('reads %j', (env, expectedConfig) => {
    expect(readServerConfig(env)).toMatchObject(expectedConfig);
  });

  it.each([
    [{HOST: '0.0.0.0'}, 'HOST "0.0.0.0" is not loopback'],
    [{HOST: '::', TRUST_PROXY: '0'}, 'HOST "::" is not loopback'],
    [{TLS_CERT_FILE: 'cert.pem'}, 'TLS_KEY_FILE must be set'],
    [{TRUST_PROXY: 'true'}, 'TRUST_PROXY must be an integer of at least 0'],
    [{MAX_CONCURRENT_REQUESTS: '0'}, 'at least 1, received "0"'],
  ])('rejects %j', (env, expectedMessage) => {
    expect(() => readServerConfig(env)).toThrow(expectedMessage);
  });
});
