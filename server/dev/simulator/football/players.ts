import { POSITIONS, type Position } from '../../../src/domain/season.js';
import { getItem } from '../collections.js';
import { createRandom } from '../random.js';
import { CLUBS, type Club } from './clubs.js';
import { generatePlayerNames, type PersonName } from './playerNames.js';

export interface Player extends PersonName {
  id: number;
  club: Club;
  position: Position;
  /** From 0 to 1: how strongly the club's coach prefers the player. */
  selectionWeight: number;
  /** Relative shares of the club's goals and assists. */
  goalWeight: number;
  assistWeight: number;
  defensiveActionsPerMatch: number;
}

const POSITION_PROFILES = {
  GK: { goals: 0, assists: 0.05, defensiveActions: 0, depthChart: [1, 0.25, 0.05, 0.02] },
  DEF: {
    goals: 0.45,
    assists: 0.9,
    defensiveActions: 6.8,
    depthChart: [1, 0.95, 0.9, 0.8, 0.6, 0.5, 0.35, 0.2, 0.1, 0.05, 0.02],
  },
  MID: {
    goals: 2.6,
    assists: 3,
    defensiveActions: 8,
    depthChart: [1, 0.95, 0.9, 0.8, 0.75, 0.6, 0.55, 0.45, 0.35, 0.2, 0.1, 0.1, 0.05, 0.02, 0.02],
  },
  FWD: { goals: 6, assists: 2, defensiveActions: 4, depthChart: [1, 0.6, 0.4, 0.1, 0.02] },
};

/** Typical points per match without goals or assists. */
const BASE_POINTS = { GK: 3.2, DEF: 2.8, MID: 2, FWD: 1.8 };

/** Returns 35 players per club. A player's id is his index plus 1. */
export function generatePlayers(seed: number): Player[] {
  const random = createRandom(seed, 'players');
  const names = generatePlayerNames(createRandom(seed, 'names'));
  const roles = CLUBS.flatMap(club =>
    POSITIONS.flatMap(position =>
      POSITION_PROFILES[position].depthChart.map(selectionWeight => ({
        club,
        position,
        selectionWeight,
      })),
    ),
  );

  return roles.map(({ club, position, selectionWeight }, index) => {
    const profile = POSITION_PROFILES[position];
    const attackingBias = random.drawFloat(0.5, 1.5);
    const attackingWeight = attackingBias ** 2 * (0.3 + selectionWeight ** 2);
    return {
      id: index + 1,
      club,
      position,
      selectionWeight,
      goalWeight: profile.goals * attackingWeight,
      assistWeight: profile.assists * attackingWeight * random.drawFloat(0.7, 1.3),
      defensiveActionsPerMatch: profile.defensiveActions * (1.5 - attackingBias / 2),
      ...getItem(names, index),
    };
  });
}

/** A manager's pre-season estimate of the player's points per gameweek. */
export function estimatePoints(player: Player): number {
  const basePoints = BASE_POINTS[player.position];
  const attackingPoints = 0.8 * Math.sqrt(player.goalWeight + player.assistWeight);
  return player.selectionWeight * player.club.strength * (basePoints + attackingPoints);
}
