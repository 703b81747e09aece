const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `inlineRequires` evaluates a module at its first use instead of at launch.
// An import without bindings (`import 'polyfill'`) still runs where it is written.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
