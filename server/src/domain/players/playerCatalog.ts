import { memoize, orderBy } from 'es-toolkit';
import { getCleanSheetProbability, type Forecast } from '../forecast/forecast.js';
import { getOutlookPoints } from '../forecast/outlook.js';
import type { Player, SeasonSnapshot } from '../season.js';
import { listUpcomingGameweeks, type UpcomingGameweek } from './upcomingFixtures.js';

export const PLAYER_SORTS = ['form', 'minutes', 'points', 'projected'] as const;
export type PlayerSort = (typeof PLAYER_SORTS)[number];

const LISTED_FIXTURE_COUNT = 3;

/** The part of a player's row that is the same in every league. */
export interface PlayerListing {
  player: Player;
  projectedPoints: number;
  /** For the first upcoming fixture; null when there is none. */
  cleanSheetProbability: number | null;
  upcoming: UpcomingGameweek[];
}

export interface PlayerCatalog {
  listingById: ReadonlyMap<number, PlayerListing>;
  /** Best first; ties are ordered by projected points. */
  getRanking: (sort: PlayerSort) => readonly PlayerListing[];
}

const SORT_VALUE_GETTERS: Record<PlayerSort, (listing: PlayerListing) => number> = {
  form: listing => listing.player.form,
  minutes: listing => listing.player.minutesSeason,
  points: listing => listing.player.pointsSeason,
  projected: listing => listing.projectedPoints,
};

export function buildPlayerCatalog(season: SeasonSnapshot, forecast: Forecast): PlayerCatalog {
  const getClubOutlook = memoize((clubId: number) => {
    const upcoming = listUpcomingGameweeks(season, clubId, LISTED_FIXTURE_COUNT);
    const [nextFixture] = upcoming.flatMap(gameweek => gameweek.fixtures);
    const cleanSheetProbability = nextFixture
      ? getCleanSheetProbability(forecast, clubId, nextFixture)
      : null;
    return { upcoming, cleanSheetProbability };
  });
  const listings = [...season.players.values()].map(player => ({
    player,
    projectedPoints: getOutlookPoints(forecast, player.id),
    ...getClubOutlook(player.clubId),
  }));
  return {
    listingById: new Map(listings.map(listing => [listing.player.id, listing])),
    getRanking: memoize((sort: PlayerSort) =>
      orderBy(listings, [SORT_VALUE_GETTERS[sort], 'projectedPoints'], ['desc', 'desc']),
    ),
  };
}
