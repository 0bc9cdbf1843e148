import { range } from 'es-toolkit';
import { ApplicationError } from '../../domain/errors.js';
import type { LiveForecast } from '../../domain/forecast/liveForecast.js';
import type { LeagueSnapshot, Lineup } from '../../domain/league.js';
import { getExpectedLineup } from '../../domain/matchup/expectedLineup.js';
import type { LeagueCalendar } from '../../domain/matchup/leagueCalendar.js';
import {
  scoreLeague,
  type ScoringInput,
  type LeagueScores,
} from '../../domain/matchup/leagueScores.js';
import {
  createMatchupForecaster,
  type MatchupForecaster,
} from '../../domain/matchup/matchupForecast.js';
import { indexWaiverGains } from '../../domain/matchup/waiverGains.js';
import type { GameweekProgress } from '../../domain/scoring/gameweekProgress.js';
import { scoreLineup } from '../../domain/scoring/scoreLineup.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import {
  getClassicTableBefore,
  listInterveningGameweeks,
} from '../../domain/standings/classicTable.js';
import { getHeadToHeadTableBefore } from '../../domain/standings/headToHeadTable.js';
import { projectStandings, type Standing, type TableRow } from '../../domain/standings/standing.js';
import { getLiveForecast } from '../forecast/forecastCache.js';
import type { LeagueReader } from '../game/gameReader.js';
import { getSharedProgress } from './progressCache.js';

export interface LeagueViewSource {
  season: SeasonSnapshot;
  leagueSnapshot: LeagueSnapshot;
  calendar: LeagueCalendar;
  gameweek: number;
}

/** One gameweek of a league, computed for all of its teams. */
export interface LeagueView extends LeagueViewSource, ScoringInput {
  progress: GameweekProgress;
  isExpectedLineup: boolean;
  scores: LeagueScores;
  standings: Standing[];
  waiverGains: ReadonlyMap<number, number>;
  liveForecast: LiveForecast;
  forecastMatchup: MatchupForecaster;
}

/** The latest gameweek whose lineups are public, or null if the league has played none. */
function getLastPickedGameweek({ season, calendar }: LeagueViewSource): number | null {
  const hasPlayed = calendar.seasonPhase === 'inSeason' || calendar.seasonPhase === 'seasonOver';
  return hasPlayed ? season.status.currentGameweek : null;
}

async function loadPickedGameweek(
  leagueReader: LeagueReader,
  { season, leagueSnapshot, gameweek }: LeagueViewSource,
) {
  const progress = getSharedProgress(season, gameweek);
  const isAwaitingKickoff = gameweek === season.status.currentGameweek && !progress.hasStarted;
  if (!season.gameweekStats.has(gameweek) && !isAwaitingKickoff) {
    throw new ApplicationError('feedUnavailable', `Gameweek ${gameweek} has not been read yet`);
  }
  const lineupByEntryId = await leagueReader.getLineups(leagueSnapshot.league.id, gameweek);
  return { progress, lineups: [...lineupByEntryId.values()] };
}

async function loadExpectedGameweek(leagueReader: LeagueReader, source: LeagueViewSource) {
  const { season, leagueSnapshot, gameweek } = source;
  const lastPickedGameweek = getLastPickedGameweek(source);
  const lastLineups =
    lastPickedGameweek === null
      ? new Map<number, Lineup>()
      : await leagueReader.getLineups(leagueSnapshot.league.id, lastPickedGameweek);
  const league = await leagueReader.attachGameweeks(leagueSnapshot, [gameweek]);
  const lineups = leagueSnapshot.league.entries.map(({ entryId }) =>
    getExpectedLineup({
      entryId,
      gameweek,
      lastLineup: lastLineups.get(entryId),
      league,
      players: season.players,
    }),
  );
  // An undrafted league has no matchup in play, whatever the state of the fixtures.
  return { progress: { ...getSharedProgress(season, gameweek), hasStarted: false }, lineups };
}

async function loadTableBefore(
  leagueReader: LeagueReader,
  source: LeagueViewSource,
): Promise<TableRow[]> {
  const { leagueSnapshot, gameweek } = source;
  if (!leagueSnapshot.league.hasDrafted) {
    return [];
  }
  if (leagueSnapshot.league.scoring === 'h2h') {
    const gameweeksSince = range(gameweek, (leagueSnapshot.standingsGameweek ?? 0) + 1);
    const { league } = await leagueReader.attachGameweeks(leagueSnapshot, gameweeksSince);
    return getHeadToHeadTableBefore(league, gameweek);
  }
  const interveningGameweeks = await Promise.all(
    listInterveningGameweeks(leagueSnapshot, gameweek).map(id =>
      loadPickedGameweek(leagueReader, { ...source, gameweek: id }),
    ),
  );
  const interveningScores = interveningGameweeks.flatMap(({ lineups, progress }) =>
    lineups.map(lineup => scoreLineup(lineup, progress)),
  );
  return getClassicTableBefore(leagueSnapshot, gameweek, interveningScores);
}

export async function loadLeagueView(
  leagueReader: LeagueReader,
  source: LeagueViewSource,
): Promise<LeagueView> {
  const { season, leagueSnapshot, gameweek } = source;
  const isExpectedLineup = gameweek > (getLastPickedGameweek(source) ?? 0);
  const loadGameweek = isExpectedLineup ? loadExpectedGameweek : loadPickedGameweek;
  const [{ progress, lineups }, tableBefore, { league, transactions }] = await Promise.all([
    loadGameweek(leagueReader, source),
    loadTableBefore(leagueReader, source),
    leagueReader.attachGameweeks(leagueSnapshot, [gameweek]),
  ]);

  const matches = league.matches.filter(match => match.gameweek === gameweek);
  const scores = scoreLeague({ matches, lineups }, progress);
  const liveForecast = getLiveForecast(season, getSharedProgress(season, gameweek));
  return {
    matches,
    lineups,
    progress,
    isExpectedLineup,
    scores,
    standings: projectStandings(tableBefore, scores),
    waiverGains: indexWaiverGains(transactions, gameweek),
    liveForecast,
    forecastMatchup: createMatchupForecaster(liveForecast, scores),
    ...source,
  };
}
