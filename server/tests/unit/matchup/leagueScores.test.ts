import { describe, expect, it } from 'vitest';
import { AVERAGE_ENTRY_ID } from '../../../src/domain/league.js';
import { getTeamMatchup } from '../../../src/domain/matchup/leagueScores.js';
import { buildMatch } from '../../support/leagueBuilders.js';
import {
  ABSENT,
  buildFinishedTeam,
  buildLeagueScores,
  buildMatchup,
  PLAYING,
  TO_PLAY,
} from '../../support/lineupBuilders.js';

describe('result', () => {
  it.each([
    ['W', 41, 40],
    ['D', 40, 40],
    ['L', 39, 40],
  ])('is %s for %i against %i', (expectedResult, score, opponentScore) => {
    const { result } = buildMatchup(buildFinishedTeam(score), buildFinishedTeam(opponentScore));

    expect(result).toBe(expectedResult);
  });

  it("is absent when the opponent's lineup is missing", () => {
    const scores = buildLeagueScores([buildFinishedTeam(40)]);

    expect(getTeamMatchup(scores, 1).result).toBeNull();
  });
});

describe('state', () => {
  it('is upcoming, without a result, before the first kickoff', () => {
    const matchup = buildMatchup({ otherSlots: TO_PLAY }, { otherSlots: TO_PLAY });

    expect(matchup).toMatchObject({ state: 'upcoming', result: null });
  });

  it('is live while the opponent has a starter playing', () => {
    expect(buildMatchup({}, { slots: { 11: PLAYING } }).state).toBe('live');
  });

  it('is live while an absent starter waits for his substitute', () => {
    expect(buildMatchup({ slots: { 1: ABSENT, 12: TO_PLAY } }).state).toBe('live');
  });

  it('is live while a counted sub can change', () => {
    expect(buildMatchup({ slots: { 6: ABSENT, 13: TO_PLAY } }).state).toBe('live');
  });

  it('is final when only unneeded substitutes are still to play', () => {
    expect(buildMatchup({ slots: { 6: ABSENT, 12: TO_PLAY, 14: TO_PLAY } }).state).toBe('final');
  });
});

describe('settlement', () => {
  const officialMatch = buildMatch({ isFinished: true, scoreA: 20, scoreB: 23 });

  it('replaces the computed scores with the official ones', () => {
    const scores = buildLeagueScores([{ officialSubs: [] }, { officialSubs: [] }], {
      matches: [officialMatch],
      isSettled: true,
    });

    expect(getTeamMatchup(scores, 1)).toMatchObject({
      team: { score: 20 },
      opponent: { score: 23 },
      result: 'L',
    });
  });

  it('waits for the official subs of every team', () => {
    const scores = buildLeagueScores([{ officialSubs: [] }, { officialSubs: null }], {
      matches: [officialMatch],
      isSettled: true,
    });

    expect(scores.isSettled).toBe(false);
  });

  it('waits for the official match results', () => {
    const scores = buildLeagueScores([{ officialSubs: [] }, { officialSubs: [] }], {
      matches: [buildMatch({ isFinished: false })],
      isSettled: true,
    });

    expect(scores.isSettled).toBe(false);
  });
});

describe('league average', () => {
  const matches = [
    buildMatch({ entryA: 1, entryB: AVERAGE_ENTRY_ID }),
    buildMatch({ entryA: 2, entryB: 3 }),
  ];

  it('scores the mean of all real teams, rounded down', () => {
    const scores = buildLeagueScores([50, 41, 40].map(buildFinishedTeam), { matches });

    expect(getTeamMatchup(scores, 1).opponent?.score).toBe(43);
  });

  it('keeps its matchup live while any team has a starter to play', () => {
    const scores = buildLeagueScores([{}, {}, { slots: { 11: TO_PLAY } }], { matches });

    expect(getTeamMatchup(scores, 1).state).toBe('live');
  });
});

describe('classic league', () => {
  it('has no opponent and no result', () => {
    const scores = buildLeagueScores([{}, {}], { matches: [] });

    expect(getTeamMatchup(scores, 1)).toMatchObject({ opponent: null, result: null });
  });

  it('ranks by gameweek points, with ties sharing a rank', () => {
    const scores = buildLeagueScores([40, 55, 55, 30].map(buildFinishedTeam), { matches: [] });

    const ranks = [1, 2, 3, 4].map(entryId => getTeamMatchup(scores, entryId).gameweekRank);

    expect(ranks).toEqual([3, 1, 1, 4]);
  });

  it('stays live while another team can change the rank', () => {
    const scores = buildLeagueScores([{}, { slots: { 11: TO_PLAY } }], { matches: [] });

    expect(getTeamMatchup(scores, 1).state).toBe('live');
  });
});
