const {execFileSync} = require('node:child_process');
const {ROOT_DIRECTORY} = require('./appEnvironment');

/** Runs a Node script in the repository root and returns its standard output. */
function runNode(commandArguments, options = {}) {
  return execFileSync(process.execPath, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    ...options,
  });
}

module.exports = {runNode};
