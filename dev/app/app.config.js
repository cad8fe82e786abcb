const path = require('node:path');
const { expo } = require('../../app.json');

/** Expo resolves an asset's path from this directory, and app.json states it from the root. */
function rebaseAssetPath(_key, value) {
  const isAssetPath = typeof value === 'string' && value.startsWith('./assets/');
  return isAssetPath ? path.posix.join('../..', value) : value;
}

module.exports = { expo: JSON.parse(JSON.stringify(expo), rebaseAssetPath) };
