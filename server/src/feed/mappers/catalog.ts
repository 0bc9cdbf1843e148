import type { Catalog } from '../../domain/ingestion/storedSeason.js';
import {
  POSITIONS,
  type Player,
  type PlayerStatus,
  type ScoringRules,
} from '../../domain/season.js';
import type { FeedBootstrap, FeedElement } from '../schemas/bootstrap.js';
import { mapFixture } from './fixture.js';

const STATUS_BY_CODE: Partial<Record<string, PlayerStatus>> = {
  a: 'available',
  d: 'doubtful',
  i: 'injured',
  s: 'suspended',
};

/** Returns null for an element type that is not a playing position. */
function mapPlayer(element: FeedElement): Player | null {
  const position = POSITIONS[element.element_type - 1];
  if (!position) {
    return null;
  }
  return {
    id: element.id,
    code: element.code,
    name: element.web_name,
    fullName: `${element.first_name} ${element.second_name}`.trim() || element.web_name,
    clubId: element.team,
    position,
    status: STATUS_BY_CODE[element.status] ?? 'unavailable',
    chanceOfPlaying: element.chance_of_playing_next_round,
    news: element.news,
    newsAddedAt: element.news_added,
    expectedReturnAt: element.news_return,
    form: element.form,
    minutesSeason: element.minutes,
    pointsSeason: element.total_points,
    draftRank: element.draft_rank,
  };
}

function mapScoringRules(scoring: Record<string, number>): ScoringRules {
  const getRule = (name: string) => scoring[name] ?? 0;
  const getRuleByPosition = (prefix: string) => ({
    GK: getRule(`${prefix}_GKP`),
    DEF: getRule(`${prefix}_DEF`),
    MID: getRule(`${prefix}_MID`),
    FWD: getRule(`${prefix}_FWD`),
  });
  return {
    longPlayMinutes: getRule('long_play_limit'),
    shortPlayPoints: getRule('short_play'),
    longPlayPoints: getRule('long_play'),
    goalPoints: getRuleByPosition('goals_scored'),
    assistPoints: getRule('assists'),
    cleanSheetPoints: getRuleByPosition('clean_sheets'),
    goalsConcededPerDeduction: getRule('concede_limit'),
    goalsConcededPoints: getRuleByPosition('goals_conceded'),
    savesPerAward: getRule('saves_limit'),
    savePoints: getRule('saves'),
    defensiveActionThreshold: getRuleByPosition('defensive_contribution_limit'),
    defensiveContributionPoints: getRuleByPosition('defensive_contribution'),
    penaltySavedPoints: getRule('penalties_saved'),
    penaltyMissedPoints: getRule('penalties_missed'),
    yellowCardPoints: getRule('yellow_cards'),
    redCardPoints: getRule('red_cards'),
    ownGoalPoints: getRule('own_goals'),
  };
}

export function mapCatalog(bootstrap: FeedBootstrap): Catalog {
  const gameweeks = bootstrap.events.data.map(event => ({
    id: event.id,
    deadlineAt: event.deadline_time,
    waiversAt: event.waivers_time,
  }));
  return {
    // The feed has no season field.
    season: Math.min(...gameweeks.map(({ deadlineAt }) => new Date(deadlineAt).getUTCFullYear())),
    rules: mapScoringRules(bootstrap.settings.scoring),
    clubs: bootstrap.teams.map(team => ({
      id: team.id,
      code: team.code,
      name: team.name,
      shortName: team.short_name,
    })),
    players: bootstrap.elements.flatMap(element => mapPlayer(element) ?? []),
    gameweeks,
    upcomingFixtures: Object.values(bootstrap.fixtures).flat().map(mapFixture),
  };
}
