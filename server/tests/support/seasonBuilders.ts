import { range, sumBy } from 'es-toolkit';
import { DAY_MS } from '../../src/domain/durations.js';
import type {
  Club,
  Fixture,
  FixturePerformance,
  Gameweek,
  GameweekStats,
  Player,
  PlayerGameweek,
  ScoringRules,
  SeasonSnapshot,
} from '../../src/domain/season.js';

const FIRST_DEADLINE_MS = Date.parse('2026-08-22T10:00:00Z');

export const STANDARD_RULES: ScoringRules = {
  longPlayMinutes: 60,
  shortPlayPoints: 1,
  longPlayPoints: 2,
  goalPoints: { GK: 10, DEF: 6, MID: 5, FWD: 4 },
  assistPoints: 3,
  cleanSheetPoints: { GK: 4, DEF: 4, MID: 1, FWD: 0 },
  goalsConcededPerDeduction: 2,
  goalsConcededPoints: { GK: -1, DEF: -1, MID: 0, FWD: 0 },
  savesPerAward: 3,
  savePoints: 1,
  defensiveActionThreshold: { GK: 0, DEF: 10, MID: 12, FWD: 12 },
  defensiveContributionPoints: { GK: 0, DEF: 2, MID: 2, FWD: 2 },
  penaltySavedPoints: 5,
  penaltyMissedPoints: -2,
  yellowCardPoints: -1,
  redCardPoints: -3,
  ownGoalPoints: -2,
};

function indexById<Item extends { id: number }>(items: Item[]): Map<number, Item> {
  return new Map(items.map(item => [item.id, item]));
}

function buildClub(id: number): Club {
  return { id, code: 1000 + id, name: `Club ${id}`, shortName: `C${id}` };
}

function buildGameweek(id: number): Gameweek {
  const deadlineMs = FIRST_DEADLINE_MS + (id - 1) * 7 * DAY_MS;
  return {
    id,
    deadlineAt: new Date(deadlineMs).toISOString(),
    waiversAt: new Date(deadlineMs - DAY_MS).toISOString(),
  };
}

export function buildPlayer(overrides: Partial<Player> & Pick<Player, 'id'>): Player {
  return {
    code: 100_000 + overrides.id,
    name: `Player ${overrides.id}`,
    fullName: `Test Player ${overrides.id}`,
    clubId: 1,
    position: 'MID',
    status: 'available',
    chanceOfPlaying: null,
    news: '',
    newsAddedAt: null,
    expectedReturnAt: null,
    form: 0,
    minutesSeason: 0,
    pointsSeason: 0,
    draftRank: null,
    ...overrides,
  };
}

export function buildFixture(overrides: Partial<Fixture> = {}): Fixture {
  return {
    id: 1,
    gameweek: 1,
    homeClubId: 1,
    awayClubId: 2,
    kickoffAt: '2026-08-22T14:00:00.000Z',
    state: 'scheduled',
    minute: null,
    homeGoals: null,
    awayGoals: null,
    homeDifficulty: 3,
    awayDifficulty: 3,
    ...overrides,
  };
}

export function buildPerformance(overrides: Partial<FixturePerformance> = {}): FixturePerformance {
  return {
    fixtureId: 1,
    minutes: 90,
    points: 2,
    statLines: [],
    saveCount: 0,
    defensiveActionCount: 0,
    ...overrides,
  };
}

export function buildPlayerGameweek(
  overrides: Partial<PlayerGameweek> & Pick<PlayerGameweek, 'playerId'>,
): PlayerGameweek {
  const fixtures = overrides.fixtures ?? [buildPerformance()];
  return {
    clubId: 1,
    minutes: sumBy(fixtures, fixture => fixture.minutes),
    points: sumBy(fixtures, fixture => fixture.points),
    fixtures,
    startCount: 0,
    expectedGoals: 0,
    expectedAssists: 0,
    expectedGoalsConceded: 0,
    ...overrides,
  };
}

interface GameweekStatsOptions {
  gameweek?: number;
  isSettled?: boolean;
  fixtures?: Fixture[];
  playerStats?: PlayerGameweek[];
}

export function buildGameweekStats({
  gameweek = 1,
  isSettled = false,
  fixtures = [],
  playerStats = [],
}: GameweekStatsOptions = {}): GameweekStats {
  return {
    gameweek,
    isSettled,
    fixtures,
    playerStats: new Map(playerStats.map(stats => [stats.playerId, stats])),
  };
}

interface SeasonOptions {
  status?: Partial<SeasonSnapshot['status']>;
  players?: Player[];
  fixtures?: Fixture[];
  gameweekStats?: GameweekStats[];
}

export function buildSeasonSnapshot({
  status,
  players = [],
  fixtures = [],
  gameweekStats = [],
}: SeasonOptions = {}): SeasonSnapshot {
  return {
    season: 2026,
    version: 1,
    status: {
      currentGameweek: 1,
      isCurrentGameweekFinished: false,
      nextGameweek: 2,
      waiverPhase: 'open',
      ...status,
    },
    rules: STANDARD_RULES,
    clubs: indexById(range(1, 21).map(buildClub)),
    players: indexById(players),
    gameweeks: indexById(range(1, 39).map(buildGameweek)),
    fixtures,
    gameweekStats: new Map(gameweekStats.map(stats => [stats.gameweek, stats])),
  };
}
