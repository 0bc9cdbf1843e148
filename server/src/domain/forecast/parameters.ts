/**
 * The model's fitted constants; docs/forecasts.md names the data behind each group.
 * A prior weight is the amount of evidence that counts as much as the prior itself.
 * A decay is the weight of an observation relative to the next newer one.
 */

export const GOALS_PARAMETERS = {
  priorGoalsPerMatch: 1.43,
  leaguePriorWeight: 60,
  homeFactor: 1.1,
  /** Change in log strength per step of official difficulty. */
  attackPerDifficulty: 0.23,
  defencePerDifficulty: 0.2,
  attackPriorWeight: 18,
  defencePriorWeight: 10,
  /** The rest of the evidence is goals scored. */
  expectedGoalsWeight: 0.8,
  decayPerGameweek: 0.966,
};

export const AVAILABILITY_PARAMETERS = {
  /** Flagged players play less often than their stated chance. */
  statedChanceExponent: 1.4,
  /** Share of flagged players who are available again one gameweek later. */
  recoveryRate: { available: 1, doubtful: 0.22, injured: 0.1, suspended: 0.52, unavailable: 0 },
};

/** Logistic regression for starting a match. */
export const START_COEFFICIENTS = {
  intercept: -3.76,
  lastMinutes: 2.17,
  lastStart: -1.43,
  recentMinutes: 2.78,
  seasonMinutes: 1.82,
  recentAppearances: 0.64,
  minutesBeforeAbsence: 2.2,
  logMissedMatches: -0.21,
  pointsPerMatch: 0.375,
  neverUsed: -1.35,
  goalkeeper: 0,
};

/** Logistic regression for coming on in a match that the player does not start. */
export const SUBSTITUTE_COEFFICIENTS: typeof START_COEFFICIENTS = {
  intercept: -1.54,
  lastMinutes: 0.27,
  lastStart: -0.72,
  recentMinutes: -0.41,
  seasonMinutes: 0.17,
  recentAppearances: 1.96,
  minutesBeforeAbsence: 1.64,
  logMissedMatches: -0.34,
  pointsPerMatch: 0.23,
  neverUsed: -1.34,
  goalkeeper: -2.98,
};

export const MINUTES_PARAMETERS = {
  recentDecay: 0.26,
  seasonDecay: 0.91,
  priorWeight: 0.25,
  pointsPrior: { mean: 2, weight: 2 },
  /** Prior shares of minutes: by `depthIndex`, or for a player without a draft rank. */
  firstChoiceShare: 0.53,
  decayPerDepthIndex: { GK: 0.23, DEF: 0.87, MID: 0.91, FWD: 0.33 },
  unrankedShare: 0.35,
  /** Starters per club, before its own formation is known. */
  priorStarterCount: { GK: 1, DEF: 4.1, MID: 4.7, FWD: 1.2 },
  formationDecayPerMatch: 0.8,
  formationPriorWeight: 0.65,
  shortagePriorWeight: 0.64,
  /** Start odds scale with (usual starters / predicted starters) ^ exponent. */
  shortageExponent: { GK: 4.1, DEF: 3.2, MID: 2.2, FWD: 2.2 },
  exitPriorWeight: 3,
  earlyExitRate: { GK: 0.01, DEF: 0.05, MID: 0.09, FWD: 0.08 },
  lateExitRate: { GK: 0.005, DEF: 0.16, MID: 0.39, FWD: 0.47 },
  earlyExitMinute: 46,
  lateExitMinute: 75,
  substituteMinutes: 18,
};

export const RATE_PARAMETERS = {
  decayPerMatch: 0.975,
  /** Share of the club's goals that a player scores, or assists, while on the pitch. */
  goalShare: { GK: 0, DEF: 0.033, MID: 0.107, FWD: 0.267 },
  assistShare: { GK: 0.002, DEF: 0.048, MID: 0.101, FWD: 0.146 },
  goalPriorWeight: 9.3,
  assistPriorWeight: 6.7,
  expectedGoalsWeight: 0.86,
  expectedAssistsWeight: 0.8,
  /** The game also awards assists for rebounds and penalties won. */
  assistsPerExpectedAssist: 1.4,
  /** Prior shares scale with (neutralDraftRank / (draft rank + offset)) ^ exponent. */
  neutralDraftRank: 120,
  draftRankOffset: 10,
  draftRankExponent: 0.19,
  savesPerMatch: 3.1,
  /** Saves grow more slowly than the opponent's expected goals. */
  savesExponent: 0.75,
  savesPriorWeight: 15,
  defensiveActionsPerMatch: { GK: 0, DEF: 7.9, MID: 8.5, FWD: 4.2 },
  defensiveActionsPriorWeight: 2.4,
  yellowCardsPerMatch: { GK: 0.08, DEF: 0.19, MID: 0.22, FWD: 0.18 },
  yellowCardsPriorWeight: 25,
  redCardsPerMatch: 0.007,
  ownGoalShare: { GK: 0.007, DEF: 0.007, MID: 0.001, FWD: 0 },
  penaltySavesPerSave: 0.004,
};

export const BONUS_PARAMETERS = {
  perGoal: { GK: 1.1, DEF: 1.1, MID: 1.15, FWD: 1.25 },
  perAssist: { GK: 0.75, DEF: 0.75, MID: 0.5, FWD: 0.2 },
  perCleanSheet: { GK: 0.95, DEF: 0.55, MID: 0, FWD: 0 },
  /** How often, per 90 minutes left, a holder of provisional bonus is overtaken. */
  turnoverPerMatch: 1.6,
};
