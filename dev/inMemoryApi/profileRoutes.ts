import type { TeamSearchResult } from '@data/api/types';
import { isSameWatchItem, type WatchItem } from '@data/stores/watchlistStore';
import { MAX_TEAM_COUNT } from '@domain/limits';
import type { ApiState } from './apiState';
import { MATCHDAY_TIME } from './fixtures/teams';
import { defineRoute, throwRequestError } from './route';

export function presentTeamLink(team: TeamSearchResult, currentSeason: number) {
  const isExpired = team.season !== currentSeason;
  return {
    ...team,
    id: `link-${team.entryId}`,
    isExpired,
    isActive: false,
    addedAt: MATCHDAY_TIME,
  };
}

export function presentWatchItem(item: WatchItem) {
  return { ...item, lastOwnerEntryId: null, createdAt: MATCHDAY_TIME };
}

function listTeamLinks({ profile, season }: ApiState) {
  return { teamLinks: profile.teams.map(team => presentTeamLink(team, season)) };
}

function listWatchItems({ profile }: ApiState) {
  return { items: profile.watchItems.map(presentWatchItem) };
}

export const PROFILE_ROUTES = [
  defineRoute<'listTeamLinks'>('GET /team-links', ({ state }) => listTeamLinks(state)),

  defineRoute<'addTeamLink'>('POST /team-links', ({ state, body }) => {
    const team =
      state.teams.find(({ entryId }) => entryId === body.entryId) ??
      throwRequestError(404, 'teamNotFound');
    const otherTeams = state.profile.teams.filter(({ entryId }) => entryId !== body.entryId);
    if (otherTeams.length >= MAX_TEAM_COUNT) {
      throwRequestError(409, 'teamLimitReached');
    }
    state.profile.teams = [...otherTeams, team];
    return listTeamLinks(state);
  }),

  defineRoute<'removeTeamLink'>('DELETE /team-links', ({ state, query }) => {
    const { profile } = state;
    profile.teams = profile.teams.filter(({ entryId }) => entryId !== Number(query.entryId));
    profile.watchItems = profile.watchItems.filter(item =>
      profile.teams.some(team => team.leagueId === item.leagueId),
    );
    return listTeamLinks(state);
  }),

  defineRoute<'getWatchlist'>('GET /watchlist', ({ state }) => listWatchItems(state)),

  defineRoute<'addWatchItem'>('POST /watchlist', ({ state, body: { leagueId, playerId } }) => {
    const player =
      state.players.find(({ id }) => id === playerId) ?? throwRequestError(404, 'playerNotFound');
    const ownerTeamName = player.owner?.teamName ?? null;
    const item = { leagueId, playerId, player, ownerTeamName, isLocked: player.isLocked };
    const otherItems = state.profile.watchItems.filter(other => !isSameWatchItem(other, item));
    state.profile.watchItems = [...otherItems, item];
    return listWatchItems(state);
  }),

  defineRoute<'removeWatchItem'>('DELETE /watchlist', ({ state, query }) => {
    const key = { leagueId: Number(query.leagueId), playerId: Number(query.playerId) };
    state.profile.watchItems = state.profile.watchItems.filter(item => !isSameWatchItem(item, key));
    return listWatchItems(state);
  }),

  defineRoute<'getPrefs'>('GET /prefs', ({ state }) => state.profile.prefs),

  defineRoute<'updatePrefs'>('PUT /prefs', ({ state: { profile }, body }) => {
    profile.prefs = { ...profile.prefs, ...body };
    return profile.prefs;
  }),
];
