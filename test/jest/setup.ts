import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

setUpTests();

// @gorhom/bottom-sheet and react-native-sortables trigger these on every render under the test renderer.
const LIBRARY_WARNINGS =
  /Dependencies should only be used on the web|find the scrollable node handle|not initialized in useScrollOffset/;
const printWarning = console.warn;
console.warn = (...values) =>
  LIBRARY_WARNINGS.test(String(values[0])) || printWarning(...values);
