import { getPlayerLink } from '../deepLinks.js';
import type { AvailabilityChangedEvent } from '../feedEvents.js';
import type { Player, SeasonSnapshot } from '../season.js';
import { describeAvailability } from '../wording.js';
import type { AlertDetector } from './detector.js';
import type { TeamAlert } from './teamAlert.js';

type AvailabilityChange = AvailabilityChangedEvent['changes'][number];

function isNewOrWorseFlag(change: AvailabilityChange): boolean {
  const hasImproved = (change.chanceOfPlaying ?? 0) > (change.previousChanceOfPlaying ?? 0);
  return change.status !== 'available' && (change.previousStatus === 'available' || !hasImproved);
}

/** The players whose flag is new or worse, with the availability that the event reports. */
export function listNewlyFlaggedPlayers(
  { changes }: AvailabilityChangedEvent,
  players: SeasonSnapshot['players'],
): Player[] {
  return changes.filter(isNewOrWorseFlag).flatMap(({ playerId, status, chanceOfPlaying, news }) => {
    const player = players.get(playerId);
    return player ? { ...player, status, chanceOfPlaying, news } : [];
  });
}

function buildInjuryAlert(player: Player, entryId: number, eventId: number): TeamAlert {
  return {
    kind: 'injury',
    eventKey: `${player.id}:${eventId}`,
    title: `${player.name} is ${player.status === 'doubtful' ? 'a doubt' : player.status}`,
    body: describeAvailability(player),
    playerIds: [player.id],
    link: getPlayerLink(entryId, player.id),
  };
}

export function createInjuryDetector(
  flaggedPlayers: readonly Player[],
  eventId: number,
): AlertDetector {
  return league => entryId =>
    flaggedPlayers
      .filter(player => league.squadByEntryId.get(entryId)?.includes(player.id))
      .map(player => buildInjuryAlert(player, entryId, eventId));
}
