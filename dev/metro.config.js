const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Fast Refresh must see the app's source, which is outside this project.
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite loads a WebAssembly file in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
