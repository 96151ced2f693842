const release = require('@kinkeli/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// Modules run in the same order as in the release.
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
