import { listLeagueGameweeks } from '../../db/leagueRepository.js';
import type { FanOutReader, SeasonReader } from './gameReader.js';
import type { IngestionContext } from './ingestionContext.js';
import { requireSeason } from './seasonStore.js';

export function createFanOutReader(
  { database, seasonStore }: IngestionContext,
  seasonReader: SeasonReader,
): FanOutReader {
  return {
    async getLatestSeason() {
      return requireSeason(await seasonStore.reloadSeason());
    },

    async listLeagueGameweeks(leagueIds, gameweek) {
      const { snapshot } = await seasonReader.getSeason();
      return listLeagueGameweeks(database, snapshot.season, leagueIds, gameweek);
    },
  };
}
