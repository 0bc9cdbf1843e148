import { describe, expect, it } from 'vitest';
import {
  ABSENT,
  buildScoredLineup,
  buildSubstitution,
  PLAYED,
  PLAYING,
  TO_PLAY,
} from '../../support/lineupBuilders.js';

const FOUR_POINTS = { ...PLAYED, points: 4 };
const SIX_POINTS = { ...PLAYED, points: 6 };

describe('scoreLineup', () => {
  it('adds the substitute for an absent starter before the official subs exist', () => {
    const { score } = buildScoredLineup({
      slots: { 6: ABSENT, 13: SIX_POINTS },
      otherSlots: FOUR_POINTS,
    });

    expect(score).toBe(46);
  });

  it('excludes a provisional substitute', () => {
    const { score } = buildScoredLineup({
      slots: { 6: TO_PLAY, 13: SIX_POINTS },
      otherSlots: FOUR_POINTS,
    });

    expect(score).toBe(40);
  });

  it('applies an official sub once', () => {
    const { score } = buildScoredLineup({
      slots: { 6: ABSENT, 13: SIX_POINTS },
      otherSlots: FOUR_POINTS,
      officialSubs: [buildSubstitution(6, 13)],
    });

    expect(score).toBe(46);
  });

  it('prefers the official subs to the computed ones', () => {
    const officialSubs = [buildSubstitution(7, 13), buildSubstitution(6, 14)];

    const { autoSubs } = buildScoredLineup({ slots: { 6: ABSENT, 7: ABSENT }, officialSubs });

    expect(autoSubs).toMatchObject(officialSubs);
  });

  it('does not add bonus to points that already include it', () => {
    const { score } = buildScoredLineup({
      slots: { 6: { ...PLAYED, points: 11, statLines: [{ stat: 'bonus', value: 2, points: 2 }] } },
      otherSlots: TO_PLAY,
    });

    expect(score).toBe(11);
  });

  it('counts starters with an unfinished fixture as left to play', () => {
    const { playersLeft } = buildScoredLineup({
      slots: { 2: PLAYING, 3: TO_PLAY, 4: [PLAYED, TO_PLAY], 15: TO_PLAY },
    });

    expect(playersLeft).toBe(3);
  });

  it('counts a substitute who came in and is playing as left to play', () => {
    const { playersLeft } = buildScoredLineup({ slots: { 6: ABSENT, 13: PLAYING } });

    expect(playersLeft).toBe(1);
  });
});
