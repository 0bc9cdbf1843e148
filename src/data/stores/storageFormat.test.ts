import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStores, restoreStores } from './stores';

const TEAM_V1 = {
  entryId: 101,
  season: 2026,
  teamName: 'Ødegaard’s XI ⚽',
  leagueId: 10,
  leagueName: 'Five-a-side Alumni',
  scoring: 'h2h',
  isExpired: false,
};

const WATCH_ITEM_V1 = {
  leagueId: 10,
  playerId: 501,
  player: {
    id: 501,
    name: 'Okonkwo',
    clubShortName: 'BOU',
    position: 'DEF',
    status: 'doubtful',
    chanceOfPlaying: 75,
    viaWaiver: false,
  },
  ownerTeamName: null,
  isLocked: true,
};

/** What version 1 wrote to users' phones. Every later version must open it, so it never changes. */
const STATES_V1 = {
  teamLinks: { teamLinks: [TEAM_V1], activeTeamKey: { entryId: 101, season: 2026 } },
  watchlist: { items: [WATCH_ITEM_V1] },
  alertSettings: {
    scoring: false,
    fullTime: false,
    teamNews: false,
    injuries: false,
    waivers: false,
    lineupCheck: false,
    watchlist: false,
    opponentScoring: false,
    mutedEntryIds: [101],
    quietHours: { isEnabled: true, startMinute: 1320, endMinute: 480 },
  },
  compare: { leagueId: 10, playerIds: [501, 502] },
  session: {
    device: { deviceId: 'device-id', deviceSecret: 'device-secret' },
    account: { email: 'sam@example.com', token: 'session-token' },
    overflowTeamLinks: [TEAM_V1],
    overflowWatchItems: [WATCH_ITEM_V1],
  },
  pendingChanges: {
    changes: [
      { type: 'addTeam', team: TEAM_V1 },
      { type: 'addWatchItem', item: WATCH_ITEM_V1, season: 2026 },
      { type: 'removeWatchItem', item: { leagueId: 10, playerId: 501 } },
      { type: 'removeTeam', team: TEAM_V1 },
      { type: 'updateSettings', patch: { scoring: false } },
      { type: 'signOut' },
    ],
  },
  notifications: {
    wasPermissionPromptShown: true,
    displayedKeys: ['2026:goal:1'],
    scheduledReminders: [{ dedupeKey: '2026:waiverDeadline:22', dueAt: '2027-01-14T11:00:00Z' }],
    dismissedWindowIds: ['2026:21:101:0'],
  },
};

function writeState(name: string, state: unknown, version = 1): Promise<void> {
  return AsyncStorage.setItem(`draftside.${name}`, JSON.stringify({ state, version }));
}

async function openStores() {
  const stores = createStores();
  await restoreStores(stores);
  return stores;
}

it.each(Object.keys(STATES_V1) as (keyof typeof STATES_V1)[])(
  'opens the version 1 %s store whole',
  async name => {
    await writeState(name, STATES_V1[name]);

    const stores = await openStores();

    expect(stores[name].getState()).toEqual(STATES_V1[name]);
  },
);

it.each([0, 2])('keeps the valid teams of version %d', async version => {
  await writeState('teamLinks', { teamLinks: [TEAM_V1] }, version);

  const stores = await openStores();

  expect(stores.teamLinks.getState().teamLinks).toEqual([TEAM_V1]);
});

it('keeps a valid team that is stored among invalid values', async () => {
  await writeState('teamLinks', { teamLinks: [{ entryId: 'x' }, TEAM_V1, null], activeTeamKey: 7 });

  const stores = await openStores();

  expect(stores.teamLinks.getState()).toEqual({ teamLinks: [TEAM_V1], activeTeamKey: null });
});

it.each(['', '{"state":{"sco', 'null', '[]', '{"state":7,"version":1}'])(
  'uses the default settings when the stored value is %j',
  async storedValue => {
    await AsyncStorage.setItem('draftside.alertSettings', storedValue);

    const { alertSettings } = await openStores();

    expect(alertSettings.getState()).toMatchObject({
      scoring: true,
      quietHours: { isEnabled: false },
    });
  },
);
