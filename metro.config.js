const pickBy = require('lodash/pickBy');
const { createMetroConfig } = require('./scripts/createMetroConfig');

const config = createMetroConfig(__dirname);

// These settings are inlined into cached modules, so a changed value must invalidate the cache.
config.cacheVersion = JSON.stringify(pickBy(process.env, (_value, name) => name.startsWith('EXPO_PUBLIC_')));

module.exports = config;
