import { invariant } from 'es-toolkit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations.js';
import type { Gameweek } from './football/calendar.js';

/** In the order in which they occur in a gameweek. */
export const PHASES = [
  'beforeWaivers',
  'waiversProcessed',
  'beforeDeadline',
  'beforeKickoff',
  'live',
  'fullTime',
  'final',
] as const;

export type Phase = (typeof PHASES)[number];

/** Each `before` phase starts one minute after its reminder is due. */
export function getPhaseTime(gameweek: Gameweek, phase: Phase): number {
  return {
    beforeWaivers: gameweek.waiversAt - DAY_MS + MINUTE_MS,
    waiversProcessed: gameweek.waiversProcessedAt,
    beforeDeadline: gameweek.deadlineAt - 89 * MINUTE_MS,
    beforeKickoff: gameweek.deadlineAt + 31 * MINUTE_MS,
    // 16:16:30, half a minute before the 15:00 matches award their 60th-minute points.
    live: gameweek.deadlineAt + 5 * HOUR_MS + 16.5 * MINUTE_MS,
    fullTime: gameweek.fullTimeAt,
    final: gameweek.settledAt,
  }[phase];
}

function listPhaseStarts(gameweeks: Gameweek[]) {
  return gameweeks.flatMap(gameweek =>
    PHASES.map(phase => ({ phase, time: getPhaseTime(gameweek, phase) })),
  );
}

export function findPhase(gameweeks: Gameweek[], time: number): Phase | undefined {
  return listPhaseStarts(gameweeks).findLast(start => start.time <= time)?.phase;
}

/** The start of every phase after `time`, up to and including the next `targetPhase`. */
export function listPhaseTimesUntil(gameweeks: Gameweek[], time: number, targetPhase: Phase) {
  const upcomingStarts = listPhaseStarts(gameweeks).filter(start => start.time > time);
  const targetIndex = upcomingStarts.findIndex(start => start.phase === targetPhase);
  invariant(targetIndex >= 0, `The season has no further ${targetPhase} phase`);
  return upcomingStarts.slice(0, targetIndex + 1).map(start => start.time);
}
