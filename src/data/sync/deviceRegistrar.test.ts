import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildProfile } from '../../../dev/inMemoryApi/apiState';
import { DEVICE_ID } from '../../../dev/inMemoryApi/deviceRoutes';
import { CLASSIC_TEAM, USER_TEAM } from '../../../dev/inMemoryApi/fixtures/teams';
import { buildWatchItem } from '../../../dev/inMemoryApi/fixtures/watchlist';
import type { InMemoryApi } from '../../../dev/inMemoryApi/inMemoryApi';
import {
  installApp,
  launchDataLayer,
  restartDataLayer,
  startDataLayer,
} from '../../../tests/support/testDevice';
import { flushUpdates } from '../../../tests/support/time';

function getLatestDetails(api: InMemoryApi): unknown {
  return api.getRequests('PUT /device').at(-1)?.body;
}

it('uploads the push token, time zone and active team at launch', async () => {
  const { api } = await startDataLayer({ token: { value: 'first', environment: 'production' } });

  expect(getLatestDetails(api)).toEqual({
    platform: 'ios',
    pushToken: 'first',
    pushEnvironment: 'production',
    timeZone: 'Europe/London',
    activeEntryId: USER_TEAM.entryId,
  });
});

it('uploads a rotated push token', async () => {
  const { api, pushService } = await startDataLayer();

  await pushService.emit({
    type: 'tokenChanged',
    token: { value: 'second', environment: 'production' },
  });

  expect(getLatestDetails(api)).toMatchObject({ pushToken: 'second' });
});

it('uploads the active team after a switch', async () => {
  const { api, dataLayer } = await startDataLayer({ teams: [USER_TEAM, CLASSIC_TEAM] });

  await flushUpdates(() => dataLayer.profile.selectTeam(CLASSIC_TEAM.entryId));

  expect(getLatestDetails(api)).toMatchObject({ activeEntryId: CLASSIC_TEAM.entryId });
});

it('identifies the device to the crash reporter', async () => {
  const { crashReporter } = await startDataLayer();

  expect(crashReporter.setDeviceId).toHaveBeenCalledWith(DEVICE_ID);
});

describe('when the server no longer knows the device', () => {
  it('creates exactly one new device', async () => {
    const api = installApp();
    api.state.deviceSecret = null;

    await launchDataLayer(api);

    expect(api.getRequests('PUT /device').filter(request => !request.deviceSecret)).toHaveLength(1);
  });

  it('uploads the teams, watchlist and settings again', async () => {
    const { api, dataLayer } = await startDataLayer({ watchItems: [buildWatchItem()] });
    await flushUpdates(() => dataLayer.profile.updateSettings({ teamNews: false }));
    api.state.deviceSecret = null;
    api.state.profile = buildProfile();

    await restartDataLayer(api);

    expect(api.state.profile).toMatchObject({
      teams: [USER_TEAM],
      watchItems: [buildWatchItem()],
      prefs: { teamNews: false },
    });
  });
});

it('keeps the teams when the stored credential is corrupt', async () => {
  const api = installApp();
  await AsyncStorage.setItem('draftside.session', '{"sta');

  const { getTeamNames } = await launchDataLayer(api);

  expect(getTeamNames()).toEqual(['Harbour Rovers']);
  expect(api.getRequests('POST /team-links')).toHaveLength(1);
});

it('sends a pending change without the session token once the session has expired', async () => {
  const { api, dataLayer } = await startDataLayer({ accountEmail: 'sam@example.com' });
  api.state.session = null;

  await flushUpdates(() => dataLayer.profile.connectTeam(CLASSIC_TEAM));

  expect(api.state.profile.teams).toEqual([USER_TEAM, CLASSIC_TEAM]);
});

it('ends a server-side session whose token never reached the device', async () => {
  const api = installApp();
  api.state.session = { email: 'sam@example.com', token: 'lost-token' };

  await launchDataLayer(api);

  expect(api.state.session).toBeNull();
});
