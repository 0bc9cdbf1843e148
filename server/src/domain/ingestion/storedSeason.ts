import { isEqual } from 'es-toolkit';
import type { FeedEvent, LiveObservation } from '../feedEvents.js';
import type {
  Club,
  Fixture,
  GameStatus,
  Gameweek,
  GameweekStats,
  IsoInstant,
  Player,
  ScoringRules,
  SeasonSnapshot,
} from '../season.js';
import type { IncidentLedger } from './incidents.js';
import { mergeFixtures } from './schedule.js';

/** The season's slowly changing reference data. */
export interface Catalog {
  season: number;
  rules: ScoringRules;
  clubs: Club[];
  players: Player[];
  gameweeks: Gameweek[];
  /** The fixtures of the next three gameweeks. */
  upcomingFixtures: Fixture[];
}

/** What one poll passes to the next. */
export interface PollState {
  isWaiverFlagStale: boolean;
  /** The last accepted live response, which `incidentLedger` describes. */
  lastLiveRead: { gameweek: number; readAt: IsoInstant } | null;
  /** The start of an unbroken run of polls with a response that is older than the stored state. */
  olderResponsesSince: IsoInstant | null;
  incidentLedger: IncidentLedger;
}

export interface StoredSeason {
  snapshot: SeasonSnapshot;
  updatedAt: IsoInstant;
  pollState: PollState;
  catalog: Catalog;
  /** The classic game's fixture list. */
  schedule: Fixture[];
}

/** The parts that one transaction replaces or adds. An omitted part stays as stored. */
export interface SeasonUpdate extends Partial<Omit<StoredSeason, 'snapshot'>> {
  status?: GameStatus;
  gameweekStats?: GameweekStats[];
  observation?: LiveObservation & { gameweek: number };
  events?: FeedEvent[];
}

/** The update that starts a season. */
export type NewSeason = SeasonUpdate & Omit<StoredSeason, 'snapshot'> & { status: GameStatus };

/** A stored season, with only those gameweeks that changed since the previous snapshot. */
export interface SeasonChanges extends Omit<StoredSeason, 'snapshot'> {
  season: number;
  version: number;
  status: GameStatus;
  changedGameweekStats: GameweekStats[];
}

function indexById<Item extends { id: number }>(items: readonly Item[]): Map<number, Item> {
  return new Map(items.map(item => [item.id, item]));
}

function reuseIfEqual<Part>(previous: Part | undefined, next: Part): Part {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

function buildNextSnapshot(changes: SeasonChanges, previous?: SeasonSnapshot): SeasonSnapshot {
  const { season, version, status, catalog, schedule } = changes;
  const allStats = [...(previous?.gameweekStats.values() ?? []), ...changes.changedGameweekStats];
  const gameweekStats = new Map(
    allStats.toSorted((a, b) => a.gameweek - b.gameweek).map(stats => [stats.gameweek, stats]),
  );
  const fixtures = mergeFixtures({
    live: [...gameweekStats.values()].flatMap(stats => stats.fixtures),
    upcoming: catalog.upcomingFixtures,
    schedule,
    currentGameweek: status.currentGameweek,
  });
  return {
    season,
    version,
    status: reuseIfEqual(previous?.status, status),
    rules: reuseIfEqual(previous?.rules, catalog.rules),
    clubs: reuseIfEqual(previous?.clubs, indexById(catalog.clubs)),
    players: reuseIfEqual(previous?.players, indexById(catalog.players)),
    gameweeks: reuseIfEqual(previous?.gameweeks, indexById(catalog.gameweeks)),
    fixtures: reuseIfEqual(previous?.fixtures, fixtures),
    gameweekStats,
  };
}

export function applySeasonChanges(changes: SeasonChanges, known?: StoredSeason): StoredSeason {
  const { updatedAt, pollState, catalog, schedule } = changes;
  const previous = known?.snapshot.season === changes.season ? known.snapshot : undefined;
  const snapshot =
    previous?.version === changes.version ? previous : buildNextSnapshot(changes, previous);
  return { snapshot, updatedAt, pollState, catalog, schedule };
}

export function changesSnapshot({
  status,
  catalog,
  schedule,
  gameweekStats,
}: SeasonUpdate): boolean {
  return Boolean(status ?? catalog ?? schedule ?? gameweekStats?.length);
}
