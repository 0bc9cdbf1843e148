import { getMatchMinute, involvesClub, type Gameweek } from '../football/calendar.js';
import { getDifficulty, type Club } from '../football/clubs.js';
import type { MatchState } from '../football/matchState.js';
import type { Player } from '../football/players.js';
import type { Season } from '../football/season.js';
import { EMPTY_STATS, explainPoints, type Stats } from '../football/stats.js';
import { formatInstant } from './formatInstant.js';

const FIXTURE_CODE_OFFSET = 2_600_000;
const FIXTURE_STAT_KEYS: (keyof Stats)[] = [
  'goals_scored',
  'assists',
  'own_goals',
  'penalties_saved',
  'penalties_missed',
  'yellow_cards',
  'red_cards',
  'saves',
  'bonus',
  'bps',
  'defensive_contribution',
];

/** The matches of a future gameweek are not generated, since injuries can still be scripted. */
function listMatches(season: Season, gameweek: Gameweek, time: number): MatchState[] {
  return time < gameweek.startedAt
    ? gameweek.fixtures.map(fixture => ({ fixture, homeScore: 0, awayScore: 0, performances: [] }))
    : season.getGameweekState(gameweek, time).matches;
}

function presentFixture(match: MatchState, gameweek: Gameweek, time: number) {
  const { fixture } = match;
  const hasStarted = fixture.kickoffAt <= time;
  return {
    id: fixture.id,
    code: FIXTURE_CODE_OFFSET + fixture.id,
    event: gameweek.id,
    kickoff_time: formatInstant(fixture.kickoffAt),
    provisional_start_time: false,
    started: hasStarted,
    finished_provisional: fixture.finalWhistleAt <= time,
    finished: gameweek.confirmedAt <= time,
    minutes: 0,
    pulse_id: 0,
    team_h: fixture.homeClub.id,
    team_a: fixture.awayClub.id,
    team_h_score: hasStarted ? match.homeScore : null,
    team_a_score: hasStarted ? match.awayScore : null,
  };
}

function presentFixtureStats({ fixture, performances }: MatchState) {
  const listValues = (key: keyof Stats, club: Club) =>
    performances
      .filter(({ player, stats }) => player.club === club && stats[key] !== 0)
      .map(({ player, stats }) => ({ element: player.id, value: stats[key] }))
      .sort((first, second) => second.value - first.value);

  return (performances.length === 0 ? [] : FIXTURE_STAT_KEYS).map(key => ({
    s: key,
    h: listValues(key, fixture.homeClub),
    a: listValues(key, fixture.awayClub),
  }));
}

function presentExplain(player: Player, matches: MatchState[]) {
  return matches
    .filter(({ fixture }) => involvesClub(fixture, player.club))
    .map(({ fixture, performances }) => {
      const stats = performances.find(performance => performance.player === player)?.stats;
      return [explainPoints(player.position, stats ?? EMPTY_STATS), fixture.id];
    });
}

export function presentSchedule(season: Season, gameweek: Gameweek, time: number) {
  return listMatches(season, gameweek, time).map(match => presentFixture(match, gameweek, time));
}

export function presentFixtures(season: Season, gameweek: Gameweek, time: number) {
  return listMatches(season, gameweek, time).map(match => ({
    ...presentFixture(match, gameweek, time),
    stats: presentFixtureStats(match),
  }));
}

export function presentLive(season: Season, gameweek: Gameweek, time: number) {
  const fixtures = presentFixtures(season, gameweek, time);
  if (time < gameweek.startedAt) {
    return { elements: {}, fixtures };
  }
  const { matches, getStats } = season.getGameweekState(gameweek, time);
  const elements = season.players.map(
    player =>
      [player.id, { explain: presentExplain(player, matches), stats: getStats(player) }] as const,
  );
  return { elements: Object.fromEntries(elements), fixtures };
}

/** `stats` stays empty, because the classic game's element ids differ from the draft game's. */
export function presentClassicFixtures(season: Season, time: number) {
  return season.gameweeks.flatMap(gameweek =>
    listMatches(season, gameweek, time).map(match => ({
      ...presentFixture(match, gameweek, time),
      minutes: getMatchMinute(match.fixture, time),
      stats: [],
      team_h_difficulty: getDifficulty(match.fixture.awayClub),
      team_a_difficulty: getDifficulty(match.fixture.homeClub),
    })),
  );
}
