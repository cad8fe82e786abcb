const { expo } = require('./app.json');

const exportDirectory = process.env.WEB_EXPORT_DIRECTORY ?? 'dist/web';

/** The service worker caches the files of the browser build, and no response of the API. */
module.exports = {
  globDirectory: exportDirectory,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  // The default ignores node_modules, which is part of the exported icon font's path.
  globIgnores: [],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  navigateFallback: `${expo.experiments.baseUrl}/index.html`,
  // A new build replaces the cached one as soon as it has been downloaded in full.
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: `${exportDirectory}/service-worker.js`,
};
