const path = require('node:path');
const { expo } = require('../../app.json');

/** Expo resolves a path from this directory, and app.json states it from the root. */
function rebasePath(_key, value) {
  const isRelativePath = typeof value === 'string' && value.startsWith('./');
  return isRelativePath ? path.posix.join('../..', value) : value;
}

module.exports = { expo: JSON.parse(JSON.stringify(expo), rebasePath) };
