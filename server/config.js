import {REQUEST_TIMEOUT_MS} from '@klarvo/contract';

const LOOPBACK_HOSTS = ['127.0.0.1', '::1', 'localhost'];
const MODEL_VARIABLES = ['MODEL_BASE_URL', 'MODEL_API_KEY', 'MODEL_NAME'];
const TLS_VARIABLES = ['TLS_CERT_FILE', 'TLS_KEY_FILE'];
const RESERVED_OPTIONS = ['model', 'messages', 'response_format', 'stream'];

export const DEFAULT_CONFIG = Object.freeze({
  host: '127.0.0.1',
  port: 3000,
  tls: null,
  proxyHopCount: 0,
  rateLimitPerMinute: 20,
  maxConcurrentRequests: 200,
  // Shorter than the app's timeout, so that the app can still receive the 504.
  modelTimeoutMs: REQUEST_TIMEOUT_MS - 2000,
  // The app has abandoned any request that is older than its own timeout.
  uploadTimeoutMs: REQUEST_TIMEOUT_MS,
  shutdownTimeoutMs: REQUEST_TIMEOUT_MS,
});

function requireVariables(env, names) {
  const missingNames = names.filter(name => !env[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`${missingNames.join(', ')} must be set`);
  }
}

function readInteger(env, name, {min, defaultValue}) {
  if (!env[name]) {
    return defaultValue;
  }
  if (!/^\d+$/.test(env[name]) || Number(env[name]) < min) {
    throw new Error(
      `${name} must be an integer of at least ${min}, received "${env[name]}"`,
    );
  }
  return Number(env[name]);
}

function readTlsConfig(env) {
  if (!TLS_VARIABLES.some(name => env[name])) {
    return null;
  }
  requireVariables(env, TLS_VARIABLES);
  return {certFile: env.TLS_CERT_FILE, keyFile: env.TLS_KEY_FILE};
}

function parseModelOptions(json) {
  let options;
  try {
    options = JSON.parse(json);
  } catch {
    throw new Error('MODEL_OPTIONS must be valid JSON');
  }
  if (!options || typeof options !== 'object' || Array.isArray(options)) {
    throw new Error('MODEL_OPTIONS must be a JSON object');
  }
  const reservedNames = RESERVED_OPTIONS.filter(name => name in options);
  if (reservedNames.length > 0) {
    throw new Error(`MODEL_OPTIONS must not set ${reservedNames.join(', ')}`);
  }
  return options;
}

/** Returns the argument of `createModel`, or throws an error that names the variable. */
export function readModelConfig(env) {
  requireVariables(env, MODEL_VARIABLES);
  const baseUrl = env.MODEL_BASE_URL.trim();
  if (!/^https?:\/\//.test(baseUrl) || !URL.canParse(baseUrl)) {
    throw new Error('MODEL_BASE_URL must be an http: or https: URL');
  }
  return {
    baseUrl,
    apiKey: env.MODEL_API_KEY.trim(),
    name: env.MODEL_NAME.trim(),
    options: parseModelOptions(env.MODEL_OPTIONS || '{}'),
  };
}

/** Returns `DEFAULT_CONFIG` with the overrides in `env`, or throws an error that names the variable. */
export function readServerConfig(env) {
  const config = {
    ...DEFAULT_CONFIG,
    host: env.HOST || DEFAULT_CONFIG.host,
    port: readInteger(env, 'PORT', {min: 0, defaultValue: DEFAULT_CONFIG.port}),
    tls: readTlsConfig(env),
    proxyHopCount: readInteger(env, 'TRUST_PROXY', {
      min: 0,
      defaultValue: DEFAULT_CONFIG.proxyHopCount,
    }),
    rateLimitPerMinute: readInteger(env, 'RATE_LIMIT_PER_MINUTE', {
      min: 1,
      defaultValue: DEFAULT_CONFIG.rateLimitPerMinute,
    }),
    maxConcurrentRequests: readInteger(env, 'MAX_CONCURRENT_REQUESTS', {
      min: 1,
      defaultValue: DEFAULT_CONFIG.maxConcurrentRequests,
    }),
  };

  const isEncrypted = config.tls !== null || config.proxyHopCount > 0;
  if (!isEncrypted && !LOOPBACK_HOSTS.includes(config.host)) {
    throw new Error(
      `HOST "${config.host}" is not loopback and requires TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY`,
    );
  }
  return config;
}
