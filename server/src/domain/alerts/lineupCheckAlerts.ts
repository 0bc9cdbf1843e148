import { getMatchupLink } from '../deepLinks.js';
import { STARTER_COUNT, type Lineup } from '../league.js';
import { getExpectedLineup } from '../matchup/expectedLineup.js';
import type { Player, SeasonSnapshot } from '../season.js';
import { formatCount, formatList } from '../wording.js';
import { restrictToGameweek, type AlertDetector } from './detector.js';
import type { TeamAlert } from './teamAlert.js';

function describeFlag({ name, status, chanceOfPlaying }: Player): string {
  return `${name} (${chanceOfPlaying ? `${chanceOfPlaying}% to play` : status})`;
}

function listLineupCheckAlerts(
  expectedLineup: Lineup,
  players: SeasonSnapshot['players'],
  timeLeft: string,
): TeamAlert[] {
  const { entryId, gameweek, playerIds } = expectedLineup;
  const flaggedStarters = playerIds
    .slice(0, STARTER_COUNT)
    .flatMap(playerId => players.get(playerId) ?? [])
    .filter(player => player.status !== 'available');
  if (flaggedStarters.length === 0) {
    return [];
  }
  return [
    {
      kind: 'lineupCheck',
      eventKey: `${gameweek}:${entryId}`,
      title: `Lineup check: ${formatCount(flaggedStarters.length, 'flagged starter')}`,
      body: `Your expected lineup has ${formatList(flaggedStarters.map(describeFlag))}. Deadline in ${timeLeft}.`,
      playerIds: flaggedStarters.map(player => player.id),
      link: getMatchupLink(entryId),
    },
  ];
}

/** Reads the lineups of the gameweek before `gameweek`, and the moves of `gameweek`. */
export function createLineupCheckDetector(
  gameweek: number,
  players: SeasonSnapshot['players'],
  timeLeft: string,
): AlertDetector {
  return restrictToGameweek(gameweek, ({ lineups, squadByEntryId, moves }) => entryId => {
    const ownership = {
      ownerByPlayerId: new Map(squadByEntryId.get(entryId)?.map(playerId => [playerId, entryId])),
      lockedPlayerIds: new Set<number>(),
    };
    const expectedLineup = getExpectedLineup({
      entryId,
      gameweek,
      lastLineup: lineups.get(entryId),
      league: { ...moves, ownership },
      players,
    });
    return listLineupCheckAlerts(expectedLineup, players, timeLeft);
  });
}
