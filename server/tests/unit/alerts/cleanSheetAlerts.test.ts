import { expect, it } from 'vitest';
import { listCleanSheetAlerts } from '../../../src/domain/alerts/cleanSheetAlerts.js';
import { detectLiveAlerts, getFixtureId } from '../../support/alertScenarios.js';
import { buildMatchup, PLAYED, PLAYING, type Appearance } from '../../support/lineupBuilders.js';

function addCleanSheet(appearance: Appearance, points: number): Appearance {
  return { ...appearance, statLines: [{ stat: 'cleanSheets', value: 1, points }] };
}

function listClubAlerts(playerIds: number[]) {
  const matchup = buildMatchup({});
  const change = {
    gameweek: 1,
    matchup,
    getPreviousMatchup: () => matchup,
    opponentName: 'Team 2',
    teamCount: 2,
    isSettled: false,
    isPartial: false,
  };
  const pointsByPlayerId = new Map(playerIds.map(playerId => [playerId, 4]));
  return listCleanSheetAlerts(change, [{ fixtureId: 1, clubId: 1, pointsByPlayerId }]);
}

it('alerts at the final whistle', () => {
  const alerts = detectLiveAlerts({
    team: { slots: { 2: addCleanSheet(PLAYED, 4) } },
    event: { finishedFixtureIds: [getFixtureId(102)] },
  });

  expect(alerts).toMatchObject([{ kind: 'cleanSheet', title: 'Clean sheet! Player 102 +4' }]);
});

it('does not alert while the clean sheet can still be lost', () => {
  expect(detectLiveAlerts({ team: { slots: { 2: addCleanSheet(PLAYING, 4) } } })).toEqual([]);
});

it('does not alert a clean sheet that earns no points', () => {
  const alerts = detectLiveAlerts({
    team: { slots: { 10: addCleanSheet(PLAYED, 0) } },
    event: { finishedFixtureIds: [getFixtureId(110)] },
  });

  expect(alerts).toEqual([]);
});

it("merges a club's counted players from both lineups into one alert", () => {
  expect(listClubAlerts([101, 102, 113, 203])).toMatchObject([
    {
      title: 'Clean sheet! Player 101 and Player 102 +8',
      body: "Team 2 share it through Player 203. It's 22–22.",
      playerIds: [101, 102, 203],
    },
  ]);
});

it("marks a clean sheet of only the opponent's players as the opponent's", () => {
  expect(listClubAlerts([203])).toMatchObject([
    { title: 'Clean sheet for Team 2: Player 203 +4', isAboutOpponent: true },
  ]);
});
