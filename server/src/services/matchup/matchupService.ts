import { ApplicationError } from '../../domain/errors.js';
import { getLeagueCalendar } from '../../domain/matchup/leagueCalendar.js';
import { getTeamMatchup, type TeamMatchup } from '../../domain/matchup/leagueScores.js';
import { reviewMatchup, type Review } from '../../domain/matchup/review.js';
import type { IsoInstant } from '../../domain/season.js';
import { createVersionedCache } from '../../lib/versionedCache.js';
import type { LeagueReader, SeasonReader } from '../game/gameReader.js';
import { formatDataVersion, type VersionedQuery } from '../versionedQuery.js';
import { loadLeagueView, type LeagueView, type LeagueViewSource } from './leagueView.js';

/** Under load, a larger cache promotes every view to the old generation, which is slow to collect. */
const MAX_CACHED_VIEWS = 100;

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

/** A failed read of the official subs changes no version, and only a new load retries it. */
function awaitsOfficialResults(view: LeagueView): boolean {
  return view.progress.isSettled && !view.scores.isSettled;
}

export function createMatchupService({ seasonReader, leagueReader }: MatchupServiceDependencies) {
  const getViews = createVersionedCache<Promise<LeagueView>>({ max: MAX_CACHED_VIEWS });

  function getLeagueView(key: string, source: LeagueViewSource): Promise<LeagueView> {
    const views = getViews(source.season.version);
    const cached = views.get(key);
    if (cached) {
      return cached;
    }
    const load = loadLeagueView(leagueReader, source);
    views.set(key, load);
    load.then(
      view => awaitsOfficialResults(view) && views.delete(key),
      () => views.delete(key),
    );
    return load;
  }

  async function prepareMatchup(request: MatchupRequest): Promise<VersionedQuery<MatchupReport>> {
    const { snapshot: season, updatedAt } = await seasonReader.getSeason(request.season);
    const leagueSnapshot = await leagueReader.getLeagueByEntry(request.entryId);
    const calendar = getLeagueCalendar(leagueSnapshot.league, season);
    const { firstGameweek, defaultGameweek, latestGameweek } = calendar;
    const gameweek = request.gameweek ?? defaultGameweek;
    const deadlineAt = season.gameweeks.get(gameweek)?.deadlineAt;
    if (!deadlineAt || gameweek < firstGameweek || gameweek > latestGameweek) {
      throw new ApplicationError(
        'gameweekNotFound',
        `Gameweek ${gameweek} is outside the league's range ${firstGameweek} to ${latestGameweek}`,
      );
    }
    const viewKey = `${formatDataVersion(season, leagueSnapshot)}:${gameweek}`;
    return {
      updatedAt,
      seasonVersion: season.version,
      key: `matchup:${request.entryId}:${viewKey}`,
      isIncomplete: ({ view }) => awaitsOfficialResults(view),
      async loadResult() {
        const view = await getLeagueView(viewKey, { season, leagueSnapshot, calendar, gameweek });
        const matchup = getTeamMatchup(view.scores, request.entryId);
        return { updatedAt, deadlineAt, view, matchup };
      },
    };
  }

  async function getMatchup(request: MatchupRequest): Promise<MatchupReport> {
    return (await prepareMatchup(request)).loadResult();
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

  return { prepareMatchup, getMatchup, getReview };
}
