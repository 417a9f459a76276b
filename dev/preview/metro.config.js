const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');

// LiteRT loads its WebAssembly by URL. Expo serves and exports public/, but exports a symlink as a symlink.
cpSync(
  path.join(repositoryRoot, 'node_modules/@litertjs/core/wasm'),
  path.join(__dirname, 'public/litert'),
  { recursive: true },
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.assetExts.push('tflite');

module.exports = config;
