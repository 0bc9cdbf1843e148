import { groupBy, sumBy } from 'es-toolkit';
import type { LiveData } from '../../domain/ingestion/liveData.js';
import { sortByKickoff } from '../../domain/ingestion/schedule.js';
import type {
  Fixture,
  FixturePerformance,
  Player,
  PlayerGameweek,
  StatName,
} from '../../domain/season.js';
import type {
  FeedExplainItem,
  FeedLive,
  FeedLiveElement,
  FeedLiveFixture,
} from '../schemas/live.js';
import { mapFixture } from './fixture.js';

const STAT_BY_FEED_NAME: Partial<Record<string, StatName>> = {
  minutes: 'minutes',
  goals_scored: 'goals',
  assists: 'assists',
  clean_sheets: 'cleanSheets',
  goals_conceded: 'goalsConceded',
  own_goals: 'ownGoals',
  penalties_saved: 'penaltiesSaved',
  penalties_missed: 'penaltiesMissed',
  yellow_cards: 'yellowCards',
  red_cards: 'redCards',
  saves: 'saves',
  defensive_contribution: 'defensiveContribution',
  bonus: 'bonus',
};

/** One player's value in one of a fixture's stat lists. */
interface FixtureStat {
  fixtureId: number;
  clubId: number;
  playerId: number;
  stat: StatName;
  value: number;
}

function mapStatName(feedName: string): StatName {
  return STAT_BY_FEED_NAME[feedName] ?? 'other';
}

function listFixtureStats(fixture: FeedLiveFixture): FixtureStat[] {
  return fixture.stats.flatMap(statList =>
    (['h', 'a'] as const).flatMap(side =>
      statList[side].map(({ element, value }) => ({
        fixtureId: fixture.id,
        clubId: fixture[`team_${side}`],
        playerId: element,
        stat: mapStatName(statList.s),
        value,
      })),
    ),
  );
}

/** Points come from `explain` because an element's `stats` can freeze for hours. */
function mapPerformance(
  [lines, fixtureId]: FeedExplainItem,
  playerFixtureStats: FixtureStat[],
): FixturePerformance {
  const statLines = lines.map(line => ({ ...line, stat: mapStatName(line.stat) }));
  const getCount = (stat: StatName) =>
    playerFixtureStats.find(item => item.fixtureId === fixtureId && item.stat === stat)?.value ?? 0;
  return {
    fixtureId,
    minutes: statLines.find(line => line.stat === 'minutes')?.value ?? 0,
    points: sumBy(statLines, line => line.points),
    statLines,
    saveCount: getCount('saves'),
    defensiveActionCount: getCount('defensiveContribution'),
  };
}

function mapPlayerGameweek(
  { playerId, clubId }: Pick<PlayerGameweek, 'playerId' | 'clubId'>,
  { explain, stats }: FeedLiveElement,
  playerFixtureStats: FixtureStat[],
): PlayerGameweek {
  const fixtures = explain.map(item => mapPerformance(item, playerFixtureStats));
  return {
    playerId,
    clubId,
    minutes: sumBy(fixtures, fixture => fixture.minutes),
    points: sumBy(fixtures, fixture => fixture.points),
    fixtures,
    startCount: stats.starts,
    expectedGoals: stats.expected_goals,
    expectedAssists: stats.expected_assists,
    expectedGoalsConceded: stats.expected_goals_conceded,
  };
}

/** The score fields can freeze while the stat lists go on, so the lists take precedence. */
function countGoals(fixture: FeedLiveFixture, side: 'h' | 'a'): number {
  if (fixture.stats.length === 0) {
    return fixture[`team_${side}_score`] ?? 0;
  }
  const scoringClubId = fixture[`team_${side}`];
  const goals = listFixtureStats(fixture).filter(
    ({ clubId, stat }) => stat === (clubId === scoringClubId ? 'goals' : 'ownGoals'),
  );
  return sumBy(goals, goal => goal.value);
}

/** The feed's `started` follows the schedule even when kickoff is delayed, and its `minutes` stays 0. */
function mapLiveFixture(fixture: FeedLiveFixture, performances: FixturePerformance[]): Fixture {
  const playerMinutes = performances
    .filter(performance => performance.fixtureId === fixture.id)
    .map(performance => performance.minutes);
  const minute = Math.max(0, ...playerMinutes);
  if (minute === 0 && !fixture.finished_provisional) {
    return mapFixture(fixture);
  }
  return {
    ...mapFixture(fixture),
    state: fixture.finished_provisional ? 'finished' : 'live',
    minute,
    homeGoals: countGoals(fixture, 'h'),
    awayGoals: countGoals(fixture, 'a'),
  };
}

export function mapLiveData(
  live: FeedLive,
  gameweek: number,
  players: readonly Player[],
): LiveData {
  const clubIdByPlayerId = new Map(players.map(player => [player.id, player.clubId]));
  const statsByPlayerId = groupBy(live.fixtures.flatMap(listFixtureStats), stat => stat.playerId);
  const playerStats = Object.entries(live.elements).flatMap(([key, element]) => {
    const playerId = Number(key);
    const playerFixtureStats = statsByPlayerId[playerId] ?? [];
    // The stat lists name the club that he played for, which a later transfer does not change.
    const clubId = playerFixtureStats[0]?.clubId ?? clubIdByPlayerId.get(playerId);
    return clubId ? mapPlayerGameweek({ playerId, clubId }, element, playerFixtureStats) : [];
  });
  const performances = playerStats.flatMap(stats => stats.fixtures);
  return {
    gameweek,
    fixtures: sortByKickoff(live.fixtures.map(fixture => mapLiveFixture(fixture, performances))),
    playerStats: new Map(playerStats.map(stats => [stats.playerId, stats])),
  };
}
