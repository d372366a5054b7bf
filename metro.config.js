const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const serverDirectory = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The host's virtual environment holds tens of thousands of files that Metro need not watch.
  resolver: { blockList: [new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`)] },
});
