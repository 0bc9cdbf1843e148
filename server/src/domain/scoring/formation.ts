import { STARTER_COUNT } from '../league.js';
import { POSITIONS, type Position } from '../season.js';

const MINIMUM_COUNT_BY_POSITION: Record<Position, number> = { GK: 1, DEF: 3, MID: 2, FWD: 1 };

interface PositionedPick {
  player: { position: Position };
}

export interface Selection<Member> {
  eleven: readonly Member[];
  /** The substitutes who have not been used, in bench order. */
  bench: readonly Member[];
}

export interface Replacement<Member> {
  outPick: Member;
  inPick: Member;
}

export function compareByPosition(first: PositionedPick, second: PositionedPick): number {
  return POSITIONS.indexOf(first.player.position) - POSITIONS.indexOf(second.player.position);
}

/** `picks` must be in slot order. */
export function splitPicks<Member>(picks: readonly Member[]): Selection<Member> {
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
export function findSubstitute<Member extends PositionedPick>(
  { eleven, bench }: Selection<Member>,
  outPick: Member,
  isEligible: (pick: Member) => boolean,
): Member | undefined {
  return bench.find(
    pick =>
      isEligible(pick) && isLegalReplacement(eleven, outPick.player.position, pick.player.position),
  );
}

/**
 * Replaces absent starters in the game's order, goalkeeper first and forwards last. An absent
 * starter without a substitute stays in the eleven and counts towards the formation.
 */
export function replaceAbsentStarters<Member extends PositionedPick>(
  selection: Selection<Member>,
  isAbsent: (pick: Member) => boolean,
  isEligible: (pick: Member) => boolean,
): Selection<Member> & { replacements: Replacement<Member>[] } {
  let { eleven, bench } = selection;
  const replacements: Replacement<Member>[] = [];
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
