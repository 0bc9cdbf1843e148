/** Football data shared by every league. All instants in the domain are ISO 8601 UTC strings. */

export type IsoInstant = string;

export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD'] as const;
export type Position = (typeof POSITIONS)[number];

export const PLAYER_STATUSES = [
  'available',
  'doubtful',
  'injured',
  'suspended',
  'unavailable',
] as const;
export type PlayerStatus = (typeof PLAYER_STATUSES)[number];

export const FIXTURE_STATES = ['scheduled', 'live', 'finished'] as const;
export type FixtureState = (typeof FIXTURE_STATES)[number];

export const STAT_NAMES = [
  'minutes',
  'goals',
  'assists',
  'cleanSheets',
  'goalsConceded',
  'ownGoals',
  'penaltiesSaved',
  'penaltiesMissed',
  'yellowCards',
  'redCards',
  'saves',
  'defensiveContribution',
  'bonus',
  'other',
] as const;
export type StatName = (typeof STAT_NAMES)[number];

export interface Club {
  id: number;
  /** Stable across seasons, unlike `id`. */
  code: number;
  name: string;
  shortName: string;
}

export interface Player {
  id: number;
  /** Stable across seasons and shared with the classic game, unlike `id`. */
  code: number;
  name: string;
  fullName: string;
  clubId: number;
  position: Position;
  status: PlayerStatus;
  /** Percentage for the next gameweek; null when the player has never been flagged. */
  chanceOfPlaying: number | null;
  news: string;
  newsAddedAt: IsoInstant | null;
  expectedReturnAt: IsoInstant | null;
  form: number;
  minutesSeason: number;
  pointsSeason: number;
  /** The game's pre-season ranking; 1 is the best. */
  draftRank: number | null;
}

export interface Gameweek {
  id: number;
  deadlineAt: IsoInstant;
  waiversAt: IsoInstant;
}

export interface Fixture {
  id: number;
  /** Null while the fixture is postponed without a new date. */
  gameweek: number | null;
  homeClubId: number;
  awayClubId: number;
  kickoffAt: IsoInstant | null;
  state: FixtureState;
  /** Highest player minutes in the fixture; null while it is scheduled. */
  minute: number | null;
  homeGoals: number | null;
  awayGoals: number | null;
  /** 1 to 5 for the home club; null until the classic feed has been read. */
  homeDifficulty: number | null;
  awayDifficulty: number | null;
}

export interface StatLine {
  stat: StatName;
  value: number;
  points: number;
}

/** One player in one fixture. */
export interface FixturePerformance {
  fixtureId: number;
  minutes: number;
  points: number;
  statLines: StatLine[];
  /** Raw counts: `statLines` omits both until they earn points. */
  saveCount: number;
  defensiveActionCount: number;
}

/** One player in one gameweek. `minutes` and `points` are the sums over `fixtures`. */
export interface PlayerGameweek {
  playerId: number;
  /** The club at the time of the gameweek, which differs from `Player.clubId` after a transfer. */
  clubId: number;
  minutes: number;
  points: number;
  /** Empty in a blank gameweek; two items in a double. */
  fixtures: FixturePerformance[];
  /** The feed reports the remaining fields per gameweek only. */
  startCount: number;
  expectedGoals: number;
  expectedAssists: number;
  expectedGoalsConceded: number;
}

export interface GameweekStats {
  gameweek: number;
  /** True once the game has finalised the gameweek and its live data has been read again. */
  isSettled: boolean;
  fixtures: readonly Fixture[];
  playerStats: ReadonlyMap<number, PlayerGameweek>;
}

export interface ScoringRules {
  longPlayMinutes: number;
  shortPlayPoints: number;
  longPlayPoints: number;
  goalPoints: Record<Position, number>;
  assistPoints: number;
  cleanSheetPoints: Record<Position, number>;
  goalsConcededPerDeduction: number;
  goalsConcededPoints: Record<Position, number>;
  savesPerAward: number;
  savePoints: number;
  /** 0 for a position that cannot earn defensive contribution points. */
  defensiveActionThreshold: Record<Position, number>;
  defensiveContributionPoints: Record<Position, number>;
  penaltySavedPoints: number;
  penaltyMissedPoints: number;
  yellowCardPoints: number;
  redCardPoints: number;
  ownGoalPoints: number;
}

export interface GameStatus {
  /** Null before the season. */
  currentGameweek: number | null;
  isCurrentGameweekFinished: boolean;
  /** Null from the last gameweek's deadline on. */
  nextGameweek: number | null;
  /** Phase of the waivers for `nextGameweek`, corrected for the feed's stale flag after a deadline. */
  waiverPhase: 'open' | 'processing' | 'processed';
}

/** Immutable. A new snapshot reuses the object of every part that did not change. */
export interface SeasonSnapshot {
  /** Year of gameweek 1's deadline: 2026 for 2026/27. */
  season: number;
  /** Increases with every stored change. */
  version: number;
  status: GameStatus;
  rules: ScoringRules;
  clubs: ReadonlyMap<number, Club>;
  players: ReadonlyMap<number, Player>;
  gameweeks: ReadonlyMap<number, Gameweek>;
  /** Every known fixture of the season, in kickoff order. */
  fixtures: readonly Fixture[];
  /** Gameweeks 1 to `status.currentGameweek`, as far as the feed has supplied them. */
  gameweekStats: ReadonlyMap<number, GameweekStats>;
}
