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

beforeEach(async () => {
  jest.useFakeTimers({
    now: Date.parse(MATCHDAY_TIME),
    // Node's Request and Response read their bodies through these.
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await AsyncStorage.clear();
});
