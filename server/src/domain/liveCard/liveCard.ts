import { getMatchupLink } from '../deepLinks.js';
import { MINUTE_MS } from '../durations.js';
import type { LiveForecast } from '../forecast/liveForecast.js';
import type { LeagueEntry } from '../league.js';
import { listMatchupLineups } from '../matchup/leagueScores.js';
import { getLiveMinute } from '../matchup/matchupClock.js';
import { createMatchupForecaster } from '../matchup/matchupForecast.js';
import type { ScoredMatchup } from '../matchup/matchupLookup.js';
import { getTeamName } from '../matchup/teamName.js';
import type { IsoInstant } from '../season.js';
import type { FixtureWindow } from './fixtureWindows.js';
import { getCardLifecycle, narrowWindowsToMatchup, type ShownWindow } from './lifecycle.js';

const STALE_AFTER_MS = 10 * MINUTE_MS;

export interface LiveCardContent {
  teamScore: number;
  teamPlayersLeft: number;
  opponentScore: number | null;
  opponentPlayersLeft: number | null;
  minute: number | null;
  /** The gameweek rank; null in a head-to-head league. */
  rank: number | null;
  projectedScore: number | null;
  winPercent: number | null;
  lossPercent: number | null;
  isEnded: boolean;
}

export interface LiveCard {
  attributes: { windowId: string; teamName: string; opponentName: string | null; link: string };
  content: LiveCardContent;
  staleAt: IsoInstant;
  dismissAt: IsoInstant | null;
}

export interface LiveCardStatus {
  card: LiveCard | null;
  nextWindowStartsAt: IsoInstant | null;
}

/** What the cards of all teams share at one instant. */
export interface CardGameweek {
  season: number;
  windows: readonly FixtureWindow[];
  liveForecast: LiveForecast;
  /** The last successful feed read. */
  updatedAt: IsoInstant;
  now: Date;
}

function formatInstant(timeMs: number): IsoInstant {
  return new Date(timeMs).toISOString();
}

function buildContent(
  { matchup, scores }: ScoredMatchup,
  liveForecast: LiveForecast,
  { dismissAtMs }: ShownWindow,
): LiveCardContent {
  const { team, opponent } = matchup;
  const forecast = createMatchupForecaster(liveForecast, scores)(matchup);
  const isEnded = dismissAtMs !== null;
  return {
    teamScore: team.score,
    teamPlayersLeft: team.playersLeft,
    opponentScore: opponent?.score ?? null,
    opponentPlayersLeft: opponent?.playersLeft ?? null,
    minute: isEnded ? null : getLiveMinute(listMatchupLineups(matchup)),
    rank: opponent ? null : matchup.gameweekRank,
    projectedScore: matchup.state === 'final' ? null : forecast.teamScore,
    winPercent: forecast.winChance?.win ?? null,
    lossPercent: forecast.winChance?.loss ?? null,
    isEnded,
  };
}

/** A team's card at `gameweek.now`, and when its next one starts. */
export function getLiveCardStatus(
  scoredMatchup: ScoredMatchup,
  entries: readonly LeagueEntry[],
  gameweek: CardGameweek,
): LiveCardStatus {
  const { team, opponent } = scoredMatchup.matchup;
  const windows = narrowWindowsToMatchup(gameweek.windows, scoredMatchup.matchup);
  const { shownWindow, nextStartAtMs } = getCardLifecycle(windows, gameweek.now);
  const nextWindowStartsAt = nextStartAtMs === undefined ? null : formatInstant(nextStartAtMs);
  if (!shownWindow) {
    return { card: null, nextWindowStartsAt };
  }
  const { firstFixtureId, dismissAtMs } = shownWindow;
  const card = {
    attributes: {
      windowId: `${gameweek.season}:${scoredMatchup.scores.gameweek}:${firstFixtureId}:${team.entryId}`,
      teamName: getTeamName(entries, team.entryId),
      opponentName: opponent && getTeamName(entries, opponent.entryId),
      link: getMatchupLink(team.entryId),
    },
    content: buildContent(scoredMatchup, gameweek.liveForecast, shownWindow),
    staleAt: formatInstant(Date.parse(gameweek.updatedAt) + STALE_AFTER_MS),
    dismissAt: dismissAtMs === null ? null : formatInstant(dismissAtMs),
  };
  return { card, nextWindowStartsAt };
}
