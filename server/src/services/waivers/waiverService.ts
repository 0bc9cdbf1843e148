import { ApplicationError } from '../../domain/errors.js';
import type { LeagueWithGameweeks } from '../../domain/league.js';
import { getLeagueCalendar } from '../../domain/matchup/leagueCalendar.js';
import { buildWaiverRound, type WaiverRound } from '../../domain/waivers/waiverRound.js';
import type { LeagueReader, SeasonReader, SeasonState } from '../game/gameReader.js';
import { getSharedProgress } from '../matchup/progressCache.js';
import { formatDataVersion, type VersionedQuery } from '../versionedQuery.js';

export interface WaiverRoundQuery {
  leagueId: number;
  /** The latest round by default. */
  gameweek?: number;
  season?: number;
}

export interface WaiverRoundResult extends SeasonState {
  leagueSnapshot: LeagueWithGameweeks;
  defaultGameweek: number;
  round: WaiverRound;
}

export type WaiverService = ReturnType<typeof createWaiverService>;

export function createWaiverService(seasonReader: SeasonReader, leagueReader: LeagueReader) {
  return {
    async prepareRound(query: WaiverRoundQuery): Promise<VersionedQuery<WaiverRoundResult>> {
      const { snapshot, updatedAt } = await seasonReader.getSeason(query.season);
      const leagueSnapshot = await leagueReader.getLeague(query.leagueId);
      const defaultGameweek = getLeagueCalendar(leagueSnapshot.league, snapshot).latestGameweek;
      const gameweekId = query.gameweek ?? defaultGameweek;
      const gameweek = snapshot.gameweeks.get(gameweekId);
      if (!gameweek) {
        throw new ApplicationError('gameweekNotFound', `Gameweek ${gameweekId} does not exist`);
      }
      return {
        updatedAt,
        seasonVersion: snapshot.version,
        key: `waivers:${formatDataVersion(snapshot, leagueSnapshot)}:${gameweekId}`,
        async loadResult() {
          const gameweekIds = [gameweekId - 1, gameweekId];
          const league = await leagueReader.attachGameweeks(leagueSnapshot, gameweekIds);
          const previousProgress = getSharedProgress(snapshot, gameweekId - 1);
          const round = buildWaiverRound(snapshot.status, league, gameweek, previousProgress);
          return { snapshot, updatedAt, leagueSnapshot: league, defaultGameweek, round };
        },
      };
    },
  };
}
