import './support/native/fakeNativeModules';
import { screen } from '@testing-library/react-native';
import { launchProductionEntry } from './support/native/productionEntry';
import { installApp } from './support/testDevice';
import { MINUTE_MS } from './support/time';

jest.mock('@react-native-firebase/crashlytics', () =>
  jest.requireActual<object>('./support/native/fakeCrashlytics'),
);

it('shows live scores on a phone whose clock is ten minutes fast', async () => {
  const serverDate = new Date(Date.now() - 10 * MINUTE_MS);
  const api = installApp({ apiState: { feedReadAt: serverDate.toISOString() } });
  async function fetchWithServerDate(request: Request): Promise<Response> {
    const response = await api.fetch(request);
    response.headers.set('Date', serverDate.toUTCString());
    return response;
  }

  await launchProductionEntry({ ...api, fetch: fetchWithServerDate });

  expect(screen.getByText("LIVE 67'")).toBeOnTheScreen();
  expect(screen.queryByText('Scores delayed')).not.toBeOnTheScreen();
});
