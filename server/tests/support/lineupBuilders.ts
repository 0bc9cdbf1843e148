import type { Lineup, Substitution } from '../../src/domain/league.js';
import {
  getTeamMatchup,
  scoreLeague,
  type LeagueScores,
  type TeamMatchup,
} from '../../src/domain/matchup/leagueScores.js';
import { getGameweekProgress } from '../../src/domain/scoring/gameweekProgress.js';
import type { ScoredLineup } from '../../src/domain/scoring/scoredLineup.js';
import { scoreLineup } from '../../src/domain/scoring/scoreLineup.js';
import type {
  Fixture,
  FixturePerformance,
  Player,
  PlayerGameweek,
  Position,
  SeasonSnapshot,
} from '../../src/domain/season.js';
import { buildMatch } from './leagueBuilders.js';
import {
  buildFixture,
  buildGameweekStats,
  buildPerformance,
  buildPlayer,
  buildPlayerGameweek,
  buildSeasonSnapshot,
} from './seasonBuilders.js';

const OUTFIELD_POSITIONS = ['DEF', 'MID', 'FWD'] as const;
const SQUAD_COUNT_BY_POSITION = { DEF: 5, MID: 5, FWD: 3 };

/** One player in one fixture. */
export interface Appearance extends Partial<FixturePerformance> {
  state: Fixture['state'];
  kickoffAt?: string;
  /** Defaults to the player's minutes. */
  fixtureMinute?: number;
}

export const PLAYED: Appearance = { state: 'finished', minutes: 90, points: 2 };
export const PLAYING: Appearance = { state: 'live', minutes: 30, points: 1 };
export const ABSENT: Appearance = { state: 'finished', minutes: 0, points: 0 };
export const LEFT_OUT: Appearance = { state: 'live', minutes: 0, points: 0 };
export const TO_PLAY: Appearance = { state: 'scheduled', minutes: 0, points: 0 };

export interface SquadOptions {
  entryId?: number;
  formation?: `${number}-${number}-${number}`;
  /** Positions of slots 13 to 15. Slot 12 is the second goalkeeper. */
  outfieldBench?: Position[];
  /** By slot. An array is a blank or a double gameweek. */
  slots?: Record<number, Appearance | Appearance[]>;
  otherSlots?: Appearance;
  officialSubs?: Substitution[] | null;
}

/** A lineup with its football data. Each player has a club and fixtures of his own. */
export interface Squad {
  lineup: Lineup;
  members: { player: Player; fixtures: Fixture[]; stats: PlayerGameweek }[];
}

export function getPlayerIdAtSlot(slot: number, entryId = 1): number {
  return entryId * 100 + slot;
}

export function buildSubstitution(outSlot: number, inSlot: number, entryId = 1): Substitution {
  return {
    outPlayerId: getPlayerIdAtSlot(outSlot, entryId),
    inPlayerId: getPlayerIdAtSlot(inSlot, entryId),
  };
}

function listPositions({ formation = '4-4-2', outfieldBench }: SquadOptions): Position[] {
  const starterCounts = formation.split('-').map(Number);
  const groups = OUTFIELD_POSITIONS.map(position =>
    Array<Position>(SQUAD_COUNT_BY_POSITION[position]).fill(position),
  );
  const starters = groups.flatMap((group, index) => group.slice(0, starterCounts[index]));
  const substitutes = groups.flatMap((group, index) => group.slice(starterCounts[index]));
  return ['GK', ...starters, 'GK', ...(outfieldBench ?? substitutes)];
}

function buildMember(id: number, position: Position, appearances: Appearance[]) {
  const fixtures: Fixture[] = [];
  const performances: FixturePerformance[] = [];
  for (const [index, appearance] of appearances.entries()) {
    const { state, kickoffAt, fixtureMinute, ...overrides } = appearance;
    const performance = buildPerformance({ fixtureId: id * 10 + index, ...overrides });
    performances.push(performance);
    fixtures.push(
      buildFixture({
        id: performance.fixtureId,
        homeClubId: id,
        state,
        minute: state === 'scheduled' ? null : (fixtureMinute ?? performance.minutes),
        ...(kickoffAt ? { kickoffAt } : {}),
      }),
    );
  }
  const startCount = performances.filter(({ minutes }) => minutes > 0).length;
  return {
    player: buildPlayer({ id, clubId: id, position }),
    fixtures,
    stats: buildPlayerGameweek({ playerId: id, clubId: id, fixtures: performances, startCount }),
  };
}

export function buildSquad(options: SquadOptions = {}): Squad {
  const { entryId = 1, slots = {}, otherSlots = PLAYED, officialSubs = null } = options;
  const members = listPositions(options).map((position, index) => {
    const slot = index + 1;
    const appearances = [slots[slot] ?? otherSlots].flat();
    return buildMember(getPlayerIdAtSlot(slot, entryId), position, appearances);
  });
  const playerIds = members.map(member => member.player.id);
  return { lineup: { entryId, gameweek: 1, playerIds, officialSubs }, members };
}

/** A season whose gameweek 1 holds the players and fixtures of `squads`. */
export function buildSeasonForSquads(squads: Squad[], { isSettled = false } = {}): SeasonSnapshot {
  const members = squads.flatMap(squad => squad.members);
  const fixtures = members.flatMap(member => member.fixtures);
  const playerStats = members.map(member => member.stats);
  return buildSeasonSnapshot({
    status: { isCurrentGameweekFinished: isSettled },
    players: members.map(member => member.player),
    fixtures,
    gameweekStats: [buildGameweekStats({ isSettled, fixtures, playerStats })],
  });
}

export function buildScoredLineup(options: SquadOptions = {}): ScoredLineup {
  const squad = buildSquad(options);
  return scoreLineup(squad.lineup, getGameweekProgress(buildSeasonForSquads([squad]), 1));
}

/** Gameweek 1 of a league with one squad for each of `teams`, whose entry ids start at 1. */
export function buildLeagueScores(
  teams: SquadOptions[],
  { matches = [buildMatch()], isSettled = false } = {},
): LeagueScores {
  const squads = teams.map((options, index) => buildSquad({ ...options, entryId: index + 1 }));
  const progress = getGameweekProgress(buildSeasonForSquads(squads, { isSettled }), 1);
  return scoreLeague({ matches, lineups: squads.map(squad => squad.lineup) }, progress);
}

/** Entry 1 against entry 2, from the side of entry 1. */
export function buildMatchup(team: SquadOptions, opponent: SquadOptions = {}): TeamMatchup {
  return getTeamMatchup(buildLeagueScores([team, opponent]), 1);
}

/** A team whose players are all done and total `score`. */
export function buildFinishedTeam(score: number): SquadOptions {
  return { slots: { 1: { ...PLAYED, points: score } }, otherSlots: { ...PLAYED, points: 0 } };
}
