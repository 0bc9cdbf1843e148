import {
  findSubstitute,
  replaceAbsentStarters,
  splitPicks,
  type Replacement,
  type Selection,
} from './formation.js';
import type { AutoSub, PlayerProgress } from './scoredLineup.js';

export function isAbsent(pick: PlayerProgress): boolean {
  return pick.minutes === 0 && pick.playStatus === 'done';
}

function isYetToPlay(pick: PlayerProgress): boolean {
  return pick.minutes === 0 && pick.playStatus !== 'done';
}

function hasPlayed(pick: PlayerProgress): boolean {
  return pick.minutes > 0;
}

function hasPlayedOrCanPlay(pick: PlayerProgress): boolean {
  return !isAbsent(pick);
}

function toProvisionalSub({ outPick, inPick }: Replacement<PlayerProgress>): AutoSub {
  return {
    outPlayerId: outPick.player.id,
    inPlayerId: inPick.player.id,
    provisional: true,
    canChange: false,
  };
}

/**
 * An absent starter reserves his substitute. A starter who can still play reserves nobody,
 * so several of them can name the same bench player.
 */
function listProvisionalSubs(
  starters: readonly PlayerProgress[],
  counted: Selection<PlayerProgress>,
): AutoSub[] {
  const reserved = replaceAbsentStarters(counted, isAbsent, hasPlayedOrCanPlay);
  const provisionalSubs = reserved.replacements.map(toProvisionalSub);
  for (const outPick of starters.filter(isYetToPlay)) {
    const inPick = findSubstitute(reserved, outPick, hasPlayedOrCanPlay);
    if (inPick) {
      provisionalSubs.push(toProvisionalSub({ outPick, inPick }));
    }
  }
  return provisionalSubs;
}

/** The counted subs, then the provisional ones. `picks` must be in slot order. */
export function resolveAutoSubs(picks: readonly PlayerProgress[]): AutoSub[] {
  const picked = splitPicks(picks);
  const counted = replaceAbsentStarters(picked, isAbsent, hasPlayed);
  const ifBenchPlays = replaceAbsentStarters(picked, isAbsent, hasPlayedOrCanPlay);
  const countedSubs = counted.replacements.map(({ outPick, inPick }) => ({
    outPlayerId: outPick.player.id,
    inPlayerId: inPick.player.id,
    provisional: false,
    canChange: !ifBenchPlays.replacements.some(
      replacement => replacement.outPick === outPick && replacement.inPick === inPick,
    ),
  }));
  return countedSubs.concat(listProvisionalSubs(picked.eleven, counted));
}
