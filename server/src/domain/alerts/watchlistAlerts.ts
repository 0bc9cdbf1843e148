import { getPlayerLink } from '../deepLinks.js';
import type { OwnershipChangedEvent } from '../feedEvents.js';
import type { League } from '../league.js';
import { getTeamName } from '../matchup/teamName.js';
import type { SeasonSnapshot } from '../season.js';
import type { AlertDetector } from './detector.js';
import type { TeamAlert } from './teamAlert.js';

type OwnershipChange = OwnershipChangedEvent['changes'][number];
type LeagueNames = Pick<League, 'name' | 'entries'>;

/** Returns undefined for a trade, which leaves the player as unobtainable as before. */
function describeChange(change: OwnershipChange, playerName: string, league: LeagueNames) {
  const { previousOwnerEntryId, ownerEntryId, isLocked } = change;
  if (previousOwnerEntryId === null && ownerEntryId !== null) {
    return {
      title: `${playerName} picked up by ${getTeamName(league.entries, ownerEntryId)}`,
      body: `He's no longer available in ${league.name}.`,
    };
  }
  if (previousOwnerEntryId !== null && ownerEntryId === null) {
    return {
      title: `${playerName} dropped by ${getTeamName(league.entries, previousOwnerEntryId)}`,
      body: isLocked
        ? `He's locked until the next waivers in ${league.name}, so put in a claim.`
        : `He's a free agent in ${league.name}.`,
    };
  }
  return undefined;
}

/** Lists an alert for every change. Which followers watch the player is the caller's concern. */
export function createWatchlistDetector(
  changes: readonly OwnershipChange[],
  players: SeasonSnapshot['players'],
  eventId: number,
): AlertDetector {
  function listAlerts(league: LeagueNames, entryId: number): TeamAlert[] {
    return changes.flatMap(change => {
      const player = players.get(change.playerId);
      const wording = player && describeChange(change, player.name, league);
      if (!wording) {
        return [];
      }
      return {
        ...wording,
        kind: 'watchlist',
        eventKey: `${player.id}:${eventId}`,
        playerIds: [player.id],
        link: getPlayerLink(entryId, player.id),
      };
    });
  }

  return alertLeague => entryId => listAlerts(alertLeague.league, entryId);
}
