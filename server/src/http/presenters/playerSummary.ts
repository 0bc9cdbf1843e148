import type { z } from 'zod';
import { getOpponentClubId } from '../../domain/fixtureClubs.js';
import { findPerformance } from '../../domain/scoring/gameweekProgress.js';
import type { PlayerProgress } from '../../domain/scoring/scoredLineup.js';
import type { Player, SeasonSnapshot, StatLine } from '../../domain/season.js';
import type {
  playerFixtureSchema,
  playerSummarySchema,
  statLineSchema,
} from '../contracts/common.js';

export function getClubShortName(season: SeasonSnapshot, clubId: number): string {
  return season.clubs.get(clubId)?.shortName ?? '';
}

export function presentPlayerSummary(
  season: SeasonSnapshot,
  player: Player,
  viaWaiver: boolean,
): z.output<typeof playerSummarySchema> {
  return {
    id: player.id,
    name: player.name,
    clubShortName: getClubShortName(season, player.clubId),
    position: player.position,
    status: player.status,
    chanceOfPlaying: player.chanceOfPlaying,
    viaWaiver,
  };
}

export function presentStatLine(
  { stat, value, points }: StatLine,
  isSettled: boolean,
): z.output<typeof statLineSchema> {
  return { stat, value, points, provisional: stat === 'bonus' && !isSettled };
}

export function presentPlayerFixtures(
  season: SeasonSnapshot,
  { stats, fixtures }: PlayerProgress,
  isSettled: boolean,
): z.output<typeof playerFixtureSchema>[] {
  return fixtures.map(fixture => {
    const isHome = fixture.homeClubId === stats.clubId;
    const statLines = findPerformance(stats, fixture.id)?.statLines ?? [];
    return {
      fixtureId: fixture.id,
      opponentShortName: getClubShortName(season, getOpponentClubId(fixture, stats.clubId)),
      isHome,
      kickoffAt: fixture.kickoffAt,
      state: fixture.state,
      minute: fixture.minute,
      goalsFor: isHome ? fixture.homeGoals : fixture.awayGoals,
      goalsAgainst: isHome ? fixture.awayGoals : fixture.homeGoals,
      breakdown: statLines.map(line => presentStatLine(line, isSettled)),
    };
  });
}
