import { t } from 'i18next';
import type { PlayerSummary, WaiverRound } from '@data/api/types';
import { clearFlag } from '@ui/shared/format/players';

/** Resolves the ids in a round. A team or a player can have left the game since a move. */
export interface RoundIndex {
  findPlayer: (playerId: number) => PlayerSummary | undefined;
  getPlayerName: (playerId: number) => string;
  getTeamName: (entryId: number) => string;
  isOwnTeam: (entryId: number) => boolean;
}

export function createRoundIndex(round: WaiverRound, ownEntryId: number): RoundIndex {
  const { teams, gameweek, defaultGameweek } = round;
  const players = gameweek < defaultGameweek ? round.players.map(clearFlag) : round.players;
  const playerById = new Map(players.map(player => [player.id, player]));
  const teamNameById = new Map(teams.map(team => [team.entryId, team.teamName]));
  return {
    findPlayer: playerId => playerById.get(playerId),
    getPlayerName: playerId => playerById.get(playerId)?.name ?? t('waivers:unknownPlayer'),
    getTeamName: entryId => teamNameById.get(entryId) ?? t('waivers:unknownTeam'),
    isOwnTeam: entryId => entryId === ownEntryId,
  };
}
