// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/es/promise/with-resolvers');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const SHARED_DIRECTORY_NAMES = ['assets', 'generated', 'node_modules', 'src'];

const config = getDefaultConfig(__dirname);
config.watchFolders = SHARED_DIRECTORY_NAMES.map((name) => path.resolve(__dirname, '..', name));

module.exports = config;
