const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The source and the hoisted packages are outside this directory.
config.watchFolders = [path.resolve(__dirname, '..'), path.resolve(__dirname, '../../node_modules')];

module.exports = config;
