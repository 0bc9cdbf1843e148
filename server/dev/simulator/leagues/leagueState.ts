import { invariant } from 'es-toolkit';
import type { Player } from '../football/players.js';
import type { Entry, League } from './leagueCatalog.js';

export interface Swap {
  inPlayer: Player;
  outPlayer: Player;
}

export interface Result {
  /** The 15 picks after the official subs. */
  picks: Player[];
  subs: Swap[];
  score: number;
}

export interface Team extends Entry {
  /** In draft order; an incoming player inherits the outgoing player's index. */
  squad: Player[];
  /** The 15 picks as the manager chose them, per started gameweek. */
  lineups: Player[][];
  /** One per settled gameweek. */
  results: Result[];
}

export interface Transaction extends Swap {
  team: Team;
  gameweekId: number;
  addedAt: number;
  /** Waiver claim or free-agent move. */
  kind: 'w' | 'f';
  /** Accepted, or denied because the incoming (`di`) or outgoing (`do`) player had moved. */
  result: 'a' | 'di' | 'do';
  index: number | null;
  priority: number | null;
}

/** `inPlayer` goes to `offeringTeam`. */
interface Trade extends Swap {
  offeringTeam: Team;
  receivingTeam: Team;
  gameweekId: number;
  acceptedAt: number;
}

export interface LeagueState {
  league: League;
  teams: Team[];
  draftChoices: { team: Team; player: Player }[];
  owners: Map<Player, Team>;
  /** Dropped players, who cannot be signed before the next waivers. */
  lockedPlayers: Set<Player>;
  transactions: Transaction[];
  trades: Trade[];
}

export function createLeagueState(league: League): LeagueState {
  return {
    league,
    teams: league.entries.map(entry => ({ squad: [], lineups: [], results: [], ...entry })),
    draftChoices: [],
    owners: new Map(),
    lockedPlayers: new Set(),
    transactions: [],
    trades: [],
  };
}

export function getTeam(state: LeagueState, entryId: number): Team {
  const team = state.teams.find(candidate => candidate.entryId === entryId);
  invariant(team, `League ${state.league.id} has no entry ${entryId}`);
  return team;
}

export function isFreeAgent(state: LeagueState, player: Player): boolean {
  return !state.owners.has(player) && !state.lockedPlayers.has(player);
}

export function replaceSquadPlayer(state: LeagueState, team: Team, { inPlayer, outPlayer }: Swap) {
  team.squad[team.squad.indexOf(outPlayer)] = inPlayer;
  state.owners.set(inPlayer, team);
}

export function recordTransaction(state: LeagueState, transaction: Transaction) {
  state.transactions.push(transaction);
  if (transaction.result === 'a') {
    replaceSquadPlayer(state, transaction.team, transaction);
    state.owners.delete(transaction.outPlayer);
    state.lockedPlayers.add(transaction.outPlayer);
  }
}

export function recordFreeAgentMove(
  state: LeagueState,
  move: Omit<Transaction, 'kind' | 'result' | 'index' | 'priority'>,
) {
  recordTransaction(state, { kind: 'f', result: 'a', index: null, priority: null, ...move });
}
