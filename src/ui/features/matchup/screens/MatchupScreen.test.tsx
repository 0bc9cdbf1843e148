import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildMatchup,
  buildMatchupTeam,
  buildMatchupWithPlayers,
  buildPlayerFixture,
} from '../../../../../dev/inMemoryApi/fixtures/matchup';
import { SEASON, USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import {
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../../../tests/support/renderApp';
import { renderMatchup } from '../../../../../tests/support/renderMatchup';
import { advanceTime, flushUpdates, MINUTE_MS, SECOND_MS } from '../../../../../tests/support/time';

const SLOW_SERVER = { type: 'delay', delayMs: 5 * SECOND_MS } as const;
const LIVE_CLAIMS = /LIVE|Playing|to win/;

function getScore() {
  return screen.getByRole('group', { name: /^Harbour Rovers \d+/ });
}

function buildLiveMatchup() {
  const fixtures = [buildPlayerFixture({ state: 'live' })];
  return {
    ...buildMatchupWithPlayers({ 2: { playStatus: 'playing', fixtures } }),
    winChance: { win: 68, draw: 3, loss: 29 },
  };
}

describe('loading', () => {
  it('shows a skeleton before the first response', async () => {
    await renderApp({ fault: SLOW_SERVER });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the cached score, not labelled live, before the first response of a launch', async () => {
    const { api } = await renderMatchup(buildLiveMatchup());

    await relaunchApp(api, { fault: SLOW_SERVER });

    expect(getScore()).toHaveAccessibleName(/47/);
    expect(screen.queryByText(/LIVE|Playing/)).toBeNull();
  });

  it('fetches the score again on pull to refresh', async () => {
    const { api } = await renderApp();
    api.state.matchups = [buildMatchupWithPlayers({}, { score: 53 })];

    await flushUpdates(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(getScore()).toHaveAccessibleName(/53/);
  });
});

describe('failures', () => {
  it('keeps the score with its time when the device is offline', async () => {
    const app = await renderApp();

    await app.setOnline(false);

    expect(screen.getByText('Last updated 16:24')).toBeOnTheScreen();
    expect(getScore()).toHaveAccessibleName(/47/);
  });

  it('removes every live claim when the device is offline', async () => {
    const app = await renderMatchup(buildLiveMatchup());
    const claimCountWhileOnline = screen.getAllByText(LIVE_CLAIMS).length;

    await app.setOnline(false);

    expect(claimCountWhileOnline).toBe(3);
    expect(screen.queryByText(LIVE_CLAIMS)).toBeNull();
  });

  it('says "Scores delayed" after 5 minutes of failed requests', async () => {
    const { api } = await renderApp();
    api.setFault({ type: 'error', status: 500, code: 'internalError' });

    await advanceTime(6 * MINUTE_MS);

    expect(screen.getByText('Scores delayed')).toBeOnTheScreen();
  });

  it('shows a 4xx inline with no retry button', async () => {
    await renderApp({ apiState: { matchups: [] } });

    expect(screen.getByText('Team not found')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('recovers through the retry button', async () => {
    const { api } = await renderApp({ fault: { type: 'unreachable' } });
    await advanceTime(10 * SECOND_MS);
    api.setFault(null);

    await pressButton('Try again');

    expect(getScore()).toBeOnTheScreen();
  });

  it('asks to reconnect a team from an earlier season', async () => {
    await renderApp({ apiState: { season: SEASON + 1 } });

    expect(screen.getByRole('button', { name: 'Reconnect your team' })).toBeOnTheScreen();
  });
});

describe('the gameweek picker', () => {
  const previousMatchup = { ...buildMatchupWithPlayers({}, { score: 30 }), gameweek: 20 };

  it('opens the previous gameweek', async () => {
    await renderMatchup(buildMatchup(), previousMatchup);

    await pressButton('Previous gameweek');

    expect(getScore()).toHaveAccessibleName(/30/);
  });

  it('keeps the selected section', async () => {
    await renderMatchup(buildMatchup(), previousMatchup);
    await pressControl('tab', 'League');

    await pressButton('Previous gameweek');

    expect(screen.getByRole('tab', { name: 'League' })).toBeSelected();
  });

  it('stays usable while a gameweek loads', async () => {
    const { api } = await renderApp();
    api.setFault(SLOW_SERVER);

    await pressButton('Previous gameweek');
    await pressButton('Previous gameweek');

    expect(screen.getByText('GW 19')).toBeOnTheScreen();
  });

  it("is limited to the league's gameweeks", async () => {
    await renderMatchup(buildMatchup({ firstGameweek: 21, defaultGameweek: 21 }));

    expect(screen.getByRole('button', { name: 'Previous gameweek' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next gameweek' })).toBeDisabled();
  });
});

describe('outside the season', () => {
  it.each([
    { seasonPhase: 'notDrafted', title: "Your league hasn't drafted yet" },
    { seasonPhase: 'preSeason', title: "The season hasn't started" },
  ] as const)('explains $seasonPhase to a team with no lineup', async ({ seasonPhase, title }) => {
    await renderMatchup(
      buildMatchup({ seasonPhase, team: buildMatchupTeam(USER_TEAM, { players: [] }) }),
    );

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('leads to Free Agents before the draft', async () => {
    const team = buildMatchupTeam(USER_TEAM, { players: [] });
    await renderMatchup(buildMatchup({ seasonPhase: 'notDrafted', team }));

    await pressButton('Scout players');

    expect(screen.getByRole('heading', { name: 'Free Agents' })).toBeOnTheScreen();
  });

  it('keeps the last result when the season is over', async () => {
    await renderMatchup(buildMatchup({ seasonPhase: 'seasonOver', state: 'final' }));

    expect(screen.getByText('The season is over')).toBeOnTheScreen();
    expect(getScore()).toBeOnTheScreen();
  });
});

it('offers no review before full time', async () => {
  await renderMatchup(buildMatchup({ state: 'live' }));

  expect(screen.queryByRole('button', { name: 'Gameweek review' })).toBeNull();
});
