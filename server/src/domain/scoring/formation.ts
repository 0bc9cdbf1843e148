import { STARTER_COUNT } from '../league.js';
import { POSITIONS, type Position } from '../season.js';

const MINIMUM_COUNT_BY_POSITION: Record<Position, number> = { GK: 1, DEF: 3, MID: 2, FWD: 1 };

interface PositionedPick {
  player: { position: Position };
}

export interface Selection<Pick> {
  eleven: readonly Pick[];
  /** The substitutes who have not been used, in bench order. */
  bench: readonly Pick[];
}

export interface Replacement<Pick> {
  outPick: Pick;
  inPick: Pick;
}

export function compareByPosition(first: PositionedPick, second: PositionedPick): number {
  return POSITIONS.indexOf(first.player.position) - POSITIONS.indexOf(second.player.position);
}

/** `picks` must be in slot order. */
export function splitPicks<Pick>(picks: readonly Pick[]): Selection<Pick> {
  return { eleven: picks.slice(0, STARTER_COUNT), bench: picks.slice(STARTER_COUNT) };
}

function isLegalReplacement(
  eleven: readonly PositionedPick[],
  outPosition: Position,
  inPosition: Position,
): boolean {
  if (outPosition === inPosition) {
    return true;
  }
  if (outPosition === 'GK' || inPosition === 'GK') {
    return false;
  }
  const positionCount = eleven.filter(pick => pick.player.position === outPosition).length;
  return positionCount > MINIMUM_COUNT_BY_POSITION[outPosition];
}

/** The first bench player who satisfies `isEligible` and leaves a legal formation. */
export function findSubstitute<Pick extends PositionedPick>(
  { eleven, bench }: Selection<Pick>,
  outPick: Pick,
  isEligible: (pick: Pick) => boolean,
): Pick | undefined {
  return bench.find(
    pick =>
      isEligible(pick) && isLegalReplacement(eleven, outPick.player.position, pick.player.position),
  );
}

/**
 * Replaces absent starters in the game's order, goalkeeper first and forwards last. An absent
 * starter without a substitute stays in the eleven and counts towards the formation.
 */
export function replaceAbsentStarters<Pick extends PositionedPick>(
  selection: Selection<Pick>,
  isAbsent: (pick: Pick) => boolean,
  isEligible: (pick: Pick) => boolean,
): Selection<Pick> & { replacements: Replacement<Pick>[] } {
  let { eleven, bench } = selection;
  const replacements: Replacement<Pick>[] = [];
  for (const outPick of selection.eleven.filter(isAbsent).sort(compareByPosition)) {
    const inPick = findSubstitute({ eleven, bench }, outPick, isEligible);
    if (inPick) {
      eleven = eleven.map(pick => (pick === outPick ? inPick : pick));
      bench = bench.filter(pick => pick !== inPick);
      replacements.push({ outPick, inPick });
    }
  }
  return { eleven, bench, replacements };
}
