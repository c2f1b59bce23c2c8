const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { addStandInRoute } = tsx.require('./sync/addStandInRoute.ts', module.filename);

const config = getDefaultConfig(__dirname);
// Fast Refresh must see the app's source, which is outside this project.
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite loads a WebAssembly file in the browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addStandInRoute;

module.exports = config;
