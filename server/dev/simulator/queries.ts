import { invariant } from 'es-toolkit';
import type { SimulatedClock } from '../simulatedClock.js';
import { getItem } from './collections.js';
import { listClubFixtures, type Fixture, type Gameweek } from './football/calendar.js';
import type { Player } from './football/players.js';
import { getLeagueId } from './leagues/leagueCatalog.js';
import { getTeam, isFreeAgent } from './leagues/leagueState.js';
import { settleLineup, STARTER_COUNT } from './leagues/lineups.js';
import { listPairings } from './leagues/standings.js';
import type { World } from './world.js';

export type Queries = ReturnType<typeof createQueries>;

function getFixtureState(fixtures: Fixture[], time: number) {
  if (fixtures.length === 0) {
    return 'none';
  }
  const unfinishedFixture = fixtures.find(fixture => time < fixture.finalWhistleAt);
  if (!unfinishedFixture) {
    return 'finished';
  }
  return time < unfinishedFixture.kickoffAt ? 'scheduled' : 'live';
}

/** Reads the simulated game at the clock's time. `gameweekId` defaults to the current gameweek. */
export function createQueries(world: World, clock: SimulatedClock) {
  const getLeagueState = (leagueId: number) => world.leagues.getState(leagueId, clock.getTime());
  const getEntryTeam = (entryId: number) => getTeam(getLeagueState(getLeagueId(entryId)), entryId);

  function getGameweek(gameweekId?: number): Gameweek {
    const { season } = world;
    return season.getGameweek(gameweekId ?? season.findCurrentGameweek(clock.getTime())?.id ?? 1);
  }

  function describePlayer(player: Player, gameweek = getGameweek()) {
    const time = clock.getTime();
    const { matches, getStats } = world.season.getGameweekState(gameweek, time);
    return {
      id: player.id,
      name: player.lastName,
      position: player.position,
      clubId: player.club.id,
      status: world.season.getAvailability(player, time).status,
      fixtureState: getFixtureState(listClubFixtures(gameweek, player.club), time),
      isOnPitch: matches.some(({ performances }) =>
        performances.some(performance => performance.player === player && performance.isOnPitch),
      ),
      minutes: getStats(player).minutes,
      points: getStats(player).total_points,
    } as const;
  }

  /** The lineup as the manager picked it, without subs. */
  function getLineup(entryId: number, gameweekId?: number) {
    const gameweek = getGameweek(gameweekId);
    return getItem(getEntryTeam(entryId).lineups, gameweek.id - 1).map((player, index) => ({
      ...describePlayer(player, gameweek),
      slot: index + 1,
      isStarter: index < STARTER_COUNT,
    }));
  }

  /** The result that the feed publishes at settlement, unless more is scripted before then. */
  function getOfficialResult(entryId: number, gameweekId?: number) {
    const gameweek = getGameweek(gameweekId);
    const { score, subs } = settleLineup(
      getItem(getEntryTeam(entryId).lineups, gameweek.id - 1),
      world.season.getGameweekState(gameweek, gameweek.settledAt),
    );
    return {
      score,
      subs: subs.map(sub => ({ outPlayerId: sub.outPlayer.id, inPlayerId: sub.inPlayer.id })),
    };
  }

  function getOpponentEntryId(entryId: number, gameweekId?: number): number {
    const state = getLeagueState(getLeagueId(entryId));
    const team = getTeam(state, entryId);
    const opponent = listPairings(state, getGameweek(gameweekId).id)
      .find(pairing => pairing.includes(team))
      ?.find(participant => participant !== team);
    invariant(
      state.league.scoring === 'h' && opponent && opponent !== 'average',
      `Entry ${entryId} has no opposing team`,
    );
    return opponent.entryId;
  }

  /** In draft rank order. Locked players are excluded. */
  function listFreeAgents(leagueId: number) {
    const state = getLeagueState(leagueId);
    return world.season.playersByDraftRank
      .filter(player => isFreeAgent(state, player))
      .map(player => describePlayer(player));
  }

  return {
    getGameweek,
    getLeague: (leagueId: number) => getLeagueState(leagueId).league,
    getSquad: (entryId: number) =>
      getEntryTeam(entryId).squad.map(player => describePlayer(player)),
    getLineup,
    getOfficialResult,
    getOpponentEntryId,
    listFreeAgents,
  };
}
