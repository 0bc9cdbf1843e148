/** Changes detected by ingestion. Each is stored in the same transaction as the state that it describes. */

import type { Fixture, IsoInstant, PlayerGameweek, PlayerStatus } from './season.js';

/** A goal or an assist that was added, or whose removal two consecutive polls confirmed. */
export interface ScoringIncident {
  fixtureId: number;
  playerId: number;
  stat: 'goals' | 'assists';
  change: 'added' | 'withdrawn';
  /** Never reused for the fixture, player and stat. A withdrawal repeats the number that it withdraws. */
  incidentNumber: number;
  /** The player's count of `stat` in the fixture after this incident. */
  count: number;
}

export interface LiveUpdatedEvent {
  type: 'liveUpdated';
  gameweek: number;
  /** Time since the previous accepted live response. After an outage, the changes can be this old. */
  observationGapMs: number;
  incidents: ScoringIncident[];
  /** Fixtures that showed all 22 starters, or finished, in this poll. */
  lineupsConfirmedFixtureIds: number[];
  finishedFixtureIds: number[];
  /** Players whose points changed or who got their first minutes. Empty when only clocks advanced. */
  changedPlayerIds: number[];
}

export interface AvailabilityChangedEvent {
  type: 'availabilityChanged';
  changes: {
    playerId: number;
    previousStatus: PlayerStatus;
    previousChanceOfPlaying: number | null;
    status: PlayerStatus;
    chanceOfPlaying: number | null;
    news: string;
  }[];
}

/** The game reports the results; no league has been read yet. */
export interface WaiversProcessedEvent {
  type: 'waiversProcessed';
  gameweek: number;
}

export interface LeagueWaiversReadEvent {
  type: 'leagueWaiversRead';
  leagueId: number;
  gameweek: number;
}

export interface OwnershipChangedEvent {
  type: 'ownershipChanged';
  leagueId: number;
  changes: {
    playerId: number;
    previousOwnerEntryId: number | null;
    ownerEntryId: number | null;
    isLocked: boolean;
  }[];
}

/** The league's official subs and totals for the gameweek have been stored. */
interface LeagueSettledEvent {
  type: 'leagueSettled';
  leagueId: number;
  gameweek: number;
}

export type FeedEvent =
  | LiveUpdatedEvent
  | AvailabilityChangedEvent
  | WaiversProcessedEvent
  | LeagueWaiversReadEvent
  | OwnershipChangedEvent
  | LeagueSettledEvent;

export interface StoredFeedEvent {
  id: number;
  season: number;
  /** Version of the season snapshot that includes this change. */
  seasonVersion: number;
  observedAt: IsoInstant;
  event: FeedEvent;
  /** Fan-out has handled the leagues up to this id; 0 before it starts. */
  resumeAfterLeagueId: number;
}

/**
 * What one poll changed in a gameweek. The first observation holds every player, so
 * applying the observations in order rebuilds the gameweek at each instant.
 */
export interface LiveObservation {
  observedAt: IsoInstant;
  fixtures: Fixture[];
  changedPlayerStats: PlayerGameweek[];
}
