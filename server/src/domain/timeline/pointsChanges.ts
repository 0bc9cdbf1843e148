import { uniqBy } from 'es-toolkit';
import { STARTER_COUNT } from '../league.js';
import type { ScoredLineup, ScoredPick } from '../scoring/scoredLineup.js';
import { sumStatLines } from '../scoring/statLines.js';
import { STAT_NAMES, type Fixture, type Player, type StatName } from '../season.js';

const EMPTY_LINE = { value: 0, points: 0 };

interface PickChange {
  kind: StatName | 'autoSub';
  player: Player;
  /** The outgoing starter of an auto-sub. */
  replacedPlayer: Player | null;
  /** Value of the stat after the change. For an auto-sub, 1 when it counts and 0 when it is undone. */
  value: number;
  isReversal: boolean;
  points: number;
  /** Null for an auto-sub. */
  fixture: Fixture | null;
}

export interface PointsChange extends PickChange {
  entryId: number;
}

function getCountedLines(pick: ScoredPick | undefined, fixture: Fixture) {
  const performances = pick?.isCounted ? pick.stats.fixtures : [];
  return sumStatLines(performances.filter(({ fixtureId }) => fixtureId === fixture.id));
}

function listStatChanges(before: ScoredPick | undefined, after: ScoredPick): PickChange[] {
  if (before?.stats === after.stats && before.isCounted === after.isCounted) {
    return [];
  }
  // An abandoned fixture leaves the gameweek, and takes its points with it.
  const fixtures = uniqBy([...after.fixtures, ...(before?.fixtures ?? [])], ({ id }) => id);
  return fixtures.flatMap(fixture => {
    const linesBefore = getCountedLines(before, fixture);
    const linesAfter = getCountedLines(after, fixture);
    const changes = STAT_NAMES.map(stat => {
      const lineBefore = linesBefore.get(stat) ?? EMPTY_LINE;
      const lineAfter = linesAfter.get(stat) ?? EMPTY_LINE;
      return {
        kind: stat,
        player: after.player,
        replacedPlayer: null,
        value: lineAfter.value,
        isReversal: lineAfter.value < lineBefore.value,
        points: lineAfter.points - lineBefore.points,
        fixture,
      };
    });
    return changes.filter(change => change.points !== 0);
  });
}

export function findReplacedPlayer(lineup: ScoredLineup, substitute: Player): Player | null {
  const autoSub = lineup.autoSubs.find(sub => sub.inPlayerId === substitute.id);
  return lineup.picks.find(pick => pick.player.id === autoSub?.outPlayerId)?.player ?? null;
}

function createAutoSubChange(lineup: ScoredLineup, { player, points }: ScoredPick): PickChange {
  return {
    kind: 'autoSub',
    player,
    replacedPlayer: findReplacedPlayer(lineup, player),
    value: 1,
    isReversal: false,
    points,
    fixture: null,
  };
}

function listPickChanges(before: ScoredLineup | null, after: ScoredLineup, pick: ScoredPick) {
  const pickBefore = before?.picks.find(({ slot }) => slot === pick.slot);
  const isSubstitute = pick.slot > STARTER_COUNT;
  if (isSubstitute && pick.isCounted && !pickBefore?.isCounted) {
    return [createAutoSubChange(after, pick)];
  }
  if (isSubstitute && !pick.isCounted && before && pickBefore?.isCounted) {
    const undone = createAutoSubChange(before, pickBefore);
    return [{ ...undone, value: 0, isReversal: true, points: -undone.points }];
  }
  return listStatChanges(pickBefore, pick);
}

/** The changes that sum to the difference between two states of a lineup. A null `before` has no points. */
export function listPointsChanges(
  before: ScoredLineup | null,
  after: ScoredLineup,
): PointsChange[] {
  return after.picks
    .flatMap(pick => listPickChanges(before, after, pick))
    .map(change => ({ entryId: after.entryId, ...change }));
}
