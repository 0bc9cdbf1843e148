import { range, sum } from 'es-toolkit';
import { takeMatching } from '../../../src/lib/takeMatching.js';
import type { Player } from '../football/players.js';
import type { Random } from '../random.js';
import type { LeagueState, Team } from './leagueState.js';

export const SQUAD_QUOTAS = { GK: 2, DEF: 5, MID: 5, FWD: 3 };
export const SQUAD_SIZE = sum(Object.values(SQUAD_QUOTAS));
const SHORTLIST_SIZE = 5;

function hasVacancy({ squad }: Team, { position }: Player): boolean {
  return squad.filter(player => player.position === position).length < SQUAD_QUOTAS[position];
}

/** A snake draft in which each manager takes one of the best players left. */
export function runDraft(state: LeagueState, playersByDraftRank: Player[], random: Random) {
  const draftOrder = random.shuffleItems(state.teams);
  for (const roundIndex of range(SQUAD_SIZE)) {
    for (const team of roundIndex % 2 === 0 ? draftOrder : draftOrder.toReversed()) {
      const shortlist = takeMatching(
        playersByDraftRank,
        SHORTLIST_SIZE,
        candidate => !state.owners.has(candidate) && hasVacancy(team, candidate),
      );
      const player = random.pickItem(shortlist);
      team.squad.push(player);
      state.owners.set(player, team);
      state.draftChoices.push({ team, player });
    }
  }
}
