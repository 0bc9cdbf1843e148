/**
 * The model's fitted constants; docs/forecasts.md names the data behind each group.
 * A prior weight is the amount of evidence that counts as much as the prior itself.
 * A decay is the weight of an observation relative to the next newer one.
 */

export const GOALS_PARAMETERS = {
  priorGoalsPerMatch: 1.43,
  leaguePriorWeight: 60,
  homeFactor: 1.11,
  /** Change in log strength per step of official difficulty. */
  attackPerDifficulty: 0.2,
  defencePerDifficulty: 0.18,
  attackPriorWeight: 12,
  defencePriorWeight: 12,
  /** The rest of the evidence is goals scored. */
  expectedGoalsWeight: 0.7,
  decayPerGameweek: 0.97,
};

export const AVAILABILITY_PARAMETERS = {
  /** Flagged players play less often than their stated chance. */
  statedChanceExponent: 1.5,
  /** Share of flagged players who are available again one gameweek later. */
  recoveryRate: { available: 1, doubtful: 0.5, injured: 0.12, suspended: 0.6, unavailable: 0 },
};

/** Logistic regression for starting a match. */
export const START_COEFFICIENTS = {
  intercept: -3.2,
  lastMinutes: 1.5,
  recentMinutes: 2.5,
  seasonMinutes: 1.2,
  recentAppearances: 0.8,
  minutesBeforeAbsence: 1.5,
  logMissedMatches: -0.2,
  goalkeeper: 0,
};

/** Logistic regression for coming on in a match that the player does not start. */
export const SUBSTITUTE_COEFFICIENTS: typeof START_COEFFICIENTS = {
  intercept: -1.2,
  lastMinutes: 0,
  recentMinutes: -0.5,
  seasonMinutes: 0,
  recentAppearances: 2.5,
  minutesBeforeAbsence: 0.8,
  logMissedMatches: -0.6,
  goalkeeper: -3,
};

export const MINUTES_PARAMETERS = {
  recentDecayPerMatch: 0.6,
  seasonDecayPerMatch: 0.93,
  priorWeight: 0.3,
  /** Prior share of minutes for a player without a draft rank. */
  unrankedShare: 0.35,
  /** The draft rank whose prior share of minutes is one half. */
  medianDraftRank: 230,
  draftRankExponent: 2,
  /** Starters per club, before its own formation is known. */
  priorStarterCount: { GK: 1, DEF: 4.1, MID: 4.7, FWD: 1.2 },
  formationDecayPerMatch: 0.8,
  formationPriorWeight: 0.5,
  shortagePriorWeight: 0.5,
  /** How far a club's start odds move to fill its formation: 0 is not at all. */
  shortageExponent: 2.5,
  exitPriorWeight: 3,
  earlyExitRate: { GK: 0.01, DEF: 0.05, MID: 0.09, FWD: 0.08 },
  lateExitRate: { GK: 0.005, DEF: 0.15, MID: 0.4, FWD: 0.45 },
  earlyExitMinute: 46,
  lateExitMinute: 75,
  substituteMinutes: 18,
};

export const RATE_PARAMETERS = {
  decayPerMatch: 0.97,
  /** Share of the club's goals that a player scores, or assists, while on the pitch. */
  goalShare: { GK: 0, DEF: 0.033, MID: 0.113, FWD: 0.26 },
  assistShare: { GK: 0.002, DEF: 0.047, MID: 0.113, FWD: 0.115 },
  goalPriorWeight: 8,
  assistPriorWeight: 10,
  expectedGoalsWeight: 0.8,
  expectedAssistsWeight: 0.7,
  /** The game also awards assists for rebounds and penalties won. */
  assistsPerExpectedAssist: 1.4,
  /** Prior shares scale with (neutralDraftRank / (draft rank + offset)) ^ exponent. */
  neutralDraftRank: 170,
  draftRankOffset: 10,
  draftRankExponent: 0.25,
  savesPerMatch: 3.1,
  /** Saves grow more slowly than the opponent's expected goals. */
  savesExponent: 0.6,
  savesPriorWeight: 12,
  defensiveActionsPerMatch: { GK: 0, DEF: 7.9, MID: 8.5, FWD: 4.2 },
  defensiveActionsPriorWeight: 2,
  yellowCardsPerMatch: { GK: 0.08, DEF: 0.19, MID: 0.22, FWD: 0.18 },
  yellowCardsPriorWeight: 20,
  redCardsPerMatch: 0.007,
  penaltySavesPerSave: 0.004,
};

export const BONUS_PARAMETERS = {
  perGoal: { GK: 1.5, DEF: 1.3, MID: 1.1, FWD: 1.25 },
  perAssist: 0.45,
  perCleanSheet: { GK: 0.8, DEF: 0.65, MID: 0.05, FWD: 0 },
  /** How often, per 90 minutes left, a holder of provisional bonus is overtaken. */
  turnoverPerMatch: 1.2,
};
