const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The address is compiled into the entry, and Metro would reuse that file from a build for another server.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
