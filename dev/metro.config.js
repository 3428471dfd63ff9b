const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const devDirectory = path.dirname(module.filename);
const config = getDefaultConfig(devDirectory);
config.watchFolders = [path.dirname(devDirectory)];

module.exports = config;
