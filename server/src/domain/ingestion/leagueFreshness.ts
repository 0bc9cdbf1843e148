import { getElapsedMs } from '../durations.js';
import type { LeagueSnapshot } from '../league.js';
import type { IsoInstant, SeasonSnapshot } from '../season.js';
import type { Cadence } from './cadence.js';

/** The points in the week at which every league changes: deadline, settlement and waivers. */
type GamePhase = Pick<
  LeagueSnapshot,
  'standingsGameweek' | 'settledGameweek' | 'processedWaiverGameweek'
>;

export interface StoredLeague<Snapshot extends LeagueSnapshot = LeagueSnapshot> {
  snapshot: Snapshot;
  readAt: IsoInstant;
  /** The game's phase at `readAt`. The snapshot's own phase lags it if a response did. */
  readPhaseKey: string;
  readSeasonVersion: number;
}

export function getPreviousGameweek(gameweek: number | null): number | null {
  return gameweek !== null && gameweek > 1 ? gameweek - 1 : null;
}

export function getGamePhase({ status, gameweekStats }: SeasonSnapshot): GamePhase {
  const { currentGameweek, nextGameweek } = status;
  const awaitsLiveData = gameweekStats.get(currentGameweek ?? 0)?.isSettled === false;
  const isSettled = status.isCurrentGameweekFinished && !awaitsLiveData;
  return {
    standingsGameweek: currentGameweek,
    settledGameweek: isSettled ? currentGameweek : getPreviousGameweek(currentGameweek),
    processedWaiverGameweek:
      status.waiverPhase === 'processed' ? (nextGameweek ?? currentGameweek) : currentGameweek,
  };
}

function formatPhaseKey(phase: GamePhase): string {
  return [phase.standingsGameweek, phase.settledGameweek, phase.processedWaiverGameweek].join(':');
}

export function getPhaseKey(season: SeasonSnapshot): string {
  return formatPhaseKey(getGamePhase(season));
}

export function isInCurrentPhase(league: LeagueSnapshot, season: SeasonSnapshot): boolean {
  return formatPhaseKey(league) === getPhaseKey(season);
}

/** True if `season` is a snapshot from before the phase in which another process read the league. */
export function isFromLaterPhase(stored: StoredLeague, season: SeasonSnapshot): boolean {
  return stored.readSeasonVersion > season.version && stored.readPhaseKey !== getPhaseKey(season);
}

/** An `outdated` league has changed for certain; an `expired` one only may have. */
export function getLeagueFreshness(
  stored: StoredLeague,
  season: SeasonSnapshot,
  cadence: Cadence,
  now: Date,
): 'fresh' | 'expired' | 'outdated' {
  const { snapshot, readAt, readPhaseKey } = stored;
  if (readPhaseKey !== getPhaseKey(season)) {
    return isFromLaterPhase(stored, season) ? 'fresh' : 'outdated';
  }
  const ageMs = getElapsedMs(readAt, now);
  if (!isInCurrentPhase(snapshot, season) && ageMs >= cadence.incompleteLeagueMaxAgeMs) {
    return 'outdated';
  }
  return ageMs >= cadence.leagueMaxAgeMs ? 'expired' : 'fresh';
}
