import { clamp, range, uniq } from 'es-toolkit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/durations.js';
import { getItem, listRoundRobinPairs } from '../collections.js';
import { createRandom } from '../random.js';
import { CLUBS, type Club } from './clubs.js';

export const GAMEWEEK_COUNT = 38;
export const MATCH_MINUTES = 90;
const HALF_MINUTES = 45;
/** First-half stoppage time plus the interval. */
const HALF_TIME_MINUTES = 17;
const FINAL_WHISTLE_DELAY_MS = 115 * MINUTE_MS;

/** Hours after 00:00 UTC on Saturday: six Saturday matches, three on Sunday and one on Monday. */
const KICKOFF_HOURS = [12.5, 15, 15, 15, 15, 17.5, 38, 38, 40.5, 68];
/** Tuesday 19:45. */
const RESCHEDULED_KICKOFF_HOUR = 91.75;
/** The last fixture of each blank gameweek moves, which makes the other gameweek a double. */
const DOUBLE_GAMEWEEK_BY_BLANK = new Map([
  [17, 19],
  [23, 24],
]);

/** Every instant in the simulator is in epoch milliseconds. */
export interface Fixture {
  id: number;
  gameweekId: number;
  homeClub: Club;
  awayClub: Club;
  kickoffAt: number;
  finalWhistleAt: number;
}

export interface Gameweek {
  id: number;
  /** In kickoff order. */
  fixtures: Fixture[];
  waiversAt: number;
  waiversProcessedAt: number;
  deadlineAt: number;
  /** `current_event` advances and picks become public. */
  startedAt: number;
  /** `waivers_processed` and `event_total` stop describing the previous round. */
  rolledOverAt: number;
  /** League tables take in the points of each match day at these instants. */
  leagueUpdateTimes: number[];
  fullTimeAt: number;
  /** The fixtures turn `finished`. */
  confirmedAt: number;
  settledAt: number;
}

/** Gameweek 1 is on the first Saturday after 15 August. */
function getSaturday(startYear: number, gameweekId: number): number {
  const earliestDate = new Date(Date.UTC(startYear, 7, 16));
  const daysToSaturday = 6 - earliestDate.getUTCDay();
  return earliestDate.getTime() + (daysToSaturday + 7 * (gameweekId - 1)) * DAY_MS;
}

function getStartOfDay(time: number): number {
  return time - (time % DAY_MS);
}

function generateFixtures(seed: number, startYear: number): Fixture[] {
  const random = createRandom(seed, 'fixtures');
  const clubs = random.shuffleItems(CLUBS);

  return range(GAMEWEEK_COUNT).flatMap(roundIndex => {
    const pairs = random.shuffleItems(listRoundRobinPairs(clubs, roundIndex));
    return pairs.map(([homeClub, awayClub], index) => {
      const doubleGameweekId =
        index === pairs.length - 1 ? DOUBLE_GAMEWEEK_BY_BLANK.get(roundIndex + 1) : undefined;
      const gameweekId = doubleGameweekId ?? roundIndex + 1;
      const hour = doubleGameweekId ? RESCHEDULED_KICKOFF_HOUR : getItem(KICKOFF_HOURS, index);
      const kickoffAt = getSaturday(startYear, gameweekId) + hour * HOUR_MS;
      return {
        id: roundIndex * pairs.length + index + 1,
        gameweekId,
        homeClub,
        awayClub,
        kickoffAt,
        finalWhistleAt: kickoffAt + FINAL_WHISTLE_DELAY_MS,
      };
    });
  });
}

export function generateGameweeks(seed: number, startYear: number): Gameweek[] {
  const seasonFixtures = generateFixtures(seed, startYear).sort(
    (first, second) => first.kickoffAt - second.kickoffAt,
  );

  return range(1, GAMEWEEK_COUNT + 1).map(id => {
    const fixtures = seasonFixtures.filter(fixture => fixture.gameweekId === id);
    const matchDays = uniq(fixtures.map(fixture => getStartOfDay(fixture.kickoffAt)));
    const deadlineAt = getSaturday(startYear, id) + 11 * HOUR_MS;
    const confirmedAt = Math.max(...matchDays) + DAY_MS + 9 * HOUR_MS + 10 * MINUTE_MS;
    return {
      id,
      fixtures,
      waiversAt: deadlineAt - DAY_MS,
      waiversProcessedAt: deadlineAt - DAY_MS + 10 * MINUTE_MS,
      deadlineAt,
      startedAt: deadlineAt + 5 * MINUTE_MS,
      rolledOverAt: deadlineAt + 10 * MINUTE_MS,
      leagueUpdateTimes: matchDays.map(day => day + 23 * HOUR_MS),
      fullTimeAt: Math.max(...fixtures.map(fixture => fixture.finalWhistleAt)),
      confirmedAt,
      settledAt: confirmedAt + 15 * MINUTE_MS,
    };
  });
}

export function involvesClub({ homeClub, awayClub }: Fixture, club: Club): boolean {
  return homeClub === club || awayClub === club;
}

export function listClubFixtures(gameweek: Gameweek, club: Club): Fixture[] {
  return gameweek.fixtures.filter(fixture => involvesClub(fixture, club));
}

/** The number of match minutes completed at `time`. */
export function getMatchMinute(fixture: Fixture, time: number): number {
  const elapsedMinutes = Math.floor((time - fixture.kickoffAt) / MINUTE_MS);
  return elapsedMinutes <= HALF_MINUTES
    ? Math.max(elapsedMinutes, 0)
    : clamp(elapsedMinutes - HALF_TIME_MINUTES, HALF_MINUTES, MATCH_MINUTES);
}

export function getTimeOfMinute(fixture: Fixture, minute: number): number {
  const elapsedMinutes = minute <= HALF_MINUTES ? minute : minute + HALF_TIME_MINUTES;
  return fixture.kickoffAt + elapsedMinutes * MINUTE_MS;
}
