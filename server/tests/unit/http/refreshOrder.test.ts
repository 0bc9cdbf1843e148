import { describe, expect, it } from 'vitest';
import { sortByUrgency } from '../../../src/http/socket/refreshOrder.js';
import { buildGameweekStats, buildPlayerGameweek } from '../../support/seasonBuilders.js';

const scorer = buildPlayerGameweek({ playerId: 1, points: 7 });
const stats = buildGameweekStats({ playerStats: [scorer] });
const gameweekStats = new Map([[stats.gameweek, stats]]);

function buildSentMatchup(leagueId: number, points: number) {
  return { leagueId, gameweek: stats.gameweek, players: [{ id: scorer.playerId, points }] };
}

describe('sortByUrgency', () => {
  it('puts a matchup whose points have changed first', () => {
    const unchanged = buildSentMatchup(1, scorer.points);
    const changed = buildSentMatchup(2, scorer.points - 5);

    expect(sortByUrgency([unchanged, changed], gameweekStats)).toEqual([changed, unchanged]);
  });

  it('keeps the matchups of one league together', () => {
    const matchups = [2, 1, 2].map(leagueId => buildSentMatchup(leagueId, scorer.points));

    expect(sortByUrgency(matchups, gameweekStats).map(item => item.leagueId)).toEqual([1, 2, 2]);
  });
});
