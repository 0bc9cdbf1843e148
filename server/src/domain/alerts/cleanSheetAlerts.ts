import { sumBy } from 'es-toolkit';
import { getMatchupLink } from '../deepLinks.js';
import { findPerformance } from '../scoring/gameweekProgress.js';
import type { ScoredLineup } from '../scoring/scoredLineup.js';
import type { Fixture, GameweekStats, Player, PlayerGameweek } from '../season.js';
import { formatNames } from '../wording.js';
import type { MatchupChange } from './matchupChange.js';
import { describeScore, describeScoreBriefly } from './scoreWording.js';
import type { TeamAlert } from './teamAlert.js';

/** The players of one club who earned clean sheet points in one fixture. */
interface CleanSheet {
  fixtureId: number;
  clubId: number;
  pointsByPlayerId: ReadonlyMap<number, number>;
}

function getCleanSheetPoints(stats: PlayerGameweek, fixtureId: number): number {
  const statLines = findPerformance(stats, fixtureId)?.statLines ?? [];
  return statLines.find(line => line.stat === 'cleanSheets')?.points ?? 0;
}

export function listCleanSheets(fixture: Fixture, { playerStats }: GameweekStats): CleanSheet[] {
  return [fixture.homeClubId, fixture.awayClubId].flatMap(clubId => {
    const earners = [...playerStats.values()]
      .filter(stats => stats.clubId === clubId)
      .map(stats => [stats.playerId, getCleanSheetPoints(stats, fixture.id)] as const)
      .filter(([, points]) => points > 0);
    return earners.length > 0
      ? { fixtureId: fixture.id, clubId, pointsByPlayerId: new Map(earners) }
      : [];
  });
}

function listEarners(lineup: ScoredLineup | null, { pointsByPlayerId }: CleanSheet): Player[] {
  return (lineup?.picks ?? [])
    .filter(pick => pick.isCounted && pointsByPlayerId.has(pick.player.id))
    .map(pick => pick.player);
}

function formatEarners(earners: Player[], { pointsByPlayerId }: CleanSheet): string {
  const points = sumBy(earners, player => pointsByPlayerId.get(player.id) ?? 0);
  return `${formatNames(earners)} +${points}`;
}

function buildCleanSheetAlert(
  change: MatchupChange,
  cleanSheet: CleanSheet,
): TeamAlert | undefined {
  const { matchup, opponentName } = change;
  const ownEarners = listEarners(matchup.team, cleanSheet);
  const opponentEarners = listEarners(matchup.opponent, cleanSheet);
  const playerIds = [...ownEarners, ...opponentEarners].map(player => player.id);
  if (playerIds.length === 0) {
    return undefined;
  }
  const alert = {
    kind: 'cleanSheet' as const,
    eventKey: `${cleanSheet.fixtureId}:${cleanSheet.clubId}`,
    playerIds,
    link: getMatchupLink(matchup.team.entryId),
  };
  if (ownEarners.length === 0) {
    return {
      title: `Clean sheet for ${opponentName}: ${formatEarners(opponentEarners, cleanSheet)}`,
      body: describeScoreBriefly(change),
      isAboutOpponent: true,
      ...alert,
    };
  }
  return {
    title: `Clean sheet! ${formatEarners(ownEarners, cleanSheet)}`,
    body:
      opponentEarners.length > 0
        ? `${opponentName} share it through ${formatNames(opponentEarners)}. ${describeScoreBriefly(change)}`
        : describeScore(change),
    ...alert,
  };
}

/** One alert per club, for its players who count in either lineup. */
export function listCleanSheetAlerts(
  change: MatchupChange,
  cleanSheets: readonly CleanSheet[],
): TeamAlert[] {
  return cleanSheets.flatMap(cleanSheet => buildCleanSheetAlert(change, cleanSheet) ?? []);
}
