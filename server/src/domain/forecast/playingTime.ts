import { clamp, sumBy } from 'es-toolkit';
import { MATCH_MINUTES } from './matchHistory.js';
import { MINUTES_PARAMETERS } from './parameters.js';
import type { SquadRole } from './squadRole.js';
import { scaleOdds, scaleProbabilities } from './statistics.js';

/** A fixture's clock stops at 90, so this much is left until the final whistle is seen. */
const STOPPAGE_MINUTES = 4;
/** Nearly all substitutions fall in this last part of a match. */
const SUBSTITUTION_WINDOW_MINUTES = 35;

/** One way that a fixture can go for a player. A list omits the case that he never comes on. */
export interface MinutesScenario {
  probability: number;
  /** Minutes still to be played. */
  minutes: number;
}

export function getMinutesLeft(clockMinute: number): number {
  const elapsedShare = Math.min(clockMinute / MATCH_MINUTES, 1);
  return MATCH_MINUTES - elapsedShare * (MATCH_MINUTES - STOPPAGE_MINUTES);
}

/** For a starter who is on the pitch at `clockMinute`. */
export function listStarterScenarios(role: SquadRole, clockMinute: number): MinutesScenario[] {
  const { earlyExitMinute, lateExitMinute } = MINUTES_PARAMETERS;
  const fullMatchProbability = 1 - role.earlyExitProbability - role.lateExitProbability;
  const scenarios = [
    { probability: role.earlyExitProbability, minutes: earlyExitMinute - clockMinute },
    { probability: role.lateExitProbability, minutes: lateExitMinute - clockMinute },
    { probability: fullMatchProbability, minutes: getMinutesLeft(clockMinute) },
  ].filter(scenario => scenario.minutes > 0);
  return scaleProbabilities(scenarios, 1 / sumBy(scenarios, scenario => scenario.probability));
}

/** For a player who has no minutes in a fixture at `clockMinute`. */
export function listBenchScenarios(
  role: SquadRole,
  availability: number,
  clockMinute: number,
): MinutesScenario[] {
  const minutesLeft = getMinutesLeft(clockMinute);
  const benchProbability = scaleOdds(availability, 1 - role.startProbability);
  const windowShareLeft =
    clamp(MATCH_MINUTES - clockMinute, 1, SUBSTITUTION_WINDOW_MINUTES) /
    SUBSTITUTION_WINDOW_MINUTES;
  return [
    {
      probability: scaleOdds(benchProbability * role.substituteProbability, windowShareLeft),
      minutes: Math.min(MINUTES_PARAMETERS.substituteMinutes, minutesLeft / 2),
    },
  ];
}

export function listPreMatchScenarios(role: SquadRole, availability: number): MinutesScenario[] {
  return [
    ...scaleProbabilities(listStarterScenarios(role, 0), availability * role.startProbability),
    {
      probability: availability * (1 - role.startProbability) * role.substituteProbability,
      minutes: MINUTES_PARAMETERS.substituteMinutes,
    },
  ];
}
