import { screen } from '@testing-library/react-native';
import { buildAlert } from '../../../../../dev/inMemoryApi/fixtures/alerts';
import { CLASSIC_TEAM, USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { buildWatchItem } from '../../../../../dev/inMemoryApi/fixtures/watchlist';
import {
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../../../tests/support/renderApp';
import type { InstallOptions, LaunchOptions } from '../../../../../tests/support/testDevice';

async function openAlertsTab(options?: InstallOptions & LaunchOptions) {
  const app = await renderApp(options);
  await openTab('Alerts');
  return app;
}

describe('settings', () => {
  it.each([
    ['Scoring', 'scoring'],
    ['Full time', 'fullTime'],
    ['Team news', 'teamNews'],
    ['Injuries', 'injuries'],
    ['Waivers', 'waivers'],
    ['Lineup check', 'lineupCheck'],
    ['Watchlist', 'watchlist'],
    ["Opponent's players", 'opponentScoring'],
  ])('turns off %s', async (title, field) => {
    const { api } = await openAlertsTab();

    await pressControl('switch', title);

    expect(api.getRequests('PUT /prefs').map(({ body }) => body)).toEqual([{ [field]: false }]);
  });

  it('mutes one team', async () => {
    const { api } = await openAlertsTab({ teams: [USER_TEAM, CLASSIC_TEAM] });

    await pressControl('switch', 'Harbour Lights');

    expect(api.state.profile.prefs.mutedEntryIds).toEqual([CLASSIC_TEAM.entryId]);
  });

  it('sets quiet hours', async () => {
    const { api } = await openAlertsTab();

    await pressControl('switch', 'Quiet hours');
    await pressButton('Start earlier');

    expect(screen.getByText('22:30')).toBeOnTheScreen();
    expect(api.state.profile.prefs.quietHours).toEqual({
      isEnabled: true,
      startMinute: 1350,
      endMinute: 420,
    });
  });

  it('keeps an offline change after a restart', async () => {
    const { api } = await openAlertsTab({ isOnline: false });
    await pressControl('switch', 'Injuries');

    await relaunchApp(api, { isOnline: false });
    await openTab('Alerts');

    expect(screen.getByRole('switch', { name: 'Injuries' })).not.toBeChecked();
  });
});

describe('with permission denied', () => {
  it('opens the system settings', async () => {
    const { pushService } = await openAlertsTab({ permission: 'denied' });

    await pressButton('Open settings');

    expect(pushService.store.getState().calls).toContain('openSettings');
  });

  it('still saves a toggle', async () => {
    const { api } = await openAlertsTab({ permission: 'denied' });

    await pressControl('switch', 'Team news');

    expect(api.state.profile.prefs.teamNews).toBe(false);
  });

  it('removes the notice when the app returns with permission granted', async () => {
    const { pushService, setAppState } = await openAlertsTab({ permission: 'denied' });
    await setAppState('background');
    pushService.setPermission('granted');

    await setAppState('active');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('watchlist', () => {
  it.each([
    ['Free agent', {}],
    ['Locked until waivers', { isLocked: true }],
    ['Owned by Kestrel Athletic', { ownerTeamName: 'Kestrel Athletic' }],
  ])('describes a player as %j', async (expected, overrides) => {
    await openAlertsTab({ watchItems: [buildWatchItem(overrides)] });

    expect(screen.getByRole('button', { name: `Okonkwo, ${expected}` })).toBeOnTheScreen();
  });

  it('shows the new owner when a watchlist alert arrives', async () => {
    const { api, receiveMessage } = await openAlertsTab({ watchItems: [buildWatchItem()] });
    api.state.profile.watchItems = [buildWatchItem({ ownerTeamName: 'Kestrel Athletic' })];

    await receiveMessage({ type: 'alert', alert: buildAlert({ kind: 'watchlist' }) });

    expect(screen.getByText('Owned by Kestrel Athletic')).toBeOnTheScreen();
  });

  it('removes a player', async () => {
    const { api } = await openAlertsTab({ watchItems: [buildWatchItem()] });

    await pressButton('Remove Okonkwo from watchlist');

    expect(screen.getByText('Nobody watched yet')).toBeOnTheScreen();
    expect(api.state.profile.watchItems).toEqual([]);
  });

  it('undoes a removal', async () => {
    const { api } = await openAlertsTab({ watchItems: [buildWatchItem()] });
    await pressButton('Remove Okonkwo from watchlist');

    await pressButton('Undo');

    expect(api.state.profile.watchItems).toMatchObject([buildWatchItem()]);
  });
});

describe('recent alerts', () => {
  it('lists a silent alert as it arrives', async () => {
    const { receiveMessage } = await openAlertsTab();

    await receiveMessage({ type: 'alert', alert: buildAlert({ isSilent: true }) });

    expect(screen.getByLabelText(/^Goal! Okonkwo.*16:24, Quiet hours$/)).toBeOnTheScreen();
  });

  it('shows the older alerts on their own screen', async () => {
    const alerts = ['A', 'B', 'C', 'Oldest'].map(title => buildAlert({ dedupeKey: title, title }));
    await openAlertsTab({ apiState: { alerts } });

    await pressButton('See all');

    expect(screen.getByText('Oldest')).toBeOnTheScreen();
  });

  it("opens the team and screen of an alert's link", async () => {
    const alerts = [buildAlert({ link: `draftside://team/${CLASSIC_TEAM.entryId}/matchup` })];
    await openAlertsTab({ teams: [USER_TEAM, CLASSIC_TEAM], apiState: { alerts } });

    await pressButton(/^Goal! Okonkwo/);

    expect(screen.getByRole('button', { name: /^Harbour Lights.*Switch team/ })).toBeOnTheScreen();
  });
});
