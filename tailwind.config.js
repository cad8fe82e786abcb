const path = require('node:path');
const { colours, fontFamilies, fontSizes, sizes } = require('./components/ui/theme');

function mapTokens(tokens, convertValue = (value) => value) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      convertValue(value),
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because dev/app uses this configuration from its own directory.
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Without these two, a browser resolves about 50 CSS variables for each element that it styles.
  experimental: { optimizeUniversalDefaults: true },
  corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
  theme: {
    colors: { transparent: 'transparent', ...mapTokens(colours) },
    // `font-bold` and the like select a family. Phones use only the first family of the list.
    fontWeight: {},
    fontFamily: mapTokens(fontFamilies, (family) => [family, 'system-ui', 'sans-serif']),
    fontSize: mapTokens(fontSizes, (metrics) => metrics.map((pixels) => `${pixels}px`)),
    extend: {
      borderRadius: { pill: '30px' },
      minHeight: { pill: `${sizes.pillHeight}px` },
      // Also keeps content clear of the notch on a phone held sideways.
      maxWidth: { content: '720px' },
    },
  },
};
