const path = require('node:path');
const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);

// The app's source and node_modules are in the parent directory.
config.watchFolders = [path.join(__dirname, '..')];

module.exports = config;
