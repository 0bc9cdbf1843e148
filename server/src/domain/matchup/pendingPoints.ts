import { sumBy } from 'es-toolkit';
import { hasLeftPitch } from '../scoring/appearances.js';
import { findPerformance } from '../scoring/gameweekProgress.js';
import type { ScoredLineup, ScoredPick } from '../scoring/scoredLineup.js';
import type { FixturePerformance, ScoringRules } from '../season.js';

const MAX_ACTIONS_NEEDED = 2;

interface PendingAward {
  kind: 'bonus' | 'defensiveContribution';
  points: number;
  /** Null for bonus. */
  actionsNeeded: number | null;
}

export interface PendingPoints extends PendingAward {
  entryId: number;
  playerId: number;
  playerName: string;
}

function findProvisionalBonus({ stats }: ScoredPick): PendingAward | null {
  const points = sumBy(
    stats.fixtures,
    ({ statLines }) => statLines.find(line => line.stat === 'bonus')?.points ?? 0,
  );
  return points > 0 ? { kind: 'bonus', points, actionsNeeded: null } : null;
}

function findOngoingPerformance({ stats, fixtures }: ScoredPick): FixturePerformance | null {
  const fixture = fixtures.find(({ state }) => state === 'live');
  const performance = fixture && findPerformance(stats, fixture.id);
  return performance && !hasLeftPitch(stats, performance, fixture.minute ?? 0) ? performance : null;
}

function findDefensiveContribution(pick: ScoredPick, rules: ScoringRules): PendingAward | null {
  const performance = findOngoingPerformance(pick);
  if (!performance) {
    return null;
  }
  const { position } = pick.player;
  const actionsNeeded = rules.defensiveActionThreshold[position] - performance.defensiveActionCount;
  if (actionsNeeded < 1 || actionsNeeded > MAX_ACTIONS_NEEDED) {
    return null;
  }
  const points = rules.defensiveContributionPoints[position];
  return { kind: 'defensiveContribution', points, actionsNeeded };
}

function listAwards(
  lineups: readonly ScoredLineup[],
  findAward: (pick: ScoredPick) => PendingAward | null,
): PendingPoints[] {
  const awards: PendingPoints[] = [];
  for (const { entryId, picks } of lineups) {
    for (const pick of picks) {
      const award = pick.isCounted ? findAward(pick) : null;
      if (award) {
        awards.push({ entryId, playerId: pick.player.id, playerName: pick.player.name, ...award });
      }
    }
  }
  return awards;
}

/** Points of counted players that are about to arrive or can still be lost, in an unsettled gameweek. */
export function listPendingPoints(
  lineups: readonly ScoredLineup[],
  rules: ScoringRules,
): PendingPoints[] {
  return [
    ...listAwards(lineups, pick => findDefensiveContribution(pick, rules)),
    ...listAwards(lineups, findProvisionalBonus),
  ];
}
