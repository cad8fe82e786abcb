/** Packages that publish JSX, Flow or ES modules. Each entry is a prefix of a package name. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
];

/** Jest 29 cannot resolve the wildcard exports of chrono-node, so Node resolves them. */
const CHRONO_LOCALE_PATHS = Object.fromEntries(
  ['de', 'en', 'es', 'fr', 'ja'].map((language) => [
    `^chrono-node/${language}$`,
    require.resolve(`chrono-node/${language}`),
  ]),
);

function createProject(platform, testDirectories) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: testDirectories.map((directory) => `<rootDir>/test/${directory}`),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/app/native-mocks.tsx',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/lifecycle.ts'],
    moduleNameMapper: {
      ...CHRONO_LOCALE_PATHS,
      '\\.css$': '<rootDir>/test/support/app/empty-stylesheet.ts',
      // Metro resolves this entry to src/, and Jest would load a second copy of the library.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios', ['screens', 'device']), createProject('android', ['screens'])],
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
  maxWorkers: 2,
};
