import './support/native/androidPlatform';
import { recordError } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';
import { buildLiveCard } from '../dev/inMemoryApi/fixtures/liveCard';
import { notificationCenter } from './support/native/fakeNotifeeModule';
import { launchProductionEntry } from './support/native/productionEntry';
import { installApp } from './support/testDevice';

jest.mock('@react-native-firebase/crashlytics', () =>
  jest.requireActual<object>('./support/native/fakeCrashlytics'),
);

it('starts on Android with the production adapters', async () => {
  const api = installApp({ apiState: { liveCard: buildLiveCard() } });

  await launchProductionEntry(api);

  expect(screen.getByText("LIVE 67'")).toBeOnTheScreen();
  expect(notificationCenter.displayed).toMatchObject([{ android: { asForegroundService: true } }]);
  expect(recordError).not.toHaveBeenCalled();
});
