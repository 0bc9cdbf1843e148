import { invariant } from 'es-toolkit';
import type { SimulatedClock } from '../simulatedClock.js';
import type { Availability } from './football/availability.js';
import { getLeagueId } from './leagues/leagueCatalog.js';
import { getTeam, isFreeAgent, recordFreeAgentMove } from './leagues/leagueState.js';
import type { World } from './world.js';

const AVAILABILITY_DEFAULTS = {
  a: { chance: 100, news: '' },
  d: { chance: 50, news: 'Knock - 50% chance of playing' },
  i: { chance: 0, news: 'Hamstring injury - Unknown return date' },
  s: { chance: 0, news: 'Suspended for three matches' },
  u: { chance: 0, news: 'Has left the club' },
  n: { chance: 0, news: 'Not eligible for the next match' },
};

interface ScriptedMove {
  entryId: number;
  inPlayerId?: number;
  outPlayerId?: number;
}

/** Changes availability and ownership at the clock's time. */
export function createSquadScripting(world: World, clock: SimulatedClock) {
  /** Overrides the player's seeded news. It affects his minutes from the next deadline on. */
  function setAvailability(
    playerId: number,
    availability: Pick<Availability, 'status'> & Partial<Availability>,
  ) {
    world.season.addAvailabilityReport(world.season.getPlayer(playerId), {
      ...AVAILABILITY_DEFAULTS[availability.status],
      ...availability,
      reportedAt: clock.getTime(),
    });
  }

  /** An omitted player defaults to the best free agent or the worst squad member in the position. */
  function signFreeAgent({ entryId, inPlayerId, outPlayerId }: ScriptedMove) {
    const { season, leagues } = world;
    const time = clock.getTime();
    const leagueId = getLeagueId(entryId);
    const currentState = leagues.getState(leagueId, time);
    const gameweek = season.findNextGameweek(time);
    const givenPlayerId = inPlayerId ?? outPlayerId;
    invariant(gameweek, 'The season has no further gameweek to sign a player for');
    invariant(givenPlayerId, 'inPlayerId or outPlayerId is required');

    const { position } = season.getPlayer(givenPlayerId);
    const listCandidates = (playerId?: number) =>
      season.playersByDraftRank.filter(
        player =>
          player.position === position && (playerId === undefined || player.id === playerId),
      );
    const { squad } = getTeam(currentState, entryId);
    const inPlayer = listCandidates(inPlayerId).find(player => isFreeAgent(currentState, player));
    const outPlayer = listCandidates(outPlayerId).findLast(player => squad.includes(player));
    invariant(inPlayer, `inPlayerId is not a free agent in league ${leagueId}`);
    invariant(outPlayer, `outPlayerId is not a ${position} of entry ${entryId}`);

    const move = { inPlayer, outPlayer, gameweekId: gameweek.id, addedAt: time };
    leagues.addStep(leagueId, {
      time,
      apply: state => recordFreeAgentMove(state, { ...move, team: getTeam(state, entryId) }),
    });
    return { inPlayerId: inPlayer.id, outPlayerId: outPlayer.id };
  }

  return { setAvailability, signFreeAgent };
}
