import { screen } from '@testing-library/react-native';
import type { PlayerDetail, PlayerFixture } from '@data/api/types';
import { buildPlayerFixture, buildStatLine } from '../../../../../dev/inMemoryApi/fixtures/matchup';
import { buildPlayedGameweek } from '../../../../../dev/inMemoryApi/fixtures/playerHistory';
import { buildPlayerDetail } from '../../../../../dev/inMemoryApi/fixtures/players';
import { OPPONENT_TEAM, USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { pressButton, renderApp } from '../../../../../tests/support/renderApp';
import { flushUpdates } from '../../../../../tests/support/time';

const PLAYER_LINK = 'draftside://team/101/player/501';

function openPlayer(overrides: Partial<PlayerDetail> = {}) {
  return renderApp({
    apiState: { players: [buildPlayerDetail(overrides)] },
    initialLink: PLAYER_LINK,
  });
}

function openPlayerInFixture(overrides: Partial<PlayerFixture>) {
  return openPlayer({
    history: [buildPlayedGameweek({ fixtures: [buildPlayerFixture(overrides)] })],
  });
}

it.each([
  ['Free agent', {}],
  ['Locked until waivers', { isLocked: true }],
  ['In your squad', { owner: USER_TEAM }],
  ['Owned by Kestrel Athletic', { owner: OPPONENT_TEAM }],
])('shows the ownership "%s"', async (expectedText, overrides) => {
  await openPlayer(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('marks a player gained through waivers', async () => {
  await openPlayer({ owner: USER_TEAM, viaWaiver: true });

  expect(screen.getByText('NEW')).toBeOnTheScreen();
});

it('shows the flag with its news', async () => {
  await openPlayer({
    status: 'doubtful',
    chanceOfPlaying: 50,
    news: 'Hamstring injury',
    newsAddedAt: '2027-01-07T13:40:00.000Z',
  });

  expect(screen.getByText('Doubtful · 50% chance of playing')).toBeOnTheScreen();
  expect(screen.getByText('Hamstring injury')).toBeOnTheScreen();
  expect(screen.getByText('Thu 13:40')).toBeOnTheScreen();
});

it('states the chance of playing once', async () => {
  await openPlayer({
    status: 'doubtful',
    chanceOfPlaying: 75,
    news: 'Illness - 75% chance of playing',
    newsAddedAt: null,
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/Doubtful · 75% chance of playingIllness$/);
});

it('shows an available player without a notice', async () => {
  await openPlayer({ status: 'available', news: '' });

  expect(screen.getByText('Fit to play')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it("itemises this gameweek's points", async () => {
  await openPlayerInFixture({
    breakdown: [buildStatLine({ stat: 'goals', value: 2, points: 12 })],
  });

  expect(screen.getByLabelText('2 goals, 12 points')).toBeOnTheScreen();
});

it('says that a player with no minutes in a finished match did not play', async () => {
  await openPlayerInFixture({ breakdown: [buildStatLine({ value: 0, points: 0 })] });

  expect(screen.getByText("Didn't play")).toBeOnTheScreen();
});

it('marks provisional bonus', async () => {
  await openPlayerInFixture({
    breakdown: [buildStatLine({ stat: 'bonus', value: 3, points: 3, provisional: true })],
  });

  expect(screen.getByLabelText('3 bonus, Provisional, 3 points')).toBeOnTheScreen();
});

it('shows the minute of a live match', async () => {
  await openPlayerInFixture({ state: 'live', minute: 52 });

  expect(screen.getByText("Live 52'")).toBeOnTheScreen();
});

it('does not call a match live while offline', async () => {
  const { setOnline } = await openPlayerInFixture({ state: 'live', minute: 52 });

  await flushUpdates(() => setOnline(false));

  expect(screen.queryByText("Live 52'")).not.toBeOnTheScreen();
});

it('shows the points and minutes of a recent gameweek', async () => {
  await openPlayer({ history: [buildPlayedGameweek({ gameweek: 20, points: 8, minutes: 71 })] });

  expect(screen.getByLabelText('Gameweek 20, 8 points, 71 minutes')).toBeOnTheScreen();
});

it('lists a coming blank gameweek', async () => {
  await openPlayer({ upcoming: [{ gameweek: 23, fixtures: [] }] });

  expect(screen.getByLabelText('No match in gameweek 23')).toBeOnTheScreen();
});

it('shows the projection', async () => {
  await openPlayer({ projectedPoints: 13 });

  expect(screen.getByLabelText(/^Projected points, 13\.0/)).toBeOnTheScreen();
});

it('omits the projection when no gameweek is left', async () => {
  await openPlayer({ upcoming: [] });

  expect(screen.queryByText('Projected points')).toBeNull();
});

it('adds the player to the watchlist', async () => {
  const { api } = await openPlayer();

  await pressButton('Watch Okonkwo');

  expect(api.state.profile.watchItems).toMatchObject([{ playerId: 501 }]);
});

it('explains an unknown player id inline', async () => {
  await renderApp({ apiState: { players: [] }, initialLink: PLAYER_LINK });

  expect(screen.getByText('Player not found')).toBeOnTheScreen();
});
