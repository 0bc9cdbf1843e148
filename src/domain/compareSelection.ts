const COMPARED_PLAYER_COUNT = 2;

export function isCompareComplete(playerIds: number[]): playerIds is [number, number] {
  return playerIds.length === COMPARED_PLAYER_COUNT;
}

/** Selecting a third player starts a new comparison. */
export function toggleComparedPlayer(playerIds: number[], playerId: number): number[] {
  if (playerIds.includes(playerId)) {
    return playerIds.filter(id => id !== playerId);
  }
  return isCompareComplete(playerIds) ? [playerId] : [...playerIds, playerId];
}
