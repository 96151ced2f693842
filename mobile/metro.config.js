const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The address is compiled into the entry, and Metro would reuse that file from a build for another server.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

// A module runs when one of its named exports is first used, so a launch runs only what Unlock needs.
// Default and bare imports still run with the file that has them.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    // Metro's own exceptions, and Redux Toolkit: inlined, one of its imports brings in its CommonJS build as well.
    nonInlinedRequires: ['react', 'react/jsx-runtime', 'react/jsx-dev-runtime', 'react-native', '@reduxjs/toolkit'],
  },
});

module.exports = config;
