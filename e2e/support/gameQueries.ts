import { invariant, sumBy } from 'es-toolkit';
import { listPlayersContract } from '../../server/src/http/contracts/players.js';
import type { Backend } from './backend.js';
import { USER_TEAM } from './teams.js';

type LineupPick = ReturnType<Backend['feed']['getLineup']>[number];

export function findRequired<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): Item {
  const item = items.find(isMatch);
  invariant(item, `The simulated season has no item that satisfies ${isMatch.toString()}`);
  return item;
}

export function getLeagueEntry({ feed }: Backend, entryId: number) {
  const { entries } = feed.getLeague(USER_TEAM.leagueId);
  return findRequired(entries, entry => entry.entryId === entryId);
}

export function getOpponent(backend: Backend) {
  return getLeagueEntry(backend, backend.feed.getOpponentEntryId(USER_TEAM.entryId));
}

export function listStarters({ feed }: Backend): LineupPick[] {
  return feed.getLineup(USER_TEAM.entryId).filter(pick => pick.isStarter);
}

/** The simulated lineup's first substitutes are defenders, so no formation rule skips one. */
function splitOutfieldBench(backend: Backend) {
  const absentCount = listStarters(backend).filter(
    pick => pick.fixtureState === 'finished' && pick.minutes === 0,
  ).length;
  const bench = backend.feed
    .getLineup(USER_TEAM.entryId)
    .filter(pick => !pick.isStarter && pick.position !== 'GK');
  return { usedPicks: bench.slice(0, absentCount), unusedPicks: bench.slice(absentCount) };
}

export function getNextSubstitute(backend: Backend): LineupPick {
  return findRequired(splitOutfieldBench(backend).unusedPicks, pick => pick.minutes > 0);
}

/** The user's score on Saturday, from the feed's points rather than from the server under test. */
export function computeExpectedScore(backend: Backend): number {
  const picks = [...listStarters(backend), ...splitOutfieldBench(backend).usedPicks];
  return sumBy(picks, pick => pick.points);
}

/** The first rows of the Free Agents tab. */
export async function fetchTopFreeAgents({ api }: Backend, { leagueId } = USER_TEAM) {
  const { players } = await api.call(listPlayersContract, { query: { leagueId } });
  const [first, second, third] = players;
  invariant(first && second && third, `League ${leagueId} has fewer than 3 free agents`);
  return [first, second, third] as const;
}
