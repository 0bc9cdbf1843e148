import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';
import { MATCHDAY_TIME } from '../../dev/inMemoryApi/fixtures/teams';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// @gorhom/bottom-sheet logs these whenever a sheet renders without native views.
const BOTTOM_SHEET_WARNING = /Dependencies should only be used on the web|scrollable node handle/;
const logWarning = console.warn;
console.warn = (...parts: unknown[]) => {
  if (!BOTTOM_SHEET_WARNING.test(String(parts[0]))) {
    logWarning(...parts);
  }
};

beforeEach(async () => {
  jest.useFakeTimers({
    now: Date.parse(MATCHDAY_TIME),
    // Node's Request and Response read their bodies through these.
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await AsyncStorage.clear();
});
