import { meanBy, sum } from 'es-toolkit';
import { getItem, listRoundRobinPairs, sortByScoreDescending } from '../collections.js';
import type { Gameweek } from '../football/calendar.js';
import type { Season } from '../football/season.js';
import { getEntryId, type League } from './leagueCatalog.js';
import type { LeagueState, Team } from './leagueState.js';
import { sumStarterPoints } from './lineups.js';

export const WIN_POINTS = 3;
export const DRAW_POINTS = 1;

interface MatchSide {
  leagueEntryId: number;
  points: number;
}

export interface LeagueMatch {
  gameweek: Gameweek;
  sides: [MatchSide, MatchSide];
}

/** A head-to-head league with an odd number of teams has an extra entry that scores the average. */
export function hasAverageEntry({ scoring, entries }: League): boolean {
  return scoring === 'h' && entries.length % 2 === 1;
}

export function getAverageLeagueEntryId(league: League): number {
  return getEntryId(league.id, league.entries.length + 1);
}

export function listPairings({ league, teams }: LeagueState, gameweekId: number) {
  const participants = hasAverageEntry(league) ? [...teams, 'average' as const] : teams;
  return listRoundRobinPairs(participants, gameweekId);
}

/** The team with the fewest points picks first. */
export function listWaiverOrder({ teams }: LeagueState): Team[] {
  return sortByScoreDescending(teams, team => -sum(team.results.map(result => result.score)));
}

/** Until settlement the feed publishes the picked eleven's points as of the last match day. */
function getPublishedScore(season: Season, team: Team, gameweek: Gameweek, time: number) {
  const result = team.results[gameweek.id - 1];
  if (result) {
    return result.score;
  }
  const lineup = team.lineups[gameweek.id - 1];
  const updatedAt = gameweek.leagueUpdateTimes.findLast(updateTime => updateTime <= time);
  return lineup && updatedAt
    ? sumStarterPoints(lineup, season.getGameweekState(gameweek, updatedAt))
    : 0;
}

/** It belongs to the previous gameweek until the rollover ends. */
export function getPublishedEventScore(season: Season, team: Team, time: number): number {
  const gameweek = season.gameweeks.findLast(({ rolledOverAt }) => rolledOverAt <= time);
  return gameweek ? getPublishedScore(season, team, gameweek, time) : 0;
}

export function getPublishedTotal(season: Season, team: Team, time: number): number {
  return sum(season.gameweeks.map(gameweek => getPublishedScore(season, team, gameweek, time)));
}

export function listLeagueMatches(season: Season, state: LeagueState, time: number): LeagueMatch[] {
  return season.gameweeks.flatMap(gameweek => {
    const getScore = (team: Team) => getPublishedScore(season, team, gameweek, time);
    const createSide = (participant: Team | 'average'): MatchSide =>
      participant === 'average'
        ? {
            leagueEntryId: getAverageLeagueEntryId(state.league),
            points: Math.floor(meanBy(state.teams, getScore)),
          }
        : { leagueEntryId: participant.leagueEntryId, points: getScore(participant) };

    return listPairings(state, gameweek.id).map(([first, second]): LeagueMatch => ({
      gameweek,
      sides: [createSide(first), createSide(second)],
    }));
  });
}

export function computeRecord(leagueEntryId: number, finishedMatches: LeagueMatch[]) {
  const scores = finishedMatches.flatMap(({ sides }) => {
    const index = sides.findIndex(side => side.leagueEntryId === leagueEntryId);
    return index < 0
      ? []
      : [{ own: getItem(sides, index).points, opposing: getItem(sides, 1 - index).points }];
  });
  const wonCount = scores.filter(({ own, opposing }) => own > opposing).length;
  const drawnCount = scores.filter(({ own, opposing }) => own === opposing).length;
  return {
    wonCount,
    drawnCount,
    lostCount: scores.length - wonCount - drawnCount,
    pointsFor: sum(scores.map(score => score.own)),
    pointsAgainst: sum(scores.map(score => score.opposing)),
    total: wonCount * WIN_POINTS + drawnCount * DRAW_POINTS,
  };
}
