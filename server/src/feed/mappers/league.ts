import { sortBy } from 'es-toolkit';
import {
  AVERAGE_ENTRY_ID,
  type League,
  type LeagueEntry,
  type LeagueMatch,
  type LeagueScoring,
  type OfficialStanding,
} from '../../domain/league.js';
import type {
  FeedLeagueDetails,
  FeedLeagueEntry,
  FeedMatch,
  FeedStanding,
} from '../schemas/league.js';

const SCORING_BY_CODE: Partial<Record<string, LeagueScoring>> = { h: 'h2h', c: 'classic' };

/** Matches and standings name a team by its league-entry id; every other response uses the entry id. */
type EntryIdByLeagueEntryId = ReadonlyMap<number | null, number>;

function formatManagerName(entry: FeedLeagueEntry): string {
  const firstName = entry.player_first_name.trim();
  const [lastInitial] = entry.player_last_name.trim();
  return lastInitial ? `${firstName} ${lastInitial.toUpperCase()}.`.trim() : firstName;
}

/** Returns null for the league-average entry. */
function mapEntry(entry: FeedLeagueEntry): LeagueEntry | null {
  if (entry.entry_id === null) {
    return null;
  }
  return {
    entryId: entry.entry_id,
    teamName: entry.entry_name,
    managerName: formatManagerName(entry),
    waiverPick: entry.waiver_pick,
  };
}

/** Returns null unless both sides are entries of the league. */
function mapMatch(match: FeedMatch, entryIds: EntryIdByLeagueEntryId): LeagueMatch | null {
  const entryA = entryIds.get(match.league_entry_1);
  const entryB = entryIds.get(match.league_entry_2);
  if (entryA === undefined || entryB === undefined) {
    return null;
  }
  return {
    gameweek: match.event,
    isFinished: match.finished,
    entryA,
    entryB,
    scoreA: match.league_entry_1_points,
    scoreB: match.league_entry_2_points,
  };
}

function mapStanding(
  standing: FeedStanding,
  scoring: LeagueScoring,
  entryIds: EntryIdByLeagueEntryId,
): OfficialStanding | null {
  const entryId = entryIds.get(standing.league_entry);
  if (entryId === undefined) {
    return null;
  }
  const total = standing.total ?? 0;
  const points =
    scoring === 'h2h'
      ? { leaguePoints: total, totalPoints: standing.points_for ?? 0, gameweekPoints: null }
      : { leaguePoints: null, totalPoints: total, gameweekPoints: standing.event_total ?? 0 };
  return {
    entryId,
    rank: standing.rank,
    ...points,
    won: standing.matches_won ?? 0,
    drawn: standing.matches_drawn ?? 0,
    lost: standing.matches_lost ?? 0,
  };
}

/** A league that awaits a mid-season draft keeps the season that it has played. */
function hasCompletedDraft(league: FeedLeagueDetails['league']): boolean {
  return (
    league.transaction_mode !== 'not-drafted' ||
    league.drafts.some(draft => draft.draft_completed !== null)
  );
}

/** Returns null for a mock draft, which is never scored. */
export function mapLeague(details: FeedLeagueDetails): League | null {
  const { league, league_entries: entries, matches, standings } = details;
  const scoring = SCORING_BY_CODE[league.scoring];
  if (!scoring) {
    return null;
  }
  const entryIds = new Map(entries.map(entry => [entry.id, entry.entry_id ?? AVERAGE_ENTRY_ID]));
  return {
    id: league.id,
    name: league.name,
    scoring,
    hasDrafted: hasCompletedDraft(league),
    firstGameweek: league.start_event,
    lastGameweek: league.stop_event,
    entries: entries.flatMap(entry => mapEntry(entry) ?? []),
    matches: sortBy(matches ?? [], ['event']).flatMap(match => mapMatch(match, entryIds) ?? []),
    standings: (standings ?? []).flatMap(row => mapStanding(row, scoring, entryIds) ?? []),
  };
}
