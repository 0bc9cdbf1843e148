import type { Substitution } from '../league.js';
import type { Fixture, Player, PlayerGameweek } from '../season.js';

export const PLAY_STATUSES = ['toPlay', 'playing', 'done'] as const;
export type PlayStatus = (typeof PLAY_STATUSES)[number];

/** One player's state in a gameweek, the same in every league. */
export interface PlayerProgress {
  player: Player;
  stats: PlayerGameweek;
  playStatus: PlayStatus;
  minutes: number;
  points: number;
  /** The player's fixtures in the gameweek. */
  fixtures: readonly Fixture[];
}

export interface ScoredPick extends PlayerProgress {
  /** 1 to 15, as the manager picked. */
  slot: number;
  /** True for the final eleven, after the counted auto-subs. */
  isCounted: boolean;
}

export interface AutoSub extends Substitution {
  /** True for a "comes in if" replacement, which never counts in the score. */
  provisional: boolean;
  /** True when an earlier bench player is still to play. */
  canChange: boolean;
}

export interface ScoredLineup {
  entryId: number;
  score: number;
  playersLeft: number;
  /** In slot order. */
  picks: ScoredPick[];
  autoSubs: AutoSub[];
}
