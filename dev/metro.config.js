const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');

module.exports = config;
