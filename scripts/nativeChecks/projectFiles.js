const fs = require('node:fs');
const path = require('node:path');
const {XMLValidator} = require('fast-xml-parser');
const plist = require('plist');
const {ROOT_DIRECTORY} = require('../appEnvironment');

// Every path in this module is absolute or relative to the repository root.

function hasFile(filePath) {
  return fs.existsSync(path.resolve(ROOT_DIRECTORY, filePath));
}

function readText(filePath) {
  return fs.readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

function listFiles(directory, pattern) {
  return fs
    .readdirSync(path.resolve(ROOT_DIRECTORY, directory), {recursive: true})
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath));
}

/** Returns the XML source without comments. Throws when it is not well-formed. */
function readXml(filePath) {
  const source = readText(filePath);
  const {err} = XMLValidator.validate(source);
  if (err) {
    throw new Error(`${filePath}:${err.line}: ${err.msg}`);
  }
  return source.replace(/<!--.*?-->/gs, '');
}

function readPlist(filePath) {
  return plist.parse(readXml(filePath));
}

/** Returns the first capture group of each match. */
function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns one message per entry of `expectedNames` that `actualNames` lacks. */
function reportMissing(description, expectedNames, actualNames) {
  return expectedNames
    .filter(name => !actualNames.includes(name))
    .map(name => `${description}: ${name}`);
}

function reportMissingFiles(referrer, filePaths) {
  return filePaths
    .filter(filePath => !hasFile(filePath))
    .map(filePath => `${referrer} references a missing file: ${filePath}`);
}

module.exports = {
  findCaptures,
  hasFile,
  listFiles,
  readPlist,
  readText,
  readXml,
  reportMissing,
  reportMissingFiles,
};
