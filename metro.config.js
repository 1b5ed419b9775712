const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = [
  'android',
  'build',
  'coverage',
  'e2e',
  'ios',
  'screenshots',
  'server',
  'vendor',
];

/** The pattern is anchored at the project root, because packages have directories of the same names. */
function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\].*)?$`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
