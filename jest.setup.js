require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, so every sheet logs this when it opens.
const SHEET_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== SHEET_WARNING) {
    logWarning(message, ...details);
  }
};
