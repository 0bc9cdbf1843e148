import type { Forecast } from '../../domain/forecast/forecast.js';
import type { TeamMatchup } from '../../domain/matchup/leagueScores.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import {
  createForecastFrames,
  listForecastSamples,
  toForecastSample,
  type ForecastFrame,
  type ForecastSample,
} from '../../domain/timeline/forecastSamples.js';
import type { GameweekHistory } from '../../domain/timeline/gameweekFrames.js';
import { buildTimeline, type TimelineItem } from '../../domain/timeline/timeline.js';
import { getGameweekForecast } from '../forecast/forecastCache.js';
import type { SeasonReader } from '../game/gameReader.js';
import type { MatchupReport, MatchupRequest, MatchupService } from './matchupService.js';

interface CachedFrames {
  observationCount: number;
  frames: ForecastFrame[];
}

interface Timeline {
  /** Oldest first, as are `forecastSamples`. */
  items: TimelineItem[];
  forecastSamples: ForecastSample[];
}

export type TimelineReport = MatchupReport & Timeline;

interface TimelineServiceDependencies {
  seasonReader: SeasonReader;
  matchupService: MatchupService;
}

export type TimelineService = ReturnType<typeof createTimelineService>;

export function createTimelineService({
  seasonReader,
  matchupService,
}: TimelineServiceDependencies) {
  // A TeamMatchup belongs to one data version, and lives as long as its league view is cached.
  const timelineByMatchup = new WeakMap<TeamMatchup, Timeline>();
  // A Forecast covers one gameweek, so its frames serve every league.
  const framesByForecast = new WeakMap<Forecast, CachedFrames>();

  function getForecastFrames(season: SeasonSnapshot, history: GameweekHistory): ForecastFrame[] {
    const forecast = getGameweekForecast(season, history.gameweek);
    const observationCount = history.observations.length;
    const cached = framesByForecast.get(forecast);
    if (cached?.observationCount === observationCount) {
      return cached.frames;
    }
    const frames = createForecastFrames(history, forecast, cached?.frames ?? []);
    framesByForecast.set(forecast, { observationCount, frames });
    return frames;
  }

  /** Ends with the forecast that the score card shows. */
  function sampleForecast({ view, matchup }: MatchupReport, history: GameweekHistory) {
    const lastSeenAt = history.observations.at(-1)?.observedAt;
    if (!lastSeenAt) {
      return [];
    }
    const earlierFrames = getForecastFrames(view.season, history).filter(
      frame => frame.observedAt < lastSeenAt,
    );
    return [
      ...listForecastSamples(earlierFrames, view, matchup.team.entryId),
      toForecastSample(lastSeenAt, view.forecastMatchup(matchup)),
    ];
  }

  async function loadTimeline(report: MatchupReport): Promise<Timeline> {
    const { view, matchup, updatedAt } = report;
    if (matchup.state === 'upcoming') {
      return { items: [], forecastSamples: [] };
    }
    const storedObservations = await seasonReader.listObservations(view.gameweek);
    // A poll can commit after `view` was computed.
    const observations = storedObservations.filter(({ observedAt }) => observedAt <= updatedAt);
    const history = { gameweek: view.gameweek, players: view.season.players, observations };
    return {
      items: buildTimeline(history, view, matchup),
      forecastSamples: sampleForecast(report, history),
    };
  }

  async function getTimeline(request: MatchupRequest): Promise<TimelineReport> {
    const report = await matchupService.getMatchup(request);
    const timeline = timelineByMatchup.get(report.matchup) ?? (await loadTimeline(report));
    timelineByMatchup.set(report.matchup, timeline);
    return { ...report, ...timeline };
  }

  return { getTimeline };
}
