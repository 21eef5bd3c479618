import fs from 'node:fs';

/** Adds the optional .env file to `process.env` and returns it. */
export function loadEnvironment() {
  if (fs.existsSync('.env')) {
    process.loadEnvFile();
  }
  return process.env;
}
