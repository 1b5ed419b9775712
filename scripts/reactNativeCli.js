const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');

/** Runs a React Native CLI command and returns its stdout. Throws on a non-zero exit code. */
function runReactNative(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) =>
    value === true ? [`--${name}`] : [`--${name}`, value],
  );
  return execFileSync(process.execPath, [CLI_PATH, command, ...flags], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

/** Returns the path of build/native/<name>, which is empty afterwards. */
function createOutputDirectory(name) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/native', name);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  return outputDirectory;
}

module.exports = { PROJECT_ROOT, createOutputDirectory, runReactNative };
