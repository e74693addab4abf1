// The phone's time zone in every test. It differs from the test road's, as a visitor's does.
process.env.TZ = 'UTC';

const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'uuid',
];

const common = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // Response bodies are read through these, so they keep running under fake timers.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
};

module.exports = {
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/src/native/**'],
    },
    {
      ...common,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx', '**/src/native/**/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      // The entry that Metro uses. The CommonJS build loads every lazy export of react-native.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./jest.setup.js'],
    },
  ],
};
