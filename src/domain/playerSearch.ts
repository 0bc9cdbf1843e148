import { deburr } from 'es-toolkit/string';

function toSearchKey(text: string): string {
  return deburr(text.toLowerCase()).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Matches any part of a name, ignoring case, accents, punctuation and spaces. */
export function filterByName<Player extends { name: string }>(
  players: Player[],
  searchText: string,
): Player[] {
  const searchKey = toSearchKey(searchText);
  if (searchKey === '') {
    return players;
  }
  return players.filter(player => toSearchKey(player.name).includes(searchKey));
}
