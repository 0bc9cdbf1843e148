import { POSITIONS } from '../../../src/domain/season.js';
import { DAY_MS } from '../../../src/domain/durations.js';
import type { Gameweek } from '../football/calendar.js';
import { CLUBS } from '../football/clubs.js';
import type { Player } from '../football/players.js';
import type { GameweekState, Season } from '../football/season.js';
import { POSITION_CODES, SCORING, sumStats } from '../football/stats.js';
import { SQUAD_QUOTAS, SQUAD_SIZE } from '../leagues/draft.js';
import { MAX_STARTERS, MIN_STARTERS, STARTER_COUNT } from '../leagues/lineups.js';
import { computeForm } from '../leagues/ratings.js';
import { DRAW_POINTS, WIN_POINTS } from '../leagues/standings.js';
import { formatInstant } from './formatInstant.js';
import { presentSchedule } from './liveResponses.js';

const PLAYER_CODE_OFFSET = 900_000;
const UPCOMING_GAMEWEEK_COUNT = 3;
const POSITION_NAMES = { GK: 'Goalkeeper', DEF: 'Defender', MID: 'Midfielder', FWD: 'Forward' };

const SETTINGS = {
  league: { h2h_win: WIN_POINTS, h2h_draw: DRAW_POINTS, h2h_lose: 0 },
  scoring: SCORING,
  squad: {
    size: SQUAD_SIZE,
    play: STARTER_COUNT,
    ...Object.fromEntries(
      POSITIONS.flatMap(position => [
        [`select_${POSITION_CODES[position]}`, SQUAD_QUOTAS[position]],
        [`min_play_${POSITION_CODES[position]}`, MIN_STARTERS[position]],
        [`max_play_${POSITION_CODES[position]}`, MAX_STARTERS[position]],
      ]),
    ),
  },
};

function presentElement(season: Season, player: Player, history: GameweekState[], time: number) {
  const playedStats = history
    .map(state => state.getStats(player))
    .filter(stats => stats.minutes > 0);
  const totals = sumStats(playedStats);
  const { status, chance, news, reportedAt } = season.getAvailability(player, time);
  return {
    id: player.id,
    code: PLAYER_CODE_OFFSET + player.id,
    first_name: player.firstName,
    second_name: player.lastName,
    web_name: player.lastName,
    team: player.club.id,
    element_type: POSITIONS.indexOf(player.position) + 1,
    draft_rank: season.playersByDraftRank.indexOf(player) + 1,
    status,
    chance_of_playing_this_round: chance,
    chance_of_playing_next_round: chance,
    news,
    news_added: reportedAt === 0 ? null : formatInstant(reportedAt),
    ep_next: null,
    event_points: history.at(-1)?.getStats(player).total_points ?? 0,
    form: computeForm(history, player).toFixed(1),
    points_per_game: (totals.total_points / Math.max(playedStats.length, 1)).toFixed(1),
    ...totals,
    expected_goals: totals.expected_goals.toFixed(2),
    expected_assists: totals.expected_assists.toFixed(2),
    expected_goals_conceded: totals.expected_goals_conceded.toFixed(2),
  };
}

function presentEvent(gameweek: Gameweek, time: number) {
  return {
    id: gameweek.id,
    name: `Gameweek ${gameweek.id}`,
    finished: gameweek.settledAt <= time,
    trades_time: formatInstant(gameweek.waiversAt - DAY_MS),
    waivers_time: formatInstant(gameweek.waiversAt),
    deadline_time: formatInstant(gameweek.deadlineAt),
  };
}

export function presentBootstrap(season: Season, time: number) {
  const history = season.getHistory(time);
  const upcomingGameweeks = season.gameweeks
    .slice(history.length)
    .slice(0, UPCOMING_GAMEWEEK_COUNT);
  return {
    elements: season.players.map(player => presentElement(season, player, history, time)),
    element_types: POSITIONS.map((position, index) => ({
      id: index + 1,
      singular_name: POSITION_NAMES[position],
      singular_name_short: POSITION_CODES[position],
    })),
    events: {
      current: season.findCurrentGameweek(time)?.id ?? null,
      next: season.findNextGameweek(time)?.id ?? null,
      data: season.gameweeks.map(gameweek => presentEvent(gameweek, time)),
    },
    fixtures: Object.fromEntries(
      upcomingGameweeks.map(gameweek => [gameweek.id, presentSchedule(season, gameweek, time)]),
    ),
    settings: SETTINGS,
    teams: CLUBS.map(({ id, code, name, shortName }) => ({
      id,
      code,
      name,
      short_name: shortName,
    })),
  };
}
