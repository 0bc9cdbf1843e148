import { LRUCache } from 'lru-cache';
import { ApplicationError } from '../../domain/errors.js';
import { getLeagueCalendar } from '../../domain/matchup/leagueCalendar.js';
import { getTeamMatchup, type TeamMatchup } from '../../domain/matchup/leagueScores.js';
import { reviewMatchup, type Review } from '../../domain/matchup/review.js';
import type { IsoInstant } from '../../domain/season.js';
import type { LeagueReader, SeasonReader } from '../game/gameReader.js';
import { loadLeagueView, type LeagueView, type LeagueViewSource } from './leagueView.js';

const MAX_CACHED_VIEWS = 2000;

export interface MatchupRequest {
  entryId: number;
  gameweek?: number;
  /** Season in which `entryId` was obtained. */
  season?: number;
}

export interface MatchupReport {
  updatedAt: IsoInstant;
  deadlineAt: IsoInstant;
  view: LeagueView;
  matchup: TeamMatchup;
}

export interface ReviewReport extends MatchupReport {
  review: Review;
}

interface MatchupServiceDependencies {
  seasonReader: SeasonReader;
  leagueReader: LeagueReader;
}

export type MatchupService = ReturnType<typeof createMatchupService>;

export function createMatchupService({ seasonReader, leagueReader }: MatchupServiceDependencies) {
  const views = new LRUCache<string, LeagueView, LeagueViewSource>({
    max: MAX_CACHED_VIEWS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleView, { context }) => loadLeagueView(leagueReader, context),
  });

  async function getLeagueView(source: LeagueViewSource): Promise<LeagueView> {
    const { season, leagueSnapshot, gameweek } = source;
    const dataVersion = `${season.season}:${season.version}:${leagueSnapshot.version}`;
    const key = `${leagueSnapshot.league.id}:${gameweek}:${dataVersion}`;
    const view = await views.forceFetch(key, { context: source });
    // A failed read of the official subs changes no version, and only a new load retries it.
    if (view.progress.isSettled && !view.scores.isSettled) {
      views.delete(key);
    }
    return view;
  }

  async function getMatchup(request: MatchupRequest): Promise<MatchupReport> {
    const { snapshot: season, updatedAt } = await seasonReader.getSeason(request.season);
    const leagueSnapshot = await leagueReader.getLeagueByEntry(request.entryId);
    const calendar = getLeagueCalendar(leagueSnapshot.league, season.status);
    const { firstGameweek, defaultGameweek, latestGameweek } = calendar;
    const gameweek = request.gameweek ?? defaultGameweek;
    const deadlineAt = season.gameweeks.get(gameweek)?.deadlineAt;
    if (!deadlineAt || gameweek < firstGameweek || gameweek > latestGameweek) {
      throw new ApplicationError(
        'gameweekNotFound',
        `Gameweek ${gameweek} is outside the league's range ${firstGameweek} to ${latestGameweek}`,
      );
    }
    const view = await getLeagueView({ season, leagueSnapshot, calendar, gameweek });
    return { updatedAt, deadlineAt, view, matchup: getTeamMatchup(view.scores, request.entryId) };
  }

  async function getReview(request: MatchupRequest): Promise<ReviewReport> {
    const report = await getMatchup(request);
    const review = reviewMatchup(report.matchup, report.view.standings);
    if (!review) {
      throw new ApplicationError(
        'reviewNotReady',
        `Gameweek ${report.view.gameweek} of entry ${request.entryId} has not reached full time`,
      );
    }
    return { ...report, review };
  }

  return { getMatchup, getReview };
}
