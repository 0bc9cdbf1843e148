import { describe, expect, it } from 'vitest';
import { getTeamMatchup } from '../../../src/domain/matchup/leagueScores.js';
import { reviewMatchup } from '../../../src/domain/matchup/review.js';
import { projectStandings } from '../../../src/domain/standings/standing.js';
import {
  ABSENT,
  buildFinishedTeam,
  buildLeagueScores,
  PLAYED,
  PLAYING,
  type SquadOptions,
} from '../../support/lineupBuilders.js';

const TABLE_BEFORE = [
  { entryId: 1, leaguePoints: 3, totalPoints: 150, played: 4 },
  { entryId: 2, leaguePoints: 10, totalPoints: 190, played: 4 },
];

function buildReview(team: SquadOptions) {
  const scores = buildLeagueScores([team, {}]);
  return reviewMatchup(getTeamMatchup(scores, 1), projectStandings(TABLE_BEFORE, scores));
}

describe('reviewMatchup', () => {
  it('is unavailable before full time', () => {
    expect(buildReview({ slots: { 11: PLAYING } })).toBeNull();
  });

  it('takes the top scorer from the counted eleven', () => {
    const review = buildReview({
      slots: { 7: { ...PLAYED, points: 9 }, 13: { ...PLAYED, points: 15 } },
    });

    expect(review?.topScorer).toMatchObject({ slot: 7, points: 9 });
  });

  it('excludes a substitute who came in from the bench points', () => {
    const review = buildReview({
      slots: { 6: ABSENT, 12: ABSENT, 13: { ...PLAYED, points: 6 }, 15: { ...PLAYED, points: 5 } },
    });

    expect(review).toMatchObject({ benchPoints: 7, benchPicks: [{ slot: 15 }, { slot: 14 }] });
  });

  it('lists the auto-subs that were made', () => {
    const review = buildReview({ slots: { 6: ABSENT } });

    expect(review?.autoSubs).toMatchObject([{ outPick: { slot: 6 }, inPick: { slot: 13 } }]);
  });

  it('measures the gap to the leader after the result', () => {
    expect(buildReview(buildFinishedTeam(60))?.pointsBehindLeader).toBe(4);
  });
});
