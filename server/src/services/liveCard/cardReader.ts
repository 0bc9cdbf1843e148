import { memoize } from 'es-toolkit';
import type { Logger } from 'pino';
import type { Clock } from '../../domain/clock.js';
import type { TeamLink } from '../../domain/devices/profile.js';
import type { LeagueGameweek } from '../../domain/league.js';
import { listFixtureWindows } from '../../domain/liveCard/fixtureWindows.js';
import {
  getLiveCardStatus,
  type CardGameweek,
  type LiveCardStatus,
} from '../../domain/liveCard/liveCard.js';
import { createMatchupLookup } from '../../domain/matchup/matchupLookup.js';
import type { GameweekProgress } from '../../domain/scoring/gameweekProgress.js';
import { getLiveForecast } from '../forecast/forecastCache.js';
import type { FanOutReader, SeasonReader } from '../game/gameReader.js';
import { getSharedProgress } from '../matchup/progressCache.js';

interface Dependencies {
  clock: Clock;
  logger: Logger;
  seasonReader: SeasonReader;
  fanOutReader: FanOutReader;
}

export type CardReader = ReturnType<typeof createCardReader>;

/** Computes the current gameweek's cards from stored data. */
export function createCardReader({ clock, logger, seasonReader, fanOutReader }: Dependencies) {
  async function readCurrentGameweek() {
    const { snapshot, updatedAt } = await seasonReader.getSeason();
    const progress = getSharedProgress(snapshot, snapshot.status.currentGameweek ?? 1);
    const observations = await seasonReader.listObservations(progress.gameweek);
    const windows = listFixtureWindows(progress.fixtures, observations);
    return { snapshot, updatedAt, progress, windows };
  }

  function createLeagueLookup(
    stored: LeagueGameweek,
    progress: GameweekProgress,
    gameweek: CardGameweek,
  ) {
    const findMatchup = createMatchupLookup(stored, progress);
    return memoize((entryId: number) => {
      try {
        const matchup = findMatchup(entryId);
        return matchup && getLiveCardStatus(matchup, stored.league.entries, gameweek);
      } catch (error) {
        logger.error({ err: error, entryId }, 'A live card could not be computed');
        return undefined;
      }
    });
  }

  return {
    readCurrentGameweek,

    /** Resolves to a function that returns a team's status, or undefined if it cannot be scored. */
    async createStatusLookup(leagueIds: readonly number[]) {
      const { snapshot, updatedAt, progress, windows } = await readCurrentGameweek();
      const leagues = await fanOutReader.listLeagueGameweeks(leagueIds, progress.gameweek);
      const liveForecast = getLiveForecast(snapshot, progress);
      const gameweek = {
        season: snapshot.season,
        windows,
        liveForecast,
        updatedAt,
        now: clock.now(),
      };
      const lookupByLeagueId = new Map(
        leagues.map(stored => [stored.league.id, createLeagueLookup(stored, progress, gameweek)]),
      );
      return (team: Pick<TeamLink, 'leagueId' | 'entryId'>): LiveCardStatus | undefined =>
        lookupByLeagueId.get(team.leagueId)?.(team.entryId);
    },
  };
}
