import { countBy, mapValues, range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { ScoredPick } from '../../../src/domain/scoring/scoredLineup.js';
import { isLineupComplete } from '../../../src/domain/scoring/scoreLineup.js';
import {
  ABSENT,
  buildScoredLineup,
  buildSquad,
  LEFT_OUT,
  PLAYED,
  PLAYING,
  TO_PLAY,
  type Appearance,
} from '../../support/lineupBuilders.js';

const RUN_PARAMETERS = { seed: 20260822, numRuns: 1000 };
const FORMATIONS = [
  '3-4-3',
  '3-5-2',
  '4-3-3',
  '4-4-2',
  '4-5-1',
  '5-2-3',
  '5-3-2',
  '5-4-1',
] as const;

const finishedArbitrary = fc.oneof(
  fc.constant(ABSENT),
  fc.integer({ min: -3, max: 20 }).map(points => ({ ...PLAYED, points })),
);
const appearanceArbitrary = fc.oneof(
  finishedArbitrary,
  fc.constantFrom(TO_PLAY, LEFT_OUT, PLAYING),
);

const shapeArbitrary = fc.constantFrom(...FORMATIONS).chain(formation => {
  const substitutes = buildSquad({ formation }).members.slice(-3);
  const positions = substitutes.map(member => member.player.position);
  return fc
    .shuffledSubarray(positions, { minLength: 3 })
    .map(outfieldBench => ({ formation, outfieldBench }));
});

function createSquadArbitrary(starterArbitrary: fc.Arbitrary<Appearance>) {
  const slotArbitraries = range(1, 16).map(slot => {
    const arbitrary = slot <= 11 ? starterArbitrary : appearanceArbitrary;
    return [slot, fc.array(arbitrary, { maxLength: 2 })] as const;
  });
  return fc
    .tuple(shapeArbitrary, fc.record(Object.fromEntries(slotArbitraries)))
    .map(([shape, slots]) => ({ ...shape, slots }));
}

const lineupArbitrary = createSquadArbitrary(appearanceArbitrary).map(buildScoredLineup);

function isLegalEleven(eleven: ScoredPick[]): boolean {
  const counts = countBy(eleven, pick => pick.player.position);
  const formation = `${counts.DEF}-${counts.MID}-${counts.FWD}`;
  return counts.GK === 1 && FORMATIONS.some(legalFormation => legalFormation === formation);
}

function swapPlayer(picks: ScoredPick[], outPlayerId: number, inPlayerId: number): ScoredPick[] {
  return picks.filter(({ isCounted, player }) =>
    isCounted ? player.id !== outPlayerId : player.id === inPlayerId,
  );
}

describe('auto-subs of any lineup', () => {
  it('leave a legal eleven', () => {
    const property = fc.property(lineupArbitrary, ({ picks }) => {
      expect(picks.filter(pick => pick.isCounted)).toSatisfy(isLegalEleven);
    });

    fc.assert(property, RUN_PARAMETERS);
  });

  it('take out only starters who are done without minutes', () => {
    const property = fc.property(lineupArbitrary, ({ picks }) => {
      const outgoing = picks.slice(0, 11).filter(pick => !pick.isCounted);

      expect(outgoing.filter(pick => pick.minutes > 0 || pick.playStatus !== 'done')).toEqual([]);
    });

    fc.assert(property, RUN_PARAMETERS);
  });

  it('bring in only substitutes with minutes', () => {
    const property = fc.property(lineupArbitrary, ({ picks }) => {
      expect(picks.slice(11).filter(pick => pick.isCounted && pick.minutes === 0)).toEqual([]);
    });

    fc.assert(property, RUN_PARAMETERS);
  });

  it('leave no legal substitution unmade', () => {
    const property = fc.property(lineupArbitrary, ({ picks }) => {
      const absent = picks.filter(
        pick => pick.isCounted && pick.minutes === 0 && pick.playStatus === 'done',
      );
      const unused = picks.filter(pick => !pick.isCounted && pick.minutes > 0);
      const alternatives = absent.flatMap(outPick =>
        unused.map(inPick => swapPlayer(picks, outPick.player.id, inPick.player.id)),
      );

      expect(alternatives.filter(isLegalEleven)).toEqual([]);
    });

    fc.assert(property, RUN_PARAMETERS);
  });

  it('never offer a counted or absent player as a provisional substitute', () => {
    const property = fc.property(lineupArbitrary, ({ picks, autoSubs }) => {
      const availableIds = picks
        .filter(pick => !pick.isCounted && (pick.minutes > 0 || pick.playStatus !== 'done'))
        .map(pick => pick.player.id);
      const offeredIds = autoSubs.filter(sub => sub.provisional).map(sub => sub.inPlayerId);

      expect(availableIds).toEqual(expect.arrayContaining(offeredIds));
    });

    fc.assert(property, RUN_PARAMETERS);
  });

  it('keep the score of a complete lineup whatever the bench does next', () => {
    const outcomesArbitrary = fc.func(finishedArbitrary);
    const squadArbitrary = createSquadArbitrary(finishedArbitrary);
    const property = fc.property(squadArbitrary, outcomesArbitrary, (squad, getOutcome) => {
      const lineup = buildScoredLineup(squad);
      fc.pre(isLineupComplete(lineup));

      const slots = mapValues(squad.slots, (appearances, slot) =>
        appearances.map(item => (item.state === 'finished' ? item : getOutcome(slot))),
      );

      expect(buildScoredLineup({ ...squad, slots }).score).toBe(lineup.score);
    });

    fc.assert(property, RUN_PARAMETERS);
  });
});
