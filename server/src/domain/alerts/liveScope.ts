import { isAbsent } from '../scoring/autoSubs.js';
import type { LiveUpdate } from './matchupChange.js';

/** A lineup's subs change only if it has an absent starter and a bench player who has just appeared. */
export interface AutoSubCondition {
  absentPlayerIds: number[];
  appearedPlayerIds: number[];
}

/** Auto-subs depend only on who has minutes and who is done, so a goal alone cannot change one. */
export function canChangeAutoSubs({ season, previousProgress, progress }: LiveUpdate): boolean {
  return [...season.players.keys()].some(playerId => {
    const previous = previousProgress.getPlayerProgress(playerId);
    const { playStatus, minutes } = progress.getPlayerProgress(playerId);
    return playStatus !== previous.playStatus || (minutes === 0) !== (previous.minutes === 0);
  });
}

/** The leagues in which a poll can raise an alert. Most polls only move clocks and bonus points. */
export function getLiveScope(update: LiveUpdate): 'allLeagues' | 'noLeagues' | AutoSubCondition {
  const { season, event, previousProgress, progress } = update;
  const changedPlayers = event.changedPlayerIds
    .filter(playerId => season.players.has(playerId))
    .map(playerId => progress.getPlayerProgress(playerId));
  const hasPostponement = progress.fixtures.length < previousProgress.fixtures.length;
  const canChangeResult =
    hasPostponement || changedPlayers.some(({ playStatus }) => playStatus === 'done');
  const eventLists = [event.incidents, event.finishedFixtureIds, event.lineupsConfirmedFixtureIds];
  if (canChangeResult || eventLists.some(list => list.length > 0)) {
    return 'allLeagues';
  }

  const appearedPlayerIds = changedPlayers
    .map(({ player }) => player.id)
    .filter(playerId => previousProgress.getPlayerProgress(playerId).minutes === 0);
  if (appearedPlayerIds.length === 0) {
    return 'noLeagues';
  }
  const absentPlayerIds = [...season.players.keys()].filter(playerId =>
    isAbsent(progress.getPlayerProgress(playerId)),
  );
  return absentPlayerIds.length > 0 ? { absentPlayerIds, appearedPlayerIds } : 'noLeagues';
}
