import { getPlayerLink } from '../deepLinks.js';
import type { AvailabilityChangedEvent } from '../feedEvents.js';
import type { Player, PlayerStatus, SeasonSnapshot } from '../season.js';
import { describeAvailability } from '../wording.js';
import type { AlertDetector } from './detector.js';
import type { TeamAlert } from './teamAlert.js';

type AvailabilityChange = AvailabilityChangedEvent['changes'][number];

const LABEL_BY_STATUS: Record<PlayerStatus, string> = {
  available: 'available again',
  doubtful: 'a doubt',
  injured: 'injured',
  suspended: 'suspended',
  unavailable: 'unavailable',
};

/** A chance that rises in steps would otherwise alert several times in one week. */
function isPartialRecovery(change: AvailabilityChange): boolean {
  const isStillFlagged = change.previousStatus !== 'available' && change.status !== 'available';
  return isStillFlagged && (change.chanceOfPlaying ?? 0) > (change.previousChanceOfPlaying ?? 0);
}

/** The players whose flag is new, worse or cleared, with the availability that the event reports. */
export function listReportedPlayers(
  { changes }: AvailabilityChangedEvent,
  players: SeasonSnapshot['players'],
): Player[] {
  const reportedChanges = changes.filter(change => !isPartialRecovery(change));
  return reportedChanges.flatMap(({ playerId, status, chanceOfPlaying, news }) => {
    const player = players.get(playerId);
    return player ? { ...player, status, chanceOfPlaying, news } : [];
  });
}

function buildInjuryAlert(player: Player, entryId: number, eventId: number): TeamAlert {
  return {
    kind: 'injury',
    eventKey: `${player.id}:${eventId}`,
    title: `${player.name} is ${LABEL_BY_STATUS[player.status]}`,
    body:
      player.status === 'available' ? 'His flag has been cleared.' : describeAvailability(player),
    playerIds: [player.id],
    link: getPlayerLink(entryId, player.id),
  };
}

export function createInjuryDetector(
  reportedPlayers: readonly Player[],
  eventId: number,
): AlertDetector {
  return league => entryId =>
    reportedPlayers
      .filter(player => league.squadByEntryId.get(entryId)?.includes(player.id))
      .map(player => buildInjuryAlert(player, entryId, eventId));
}
