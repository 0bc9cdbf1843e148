import type { AlertLeague } from '../../src/domain/alerts/detector.js';
import { createLiveDetector } from '../../src/domain/alerts/liveAlerts.js';
import type { LiveUpdate } from '../../src/domain/alerts/matchupChange.js';
import type { TeamAlert } from '../../src/domain/alerts/teamAlert.js';
import type { LiveUpdatedEvent, ScoringIncident } from '../../src/domain/feedEvents.js';
import { indexByEntryId } from '../../src/domain/ingestion/lineups.js';
import type { LeagueMatch } from '../../src/domain/league.js';
import { getGameweekProgress } from '../../src/domain/scoring/gameweekProgress.js';
import { buildEntry, buildLeague, buildMatch } from './leagueBuilders.js';
import {
  buildSeasonForSquads,
  buildSquad,
  PLAYING,
  type Squad,
  type SquadOptions,
} from './lineupBuilders.js';

/** One poll in a league of entries 1 and 2. A slot that is not given is in play, on 1 point. */
export interface PollScenario {
  team?: SquadOptions;
  opponent?: SquadOptions;
  /** What was different before the poll. */
  before?: Pick<PollScenario, 'team' | 'opponent'>;
  event?: Partial<LiveUpdatedEvent>;
  /** Empty for a classic league. */
  matches?: LeagueMatch[];
  /** The entry whose lineup is not stored. */
  missingEntryId?: number;
}

function buildSquads({ team, opponent }: PollScenario): Squad[] {
  return [team, opponent].map((options, index) =>
    buildSquad({ entryId: index + 1, otherSlots: PLAYING, ...options }),
  );
}

export function getFixtureId(playerId: number): number {
  return playerId * 10;
}

export function buildIncident(
  playerId: number,
  overrides: Partial<ScoringIncident> = {},
): ScoringIncident {
  const fixtureId = getFixtureId(playerId);
  return {
    fixtureId,
    playerId,
    stat: 'goals',
    change: 'added',
    incidentNumber: 1,
    count: 1,
    ...overrides,
  };
}

export function buildAlertLeague(squads = buildSquads({}), matches = [buildMatch()]): AlertLeague {
  const lineups = squads.map(squad => squad.lineup);
  return {
    league: buildLeague({ matches, entries: lineups.map(({ entryId }) => buildEntry(entryId)) }),
    lineups: indexByEntryId(lineups),
    squadByEntryId: new Map(lineups.map(lineup => [lineup.entryId, lineup.playerIds])),
    moves: { transactions: [], trades: [] },
  };
}

export function buildLiveUpdate(scenario: PollScenario): LiveUpdate {
  const season = buildSeasonForSquads(buildSquads(scenario));
  const previousSeason = buildSeasonForSquads(buildSquads({ ...scenario, ...scenario.before }));
  return {
    season,
    progress: getGameweekProgress(season, 1),
    previousProgress: getGameweekProgress(previousSeason, 1),
    event: {
      type: 'liveUpdated',
      gameweek: 1,
      observationGapMs: 10_000,
      incidents: [],
      lineupsConfirmedFixtureIds: [],
      finishedFixtureIds: [],
      changedPlayerIds: [],
      ...scenario.event,
    },
  };
}

/** The alerts that the poll raises for entry 1. */
export function detectLiveAlerts(scenario: PollScenario): TeamAlert[] {
  const league = buildAlertLeague(buildSquads(scenario), scenario.matches);
  const lineups = indexByEntryId(
    [...league.lineups.values()].filter(({ entryId }) => entryId !== scenario.missingEntryId),
  );
  return createLiveDetector(buildLiveUpdate(scenario))({ ...league, lineups })(1);
}
