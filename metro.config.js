const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Large or frequently written directories that hold nothing for the phone.
const IGNORED_DIRECTORIES = [
  'admin',
  'dev/.state',
  'screenshots',
  'server',
  'test-results',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // babel.config.js compiles the address into the transformed modules.
  cacheVersion: process.env.KEVIUT_API_URL ?? '',
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
