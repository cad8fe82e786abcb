const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const rootDirectory = path.resolve(__dirname, '../..');

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [rootDirectory] },
  {
    input: path.join(rootDirectory, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
