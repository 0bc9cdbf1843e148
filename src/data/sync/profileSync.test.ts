import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildTeam,
  CLASSIC_TEAM,
  SEASON,
  USER_TEAM,
} from '../../../dev/inMemoryApi/fixtures/teams';
import { buildWatchItem } from '../../../dev/inMemoryApi/fixtures/watchlist';
import type { Fault } from '../../../dev/inMemoryApi/inMemoryApi';
import {
  installApp,
  launchDataLayer,
  restartDataLayer,
  startDataLayer,
} from '../../../tests/support/testDevice';
import { advanceTime, flushUpdates, MINUTE_MS, SECOND_MS } from '../../../tests/support/time';

describe('pending changes', () => {
  it('sends an offline change when the connection returns', async () => {
    const { api, dataLayer, setOnline } = await startDataLayer({ isOnline: false });
    dataLayer.profile.updateSettings({ injuries: false });

    await setOnline(true);

    expect(api.getRequests('PUT /prefs').map(({ body }) => body)).toEqual([{ injuries: false }]);
  });

  it('sends an offline change after a restart', async () => {
    const { api, dataLayer } = await startDataLayer({ isOnline: false });
    dataLayer.profile.addWatchItem(buildWatchItem(), SEASON);

    await restartDataLayer(api);

    expect(api.state.profile.watchItems).toMatchObject([buildWatchItem()]);
  });

  it('sends changes in the order in which they were made', async () => {
    const { api, dataLayer, setOnline } = await startDataLayer({ isOnline: false });
    dataLayer.profile.addWatchItem(buildWatchItem(), SEASON);
    dataLayer.profile.removeWatchItem(buildWatchItem());

    await setOnline(true);

    const routes = api.requests
      .map(({ route }) => route)
      .filter(route => route.endsWith('/watchlist'));
    expect(routes).toEqual(['POST /watchlist', 'DELETE /watchlist', 'GET /watchlist']);
  });

  it.each<Fault>([
    { type: 'unreachable' },
    { type: 'error', status: 503, code: 'databaseUnavailable' },
    { type: 'error', status: 429, code: 'rateLimited' },
  ])('keeps a change through %j and sends it later', async fault => {
    const { api, dataLayer } = await startDataLayer();
    api.setFault(fault);
    await flushUpdates(() => dataLayer.profile.connectTeam(CLASSIC_TEAM));
    api.setFault(null);

    await advanceTime(MINUTE_MS);

    expect(api.state.profile.teams).toEqual([USER_TEAM, CLASSIC_TEAM]);
  });

  it('reverts a rejected change and sends the next one', async () => {
    const { dataLayer, setOnline, getTeamNames } = await startDataLayer({ isOnline: false });
    dataLayer.profile.connectTeam(buildTeam({ entryId: 999, teamName: 'Deleted Team' }));
    dataLayer.profile.connectTeam(CLASSIC_TEAM);

    await setOnline(true);

    expect(getTeamNames()).toEqual(['Harbour Rovers', 'Harbour Lights']);
  });

  it('does not let a slow pull revert a change made in the meantime', async () => {
    const { dataLayer } = await startDataLayer({ fault: { type: 'delay', delayMs: SECOND_MS } });
    dataLayer.profile.updateSettings({ scoring: false });

    await advanceTime(SECOND_MS);

    expect(dataLayer.stores.alertSettings.getState().scoring).toBe(false);
  });
});

describe('an offline sign-out', () => {
  const options = { accountEmail: 'sam@example.com', isOnline: false };

  it('revokes the session after a restart', async () => {
    const { api, dataLayer } = await startDataLayer(options);
    dataLayer.profile.signOut();

    await restartDataLayer(api);

    expect(api.state.session).toBeNull();
  });

  it('is sent after earlier changes and before later ones', async () => {
    const { api, dataLayer, setOnline } = await startDataLayer(options);
    dataLayer.profile.updateSettings({ scoring: false });
    dataLayer.profile.signOut();
    dataLayer.profile.connectTeam(CLASSIC_TEAM);

    await setOnline(true);

    const routes = api.requests.map(({ route }) => route).filter(route => !route.startsWith('GET'));
    expect(routes).toEqual([
      'PUT /prefs',
      'DELETE /auth/session',
      'POST /team-links',
      'PUT /device',
    ]);
  });
});

describe('pulling', () => {
  it('applies a removal made on another device', async () => {
    const { api, receiveMessage, getTeamNames } = await startDataLayer({
      teams: [USER_TEAM, CLASSIC_TEAM],
    });
    api.state.profile.teams = [CLASSIC_TEAM];

    await receiveMessage({ type: 'profileChanged' });

    expect(getTeamNames()).toEqual(['Harbour Lights']);
  });

  it('applies on foreground what changed in the background', async () => {
    const { api, dataLayer, setAppState } = await startDataLayer();
    await setAppState('background');
    api.state.profile.prefs.waivers = false;

    await setAppState('active');

    expect(dataLayer.stores.alertSettings.getState().waivers).toBe(false);
  });

  it('restores the teams when their stored value is corrupt', async () => {
    const api = installApp();
    await AsyncStorage.setItem('draftside.teamLinks', '{"sta');

    const { getTeamNames } = await launchDataLayer(api);

    expect(getTeamNames()).toEqual(['Harbour Rovers']);
  });
});
