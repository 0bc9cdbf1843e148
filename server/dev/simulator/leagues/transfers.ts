import type { Position } from '../../../src/domain/season.js';
import { MINUTE_MS } from '../../../src/domain/durations.js';
import { takeMatching } from '../../../src/lib/takeMatching.js';
import { getItem, sortByScoreDescending } from '../collections.js';
import type { Gameweek } from '../football/calendar.js';
import type { Player } from '../football/players.js';
import type { Random } from '../random.js';
import {
  isFreeAgent,
  recordFreeAgentMove,
  recordTransaction,
  replaceSquadPlayer,
  type LeagueState,
  type Swap,
  type Team,
  type Transaction,
} from './leagueState.js';
import type { Ratings } from './ratings.js';
import { listWaiverOrder } from './standings.js';

const FREE_AGENT_MOVE_PROBABILITY = 0.15;

export interface GameweekContext {
  state: LeagueState;
  gameweek: Gameweek;
  ratings: Ratings;
  random: Random;
}

interface Claim extends Swap {
  priority: number;
  addedAt: number;
}

function listWeakestPlayers({ ratings, random }: GameweekContext, team: Team): Player[] {
  return sortByScoreDescending(
    team.squad,
    player => -ratings.getSquadValue(player) * random.drawFloat(0.8, 1.2),
  );
}

function listTargets({ state, ratings, random }: GameweekContext, position: Position): Player[] {
  return random.shuffleItems(
    takeMatching(ratings.rankedPlayersByPosition[position], state.teams.length, player =>
      isFreeAgent(state, player),
    ),
  );
}

/** A manager lists up to three alternatives for each player to replace. */
function generateClaims(context: GameweekContext, team: Team): Claim[] {
  const { state, gameweek, random } = context;
  const addedAt = gameweek.waiversAt - random.drawInteger(5, 2_000) * MINUTE_MS;
  return listWeakestPlayers(context, team)
    .slice(0, random.drawPoisson(state.league.waiverActivity))
    .flatMap(outPlayer =>
      listTargets(context, outPlayer.position)
        .slice(0, random.drawInteger(1, 3))
        .map(inPlayer => ({ inPlayer, outPlayer })),
    )
    .map((swap, index) => ({ priority: index + 1, addedAt, ...swap }));
}

function judgeClaim(state: LeagueState, team: Team, claim: Claim): Transaction['result'] {
  if (state.owners.has(claim.inPlayer)) {
    return 'di';
  }
  return team.squad.includes(claim.outPlayer) ? 'a' : 'do';
}

/** A manager's claims are tried in priority order; a success sends him to the end of the queue. */
export function processWaivers(context: GameweekContext) {
  const { state, gameweek } = context;
  state.lockedPlayers.clear();
  if (state.league.gameweeksWithoutClaims.includes(gameweek.id)) {
    return;
  }

  const queue = listWaiverOrder(state).map(team => ({
    team,
    claims: generateClaims(context, team),
  }));
  let index = 0;
  for (const { team, claims } of queue) {
    for (const [claimIndex, claim] of claims.entries()) {
      const result = judgeClaim(state, team, claim);
      index += 1;
      recordTransaction(state, {
        kind: 'w',
        team,
        gameweekId: gameweek.id,
        result,
        index,
        ...claim,
      });
      if (result === 'a') {
        queue.push({ team, claims: claims.slice(claimIndex + 1) });
        break;
      }
    }
  }
}

export function signFreeAgents(context: GameweekContext, addedAt: number) {
  const { state, gameweek, random } = context;
  for (const team of state.teams.filter(() => random.drawBoolean(FREE_AGENT_MOVE_PROBABILITY))) {
    const outPlayer = getItem(listWeakestPlayers(context, team), 0);
    const inPlayer = getItem(listTargets(context, outPlayer.position), 0);
    recordFreeAgentMove(state, { team, inPlayer, outPlayer, gameweekId: gameweek.id, addedAt });
  }
}

export function tradeMidfielders({ state, gameweek, random }: GameweekContext, acceptedAt: number) {
  const pickMidfielder = ({ squad }: Team) =>
    random.pickItem(squad.filter(player => player.position === 'MID'));
  const offeringTeam = getItem(state.teams, 0);
  const receivingTeam = getItem(state.teams, 1);
  const outPlayer = pickMidfielder(offeringTeam);
  const inPlayer = pickMidfielder(receivingTeam);

  replaceSquadPlayer(state, offeringTeam, { inPlayer, outPlayer });
  replaceSquadPlayer(state, receivingTeam, { inPlayer: outPlayer, outPlayer: inPlayer });
  state.trades.push({
    offeringTeam,
    receivingTeam,
    inPlayer,
    outPlayer,
    gameweekId: gameweek.id,
    acceptedAt,
  });
}
