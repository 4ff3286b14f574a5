const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// In the browser preview, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts = [...rootConfig.resolver.assetExts, 'wasm'];

module.exports = config;
