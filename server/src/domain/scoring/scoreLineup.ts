import { sumBy } from 'es-toolkit';
import { STARTER_COUNT, type Lineup, type Substitution } from '../league.js';
import { isAbsent, resolveAutoSubs } from './autoSubs.js';
import type { Replacement } from './formation.js';
import type { GameweekProgress } from './gameweekProgress.js';
import type { AutoSub, PlayerProgress, ScoredLineup, ScoredPick } from './scoredLineup.js';

function toOfficialSub({ outPlayerId, inPlayerId }: Substitution): AutoSub {
  return { outPlayerId, inPlayerId, provisional: false, canChange: false };
}

function toScoredPick(
  { player, stats, playStatus, minutes, points, fixtures }: PlayerProgress,
  slot: number,
  countedSubs: readonly Substitution[],
): ScoredPick {
  const isCounted =
    slot <= STARTER_COUNT
      ? countedSubs.every(sub => sub.outPlayerId !== player.id)
      : countedSubs.some(sub => sub.inPlayerId === player.id);
  return { player, stats, playStatus, minutes, points, fixtures, slot, isCounted };
}

export function scoreLineup(lineup: Lineup, progress: GameweekProgress): ScoredLineup {
  const squad = lineup.playerIds.map(playerId => progress.getPlayerProgress(playerId));
  const autoSubs = lineup.officialSubs?.map(toOfficialSub) ?? resolveAutoSubs(squad);
  const countedSubs = autoSubs.filter(sub => !sub.provisional);
  const picks = squad.map((member, index) => toScoredPick(member, index + 1, countedSubs));
  const eleven = picks.filter(pick => pick.isCounted);
  return {
    entryId: lineup.entryId,
    score: sumBy(eleven, pick => pick.points),
    playersLeft: eleven.filter(pick => pick.playStatus !== 'done').length,
    picks,
    autoSubs,
  };
}

export function listCountedSubs({ picks, autoSubs }: ScoredLineup): Replacement<ScoredPick>[] {
  const findPick = (playerId: number) => picks.find(pick => pick.player.id === playerId);
  return autoSubs
    .filter(sub => !sub.provisional)
    .flatMap(sub => {
      const outPick = findPick(sub.outPlayerId);
      const inPick = findPick(sub.inPlayerId);
      return outPick && inPick ? { outPick, inPick } : [];
    });
}

/** True when no unfinished fixture can change the lineup's score. */
export function isLineupComplete({ playersLeft, autoSubs }: ScoredLineup): boolean {
  return playersLeft === 0 && autoSubs.every(sub => !sub.provisional && !sub.canChange);
}

/** The counted players who are not done, and the substitutes whom absent starters wait for. */
export function listRemainingPicks({ picks, autoSubs }: ScoredLineup): ScoredPick[] {
  const absentPlayerIds = picks.filter(isAbsent).map(pick => pick.player.id);
  const substituteIds = autoSubs
    .filter(sub => absentPlayerIds.includes(sub.outPlayerId))
    .map(sub => sub.inPlayerId);
  return picks.filter(
    pick =>
      pick.playStatus !== 'done' && (pick.isCounted || substituteIds.includes(pick.player.id)),
  );
}
