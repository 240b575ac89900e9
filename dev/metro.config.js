const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies above this folder, and edits there must refresh too.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
