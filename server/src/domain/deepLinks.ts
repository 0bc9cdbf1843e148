function getTeamLink(entryId: number, path: string): string {
  return `draftside://team/${entryId}/${path}`;
}

export function getMatchupLink(entryId: number): string {
  return getTeamLink(entryId, 'matchup');
}

export function getReviewLink(entryId: number, gameweek: number): string {
  return getTeamLink(entryId, `review/${gameweek}`);
}

export function getWaiversLink(entryId: number, gameweek: number): string {
  return getTeamLink(entryId, `waivers/${gameweek}`);
}

export function getPlayerLink(entryId: number, playerId: number): string {
  return getTeamLink(entryId, `player/${playerId}`);
}
