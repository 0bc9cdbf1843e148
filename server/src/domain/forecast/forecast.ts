import { groupBy } from 'es-toolkit';
import type { Club, ScoringRules } from '../season.js';
import { estimateAvailability } from './availability.js';
import {
  estimatePlayerRates,
  type EventRates,
  type PlayerRates,
  predictEventRates,
} from './eventRates.js';
import type { ForecastInput, PlayerAttributes, ScheduledFixture } from './forecastInput.js';
import { fitGoalsModel, type GoalsModel, predictGoals } from './goalsModel.js';
import { buildMatchHistories, type MatchRecord } from './matchHistory.js';
import { adjustForCompetition } from './squadCompetition.js';
import { estimateSquadRole, type SquadRole } from './squadRole.js';

/** One player in one fixture, before kickoff. */
export interface FixtureForecast {
  fixture: ScheduledFixture;
  availability: number;
  role: SquadRole;
  rates: EventRates;
}

export interface PlayerForecast {
  player: PlayerAttributes;
  /** Newest first. */
  history: readonly MatchRecord[];
  role: SquadRole;
  rates: PlayerRates;
  /** The club's fixtures in `Forecast.outlookGameweeks`, in kickoff order. */
  fixtures: FixtureForecast[];
}

export interface Forecast {
  outlookGameweeks: readonly number[];
  rules: ScoringRules;
  clubs: ReadonlyMap<number, Club>;
  goalsModel: GoalsModel;
  players: ReadonlyMap<number, PlayerForecast>;
}

function fitPlayers(input: ForecastInput, goalsModel: GoalsModel): PlayerForecast[] {
  const histories = buildMatchHistories(input.results, goalsModel);
  return input.players.map(player => {
    const history = histories.get(player.id) ?? [];
    return {
      player,
      history,
      role: estimateSquadRole(player, history, input.rules),
      rates: estimatePlayerRates(player, history),
      fixtures: [],
    };
  });
}

function addFixtureForecasts(
  squad: readonly PlayerForecast[],
  goalsModel: GoalsModel,
  fixture: ScheduledFixture,
  gameweeksAhead: number,
): void {
  const candidates = squad.map(member => ({
    availability: estimateAvailability(member.player, fixture.kickoffAt, gameweeksAhead),
    ...member,
  }));
  for (const { player, fixtures, availability, role, rates } of adjustForCompetition(candidates)) {
    const clubGoals = predictGoals(goalsModel, fixture, player.clubId);
    fixtures.push({ fixture, availability, role, rates: predictEventRates(rates, clubGoals) });
  }
}

export function fitForecast(input: ForecastInput): Forecast {
  const goalsModel = fitGoalsModel(input);
  const players = fitPlayers(input, goalsModel);
  const squadByClubId = groupBy(players, ({ player }) => player.clubId);
  for (const [gameweeksAhead, gameweek] of input.gameweeks.entries()) {
    for (const fixture of input.schedule.filter(scheduled => scheduled.gameweek === gameweek)) {
      for (const clubId of [fixture.homeClubId, fixture.awayClubId]) {
        addFixtureForecasts(squadByClubId[clubId] ?? [], goalsModel, fixture, gameweeksAhead);
      }
    }
  }
  return {
    outlookGameweeks: input.gameweeks,
    rules: input.rules,
    clubs: input.clubs,
    goalsModel,
    players: new Map(players.map(forecast => [forecast.player.id, forecast])),
  };
}

export function getCleanSheetProbability(
  forecast: Forecast,
  clubId: number,
  fixture: ScheduledFixture,
): number {
  return Math.exp(-predictGoals(forecast.goalsModel, fixture, clubId).conceded);
}
