import { APNS_TOKEN } from './support/native/fakeNativeModules';
import { recordError } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';
import { launchProductionEntry } from './support/native/productionEntry';
import { installApp } from './support/testDevice';

jest.mock('@react-native-firebase/crashlytics', () =>
  jest.requireActual<object>('./support/native/fakeCrashlytics'),
);

it('starts on iOS with the production adapters', async () => {
  const api = installApp();

  await launchProductionEntry(api);

  expect(screen.getByText("LIVE 67'")).toBeOnTheScreen();
  expect(api.getRequests('PUT /device')[0]?.body).toMatchObject({
    platform: 'ios',
    pushToken: APNS_TOKEN,
  });
  expect(recordError).not.toHaveBeenCalled();
});
