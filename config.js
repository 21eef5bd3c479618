import {BACKEND_URL, GOOGLE_MAPS_API_KEY} from '@env';
import {TurboModuleRegistry} from 'react-native';

const DEV_BACKEND_PORT = 3000;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;
const URL_HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

/** The Google Maps SDK crashes when a map is mounted without an API key. */
export const IS_MAP_AVAILABLE = Boolean(GOOGLE_MAPS_API_KEY);

function getMetroHost() {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return scriptURL?.match(URL_HOST_PATTERN)?.[1] ?? 'localhost';
}

/**
 * Returns BACKEND_URL. A debug build defaults to the backend on Metro's host.
 * Throws in a release build unless BACKEND_URL is an `https:` URL.
 */
export function getBackendUrl() {
  if (__DEV__) {
    return BACKEND_URL || `http://${getMetroHost()}:${DEV_BACKEND_PORT}`;
  }
  const backendUrl = BACKEND_URL ?? '';
  if (!HTTPS_URL_PATTERN.test(backendUrl)) {
    throw new Error(
      `BACKEND_URL must be an https: URL in a release build, received "${backendUrl}"`,
    );
  }
  return backendUrl;
}
