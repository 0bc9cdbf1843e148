import type { Database } from '../../db/database.js';
import { listAutoSubLeagueIds, listLeagueWatchItems } from '../../db/fanOutRepository.js';
import { listFollowedLeagueIds } from '../../db/followedLeagueRepository.js';
import { createInjuryDetector, listReportedPlayers } from '../../domain/alerts/injuryAlerts.js';
import { createLiveDetector, createSettlementDetector } from '../../domain/alerts/liveAlerts.js';
import { getLiveScope } from '../../domain/alerts/liveScope.js';
import { createWaiverResultsDetector } from '../../domain/alerts/waiverAlerts.js';
import { createWatchlistDetector } from '../../domain/alerts/watchlistAlerts.js';
import type {
  AvailabilityChangedEvent,
  LeagueWaiversReadEvent,
  LiveUpdatedEvent,
  OwnershipChangedEvent,
  StoredFeedEvent,
  WaiversProcessedEvent,
} from '../../domain/feedEvents.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import { getSharedProgress } from '../matchup/progressCache.js';
import type { FanOutPlan } from './fanOut.js';
import type { LiveUpdateReader } from './liveUpdateReader.js';

interface PlanInput {
  database: Database;
  readLiveUpdate: LiveUpdateReader;
  season: SeasonSnapshot;
  stored: StoredFeedEvent;
}

interface EventPlan extends Omit<FanOutPlan, 'trigger'> {
  /** The leagues to visit, in ascending order. */
  leagueIds: number[];
}

async function planLiveAlerts(
  { database, readLiveUpdate, season, stored }: PlanInput,
  event: LiveUpdatedEvent,
): Promise<EventPlan | null> {
  const { gameweek } = event;
  const update = await readLiveUpdate(season, event, stored.seasonVersion);
  const scope = getLiveScope(update);
  if (scope === 'noLeagues') {
    return null;
  }
  const leagueIds =
    scope === 'allLeagues'
      ? await listFollowedLeagueIds(database, stored.season)
      : await listAutoSubLeagueIds(database, { season: stored.season, gameweek }, scope);
  return { leagueIds, lineupGameweek: gameweek, detectAlerts: createLiveDetector(update) };
}

async function planInjuryAlerts(
  { database, season, stored }: PlanInput,
  event: AvailabilityChangedEvent,
): Promise<EventPlan | null> {
  const reportedPlayers = listReportedPlayers(event, season.players);
  if (reportedPlayers.length === 0) {
    return null;
  }
  return {
    leagueIds: await listFollowedLeagueIds(database, stored.season),
    detectAlerts: createInjuryDetector(reportedPlayers, stored.id),
  };
}

/** Results are no news once their gameweek's deadline has passed. */
async function planWaiverAlerts(
  { database, season, stored }: PlanInput,
  event: WaiversProcessedEvent | LeagueWaiversReadEvent,
): Promise<EventPlan | null> {
  if (event.gameweek !== season.status.nextGameweek) {
    return null;
  }
  const detectAlerts = createWaiverResultsDetector(event.gameweek, season.players);
  return event.type === 'leagueWaiversRead'
    ? { leagueIds: [event.leagueId], movesGameweek: event.gameweek, detectAlerts }
    : { leagueIds: await listFollowedLeagueIds(database, stored.season), detectAlerts };
}

async function planWatchlistAlerts(
  { database, season, stored }: PlanInput,
  event: OwnershipChangedEvent,
): Promise<EventPlan | null> {
  const key = { season: stored.season, leagueId: event.leagueId };
  const watchItems = await listLeagueWatchItems(database, key, stored.observedAt);
  if (watchItems.length === 0) {
    return null;
  }
  return {
    leagueIds: [event.leagueId],
    detectAlerts: createWatchlistDetector(event.changes, season.players, stored.id),
    isRecipient: ({ follower, alert }) =>
      watchItems.some(
        item => item.profileId === follower.profileId && alert.playerIds.includes(item.playerId),
      ),
  };
}

/** Resolves to null if the event cannot raise an alert in any league. */
export async function planEventAlerts(input: PlanInput): Promise<EventPlan | null> {
  const { season, event } = input.stored;
  if (season !== input.season.season) {
    return null;
  }
  switch (event.type) {
    case 'liveUpdated':
      return planLiveAlerts(input, event);
    case 'availabilityChanged':
      return planInjuryAlerts(input, event);
    case 'waiversProcessed':
    case 'leagueWaiversRead':
      return planWaiverAlerts(input, event);
    case 'ownershipChanged':
      return planWatchlistAlerts(input, event);
    case 'leagueSettled':
      return {
        leagueIds: [event.leagueId],
        lineupGameweek: event.gameweek,
        detectAlerts: createSettlementDetector(getSharedProgress(input.season, event.gameweek)),
      };
  }
}
