import { getItem } from '../collections.js';
import { GAMEWEEK_COUNT } from '../football/calendar.js';
import type { Season } from '../football/season.js';
import type { League } from '../leagues/leagueCatalog.js';
import { getDraftTime } from '../leagues/leagueHistory.js';
import type { LeagueState } from '../leagues/leagueState.js';
import {
  getAverageLeagueEntryId,
  hasAverageEntry,
  listLeagueMatches,
  listWaiverOrder,
  type LeagueMatch,
} from '../leagues/standings.js';
import { formatInstant } from './formatInstant.js';
import { presentClassicStandings, presentHeadToHeadStandings } from './standingsResponse.js';

function getTransactionMode(season: Season, league: League, time: number) {
  if (!league.isDrafted) {
    return 'not-drafted';
  }
  const nextGameweek = season.findNextGameweek(time);
  if (!nextGameweek) {
    return 'finished';
  }
  if (time < nextGameweek.waiversAt) {
    return 'waivers';
  }
  return time < nextGameweek.waiversProcessedAt ? 'processing' : 'free-agency';
}

function presentLeague(season: Season, league: League, time: number) {
  const draftAt = league.isDrafted
    ? getDraftTime(season)
    : season.getGameweek(GAMEWEEK_COUNT).waiversAt;
  return {
    id: league.id,
    name: league.name,
    scoring: league.scoring,
    admin_entry: getItem(league.entries, 0).entryId,
    closed: league.isDrafted,
    draft_dt: formatInstant(draftAt),
    draft_status: league.isDrafted ? 'post' : 'pre',
    ko_rounds: 0,
    start_event: 1,
    stop_event: GAMEWEEK_COUNT,
    trades: 'y',
    transaction_mode: getTransactionMode(season, league, time),
  };
}

function presentLeagueEntries(state: LeagueState) {
  const waiverOrder = listWaiverOrder(state);
  const entries = state.teams.map(team => ({
    id: team.leagueEntryId,
    entry_id: team.entryId,
    entry_name: team.teamName,
    player_first_name: team.manager.firstName,
    player_last_name: team.manager.lastName,
    short_name: team.manager.firstName.charAt(0) + team.manager.lastName.charAt(0),
    waiver_pick: state.league.isDrafted ? waiverOrder.indexOf(team) + 1 : null,
  }));
  const averageEntry = {
    id: getAverageLeagueEntryId(state.league),
    entry_id: null,
    entry_name: null,
    player_first_name: null,
    player_last_name: null,
    short_name: 'AV',
    waiver_pick: null,
  };
  return hasAverageEntry(state.league) ? [...entries, averageEntry] : entries;
}

function presentMatch({ gameweek, sides: [first, second] }: LeagueMatch, time: number) {
  return {
    event: gameweek.id,
    started: gameweek.startedAt <= time,
    finished: gameweek.settledAt <= time,
    league_entry_1: first.leagueEntryId,
    league_entry_1_points: first.points,
    league_entry_2: second.leagueEntryId,
    league_entry_2_points: second.points,
    winning_league_entry: null,
    winning_method: null,
  };
}

export function presentLeagueDetails(season: Season, state: LeagueState, time: number) {
  const { league } = state;
  const details = {
    league: presentLeague(season, league, time),
    league_entries: presentLeagueEntries(state),
  };
  if (league.scoring === 'm') {
    return details;
  }
  if (!league.isDrafted) {
    return { ...details, matches: [], standings: [] };
  }
  if (league.scoring === 'c') {
    return { ...details, standings: presentClassicStandings(season, state, time) };
  }
  const matches = listLeagueMatches(season, state, time);
  const leagueEntryIds = details.league_entries.map(entry => entry.id);
  return {
    ...details,
    matches: matches.map(match => presentMatch(match, time)),
    standings: presentHeadToHeadStandings(leagueEntryIds, matches, time),
  };
}
