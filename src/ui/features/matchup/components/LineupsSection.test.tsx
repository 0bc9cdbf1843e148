import { screen, within } from '@testing-library/react-native';
import type { AutoSub, LineupPlayer } from '@data/api/types';
import {
  buildMatchup,
  buildMatchupTeam,
  buildMatchupWithPlayers,
  buildPlayerFixture,
  buildStatLine,
} from '../../../../../dev/inMemoryApi/fixtures/matchup';
import { buildTeam } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { pressButton } from '../../../../../tests/support/renderApp';
import { renderMatchup } from '../../../../../tests/support/renderMatchup';

const SUNDAY_FIXTURE = buildPlayerFixture({
  fixtureId: 2,
  opponentShortName: 'LIV',
  state: 'scheduled',
  kickoffAt: '2027-01-10T14:00:00.000Z',
  breakdown: [],
});

function getRow(playerName: string) {
  return screen.getByRole('button', { name: new RegExp(`^${playerName},`) });
}

/** Harbour 13 for Harbour 2. */
function buildMatchupWithAutoSub(
  overrides: Partial<AutoSub> = {},
  playStatus: LineupPlayer['playStatus'] = 'done',
) {
  const autoSub = {
    outPlayerId: 10102,
    inPlayerId: 10113,
    provisional: false,
    canChange: false,
    ...overrides,
  };
  return buildMatchupWithPlayers(
    { 2: { isCounted: autoSub.provisional, playStatus }, 13: { isCounted: !autoSub.provisional } },
    { autoSubs: [autoSub] },
  );
}

describe('a player row', () => {
  it('reads as one sentence', async () => {
    const breakdown = [
      buildStatLine(),
      buildStatLine({ stat: 'goals', value: 1, points: 6 }),
      buildStatLine({ stat: 'bonus', value: 2, points: 2, provisional: true }),
    ];

    await renderMatchup(
      buildMatchupWithPlayers({ 2: { points: 10, fixtures: [buildPlayerFixture({ breakdown })] } }),
    );

    expect(getRow('Harbour 2')).toHaveAccessibleName(
      'Harbour 2, 10 points, Done, 90 minutes, 1 goal, 2 bonus, provisional, Harbour Rovers',
    );
  });

  it('opens Player Detail', async () => {
    await renderMatchup(buildMatchupWithPlayers({ 2: { id: 501, name: 'Okonkwo' } }));

    await pressButton(/^Okonkwo,/);

    expect(screen.getByRole('heading', { name: /Okonkwo/ })).toBeOnTheScreen();
  });

  it('marks a player gained through waivers', async () => {
    await renderMatchup(buildMatchupWithPlayers({ 2: { viaWaiver: true } }));

    expect(within(getRow('Harbour 2')).getByText('NEW')).toBeOnTheScreen();
  });

  it('flags an injured player', async () => {
    await renderMatchup(buildMatchupWithPlayers({ 2: { status: 'injured' } }));

    expect(within(getRow('Harbour 2')).getByLabelText('Injured')).toBeOnTheScreen();
  });

  it("omits today's flag in a past gameweek", async () => {
    const matchup = buildMatchupWithPlayers({ 2: { status: 'injured' } });

    await renderMatchup({ ...matchup, defaultGameweek: matchup.gameweek + 1 });

    expect(within(getRow('Harbour 2')).queryByLabelText('Injured')).toBeNull();
  });

  it('shows both fixtures of a double gameweek', async () => {
    await renderMatchup(
      buildMatchupWithPlayers({ 2: { fixtures: [buildPlayerFixture(), SUNDAY_FIXTURE] } }),
    );

    expect(getRow('Harbour 2')).toHaveTextContent(/FUL · Done · 90'LIV · Sun 14:00/);
  });

  it('shows a blank gameweek', async () => {
    await renderMatchup(buildMatchupWithPlayers({ 2: { fixtures: [] } }));

    expect(getRow('Harbour 2')).toHaveTextContent(/No match/);
  });

  it('is the only row to re-render when its points change', async () => {
    const app = await renderMatchup(buildMatchupWithAutoSub());
    const getRows = () => screen.getAllByRole('button', { name: /^\w+ \d+,/ });
    // React gives a host element a new props object exactly when it is rendered again.
    const previousProps = new Set(getRows().map(row => row.props));
    const { autoSubs } = buildMatchupWithAutoSub().team;
    const matchup = buildMatchupWithPlayers(
      { 2: { isCounted: false }, 13: { isCounted: true }, 7: { points: 7 } },
      { autoSubs, score: 52 },
    );

    await app.receiveMessage({ type: 'matchup', matchup });

    const renderedRows = getRows().filter(row => !previousProps.has(row.props));
    expect(previousProps.size).toBe(30);
    expect(renderedRows.length).toBe(1);
    expect(renderedRows[0]).toHaveAccessibleName(/^Harbour 7, 7 points/);
  });
});

describe('an auto-sub', () => {
  it('names the other player on both rows when it counts', async () => {
    await renderMatchup(buildMatchupWithAutoSub());

    expect(getRow('Harbour 13')).toHaveTextContent(/On for Harbour 2/);
    expect(getRow('Harbour 2')).toHaveTextContent(/Replaced by Harbour 13/);
  });

  it('says that it can change while an earlier bench player is to play', async () => {
    await renderMatchup(buildMatchupWithAutoSub({ canChange: true }));

    expect(getRow('Harbour 13')).toHaveTextContent(/On for Harbour 2, can change/);
  });

  it("appears only on the starter's row while it is provisional", async () => {
    await renderMatchup(buildMatchupWithAutoSub({ provisional: true }, 'toPlay'));

    expect(getRow('Harbour 2')).toHaveTextContent(/Harbour 13 comes in if needed/);
    expect(getRow('Harbour 13')).not.toHaveTextContent(/Harbour 2/);
  });

  it("depends only on the substitute once the starter's match is over", async () => {
    await renderMatchup(buildMatchupWithAutoSub({ provisional: true }, 'done'));

    expect(getRow('Harbour 2')).toHaveTextContent(/Harbour 13 comes in if he plays/);
  });

  it('is read with its full condition while it is provisional', async () => {
    await renderMatchup(buildMatchupWithAutoSub({ provisional: true }, 'toPlay'));

    expect(getRow('Harbour 2')).toHaveAccessibleName(/Harbour 13 comes in if he doesn't play/);
  });
});

describe('the lineups', () => {
  it('are labelled as expected before the deadline', async () => {
    await renderMatchup(buildMatchup({ state: 'upcoming', isExpectedLineup: true }));

    expect(screen.getByRole('heading', { name: 'Expected lineups' })).toBeOnTheScreen();
  });

  it('show projected points before the first kickoff', async () => {
    await renderMatchup({
      ...buildMatchupWithPlayers({ 2: { projectedPoints: 4.26 } }),
      state: 'upcoming',
    });

    expect(within(getRow('Harbour 2')).getByText('4.3')).toBeOnTheScreen();
  });

  it('use the full width for fixture scores against the league average', async () => {
    const average = buildTeam({ entryId: 0, teamName: 'League average' });
    const opponent = buildMatchupTeam(average, { isAverage: true, players: [] });

    await renderMatchup({
      ...buildMatchupWithPlayers({ 2: { fixtures: [buildPlayerFixture()] } }),
      opponent,
    });

    expect(getRow('Harbour 2')).toHaveTextContent(/FUL H 2–1 · Done/);
  });
});
