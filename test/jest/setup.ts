import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

setUpTests();

// @gorhom/bottom-sheet triggers these warnings on every render under the test renderer.
const SHEET_LIBRARY_WARNINGS =
  /Dependencies should only be used on the web|find the scrollable node handle/;
const printWarning = console.warn;
console.warn = (...values) =>
  SHEET_LIBRARY_WARNINGS.test(String(values[0])) || printWarning(...values);
