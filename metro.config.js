const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a screen waits only for its own.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Brackets around each module's function have a browser compile it during the download, off the main thread.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
