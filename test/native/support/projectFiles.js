const { DOMParser, onErrorStopParsing } = require('@xmldom/xmldom');
const fs = require('node:fs');
const path = require('node:path');
const plist = require('plist');

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

function resolvePath(filePath) {
  return path.resolve(ROOT_DIRECTORY, filePath);
}

function readText(filePath) {
  return fs.readFileSync(resolvePath(filePath), 'utf8');
}

function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

function readXml(filePath) {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  return parser.parseFromString(readText(filePath), 'text/xml');
}

/** The paths under `directory`, at any depth, that match `pattern`. */
function listFiles(directory, pattern) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .map(filePath => path.join(directory, filePath))
    .filter(filePath => pattern.test(filePath));
}

/** The first capture group of every match of `pattern`. */
function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

module.exports = {
  ROOT_DIRECTORY,
  findCaptures,
  listFiles,
  readJson,
  readPlist,
  readText,
  readXml,
  resolvePath,
};
