import type {
  Alert,
  ListedPlayer,
  Matchup,
  PlayerDetail,
  Reminder,
  Review,
  TeamSearchResult,
  Timeline,
  WaiverRound,
  WaiverSuggestion,
} from '@data/api/types';
import { alertSettingsSchema, type AlertSettings } from '@data/stores/alertSettingsStore';
import type { WatchItem } from '@data/stores/watchlistStore';
import type { LiveCard } from '@domain/liveCard';
import { buildMatchup } from './fixtures/matchup';
import { buildPlayerDetail } from './fixtures/players';
import { buildReview } from './fixtures/review';
import { CLASSIC_TEAM, OPPONENT_TEAM, SEASON, USER_TEAM } from './fixtures/teams';
import { buildTimeline } from './fixtures/timeline';
import { buildWaiverRound } from './fixtures/waivers';

export interface Profile {
  teams: TeamSearchResult[];
  watchItems: WatchItem[];
  prefs: AlertSettings;
}

/** Everything that the in-memory API serves. It has one device and one account. */
export interface ApiState {
  season: number;
  /** The `updatedAt` of game data; the current time when null. */
  feedReadAt: string | null;
  isIndexComplete: boolean;
  teams: TeamSearchResult[];
  /** A request gets the first item that matches its entry and gameweek, or else the first item. */
  matchups: Matchup[];
  timeline: Timeline;
  review: Review;
  /** A request without a gameweek gets the first item. */
  waiverRounds: WaiverRound[];
  /** Those without an owner are the free agents, in this order. */
  players: PlayerDetail[];
  squad: ListedPlayer[];
  suggestions: WaiverSuggestion[];
  alerts: Alert[];
  reminders: Reminder[];
  liveCard: LiveCard | null;
  nextWindowStartsAt: string | null;
  deviceSecret: string | null;
  session: { email: string; token: string } | null;
  profile: Profile;
  /** What the account holds before this device signs in. */
  accountProfile: Profile;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return { teams: [], watchItems: [], prefs: alertSettingsSchema.parse({}), ...overrides };
}

export function buildApiState(overrides: Partial<ApiState> = {}): ApiState {
  return {
    season: SEASON,
    feedReadAt: null,
    isIndexComplete: true,
    teams: [USER_TEAM, OPPONENT_TEAM, CLASSIC_TEAM],
    matchups: [buildMatchup()],
    timeline: buildTimeline(),
    review: buildReview(),
    waiverRounds: [buildWaiverRound()],
    players: [buildPlayerDetail()],
    squad: [],
    suggestions: [],
    alerts: [],
    reminders: [],
    liveCard: null,
    nextWindowStartsAt: null,
    deviceSecret: null,
    session: null,
    profile: buildProfile(),
    accountProfile: buildProfile(),
    ...overrides,
  };
}
