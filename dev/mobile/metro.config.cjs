/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Lets qrDecoder.ts import the address of its WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
