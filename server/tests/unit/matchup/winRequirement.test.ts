import { describe, expect, it } from 'vitest';
import { getWinRequirement } from '../../../src/domain/matchup/winRequirement.js';
import { ABSENT, buildMatchup, PLAYED, TO_PLAY } from '../../support/lineupBuilders.js';

describe('getWinRequirement', () => {
  it('needs 7 from the last player of a team that is 6 behind', () => {
    const matchup = buildMatchup(
      { slots: { 11: TO_PLAY } },
      { slots: { 1: { ...PLAYED, points: 6 } } },
    );

    expect(getWinRequirement(matchup)).toEqual({
      kind: 'chasing',
      points: 7,
      teamPlayerNames: ['Player 111'],
      opponentPlayerNames: [],
    });
  });

  it('tells the leader what the opponent needs', () => {
    const matchup = buildMatchup({}, { slots: { 11: TO_PLAY } });

    expect(getWinRequirement(matchup)).toEqual({
      kind: 'defending',
      points: 3,
      teamPlayerNames: [],
      opponentPlayerNames: ['Player 211'],
    });
  });

  it('needs 1 net point when the scores are level', () => {
    const matchup = buildMatchup({ slots: { 11: TO_PLAY } }, { slots: { 11: TO_PLAY } });

    expect(getWinRequirement(matchup)).toMatchObject({ kind: 'chasing', points: 1 });
  });

  it('names the substitute whom an absent starter waits for', () => {
    const matchup = buildMatchup({ slots: { 1: ABSENT, 12: TO_PLAY } });

    expect(getWinRequirement(matchup)?.teamPlayerNames).toEqual(['Player 112']);
  });

  it('is absent while more than four players remain', () => {
    const matchup = buildMatchup(
      { slots: { 9: TO_PLAY, 10: TO_PLAY, 11: TO_PLAY } },
      { slots: { 10: TO_PLAY, 11: TO_PLAY } },
    );

    expect(getWinRequirement(matchup)).toBeNull();
  });

  it('is absent while a counted sub can change', () => {
    const matchup = buildMatchup({ slots: { 6: ABSENT, 11: TO_PLAY, 13: TO_PLAY } });

    expect(getWinRequirement(matchup)).toBeNull();
  });

  it('is absent at full time', () => {
    expect(getWinRequirement(buildMatchup({}))).toBeNull();
  });
});
