const fs = require('node:fs');
const path = require('node:path');
const dotenv = require('dotenv');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;

/** Returns every variable in `.env`, including those of the server. */
function readDotenvFile(directory = ROOT_DIRECTORY) {
  const filePath = path.join(directory, '.env');
  return fs.existsSync(filePath) ? dotenv.parse(fs.readFileSync(filePath)) : {};
}

/**
 * react-native-dotenv also reads these files. A Maps key in one of them would
 * reach JavaScript but not the native projects, and the map would crash.
 */
function assertNoOverrideFiles(directory, processEnvironment) {
  const modes = ['development', 'production', processEnvironment.APP_ENV];
  const overrideFileName = modes
    .filter(Boolean)
    .flatMap(mode => [`.env.${mode}`, `.env.${mode}.local`])
    .concat('.env.local')
    .find(fileName => fs.existsSync(path.join(directory, fileName)));
  if (overrideFileName) {
    throw new Error(
      `${overrideFileName} is not read by the native builds. Move its variables to .env.`,
    );
  }
}

/** Returns the values that `@env` gives config.js. The process overrides `.env`. */
function readAppEnvironment(
  directory = ROOT_DIRECTORY,
  processEnvironment = process.env,
) {
  assertNoOverrideFiles(directory, processEnvironment);
  const fileEnvironment = readDotenvFile(directory);
  const getValue = name =>
    processEnvironment[name] || fileEnvironment[name] || '';
  return {
    BACKEND_URL: getValue('BACKEND_URL'),
    GOOGLE_MAPS_API_KEY: getValue('GOOGLE_MAPS_API_KEY'),
  };
}

function assertReleaseEnvironment({BACKEND_URL}) {
  if (!HTTPS_URL_PATTERN.test(BACKEND_URL)) {
    throw new Error(
      `BACKEND_URL must be an https: URL in a release build, received "${BACKEND_URL}". Set it in .env or in the environment.`,
    );
  }
}

module.exports = {
  ROOT_DIRECTORY,
  assertReleaseEnvironment,
  readAppEnvironment,
  readDotenvFile,
};
