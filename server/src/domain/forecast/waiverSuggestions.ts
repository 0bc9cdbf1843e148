import type { Ownership, Substitution } from '../league.js';
import { POSITIONS } from '../season.js';
import type { Forecast } from './forecast.js';
import { type PlayerOutlook, rankFreeAgents, rankPlayers } from './outlook.js';
import { describeSetback, hasLongAbsence } from './setbacks.js';
import { describeStrength } from './strengths.js';

const MAX_SUGGESTION_COUNT = 5;
/** A smaller gain over three gameweeks is within the model's error. */
const MIN_PROJECTED_GAIN = 1;

export interface WaiverSuggestion extends Substitution {
  /** The next best claim for the same drop, in case another manager wins `inPlayerId`. */
  fallbackPlayerId: number | null;
  projectedGain: number;
  reason: string;
}

/** The signing must also be better beyond the outlook, so a blank or a short injury drops no star. */
function isUpgrade(incoming: PlayerOutlook, outgoing: PlayerOutlook): boolean {
  return (
    incoming.projectedPoints - outgoing.projectedPoints >= MIN_PROJECTED_GAIN &&
    (incoming.pointsWhenFit >= outgoing.pointsWhenFit || hasLongAbsence(outgoing))
  );
}

function explainSwap(forecast: Forecast, incoming: PlayerOutlook, outgoing: PlayerOutlook): string {
  const strength = `${incoming.player.name} ${describeStrength(incoming, forecast)}.`;
  const setback = describeSetback(outgoing, forecast);
  return setback === null ? strength : `${strength} ${outgoing.player.name} ${setback}.`;
}

/** Pairs the weakest of `squad` with the best of `freeAgents`, using each player once. */
function suggestSwaps(
  forecast: Forecast,
  squad: readonly PlayerOutlook[],
  freeAgents: readonly PlayerOutlook[],
): WaiverSuggestion[] {
  const outgoingByIncoming = new Map<PlayerOutlook, PlayerOutlook>();

  function findUpgrade(outgoing: PlayerOutlook): PlayerOutlook | undefined {
    return freeAgents.find(
      incoming => !outgoingByIncoming.has(incoming) && isUpgrade(incoming, outgoing),
    );
  }

  for (const outgoing of squad.toReversed()) {
    const incoming = findUpgrade(outgoing);
    if (incoming) {
      outgoingByIncoming.set(incoming, outgoing);
    }
  }
  return [...outgoingByIncoming].map(([incoming, outgoing]) => ({
    inPlayerId: incoming.player.id,
    outPlayerId: outgoing.player.id,
    fallbackPlayerId: findUpgrade(outgoing)?.player.id ?? null,
    projectedGain: incoming.projectedPoints - outgoing.projectedPoints,
    reason: explainSwap(forecast, incoming, outgoing),
  }));
}

/** Same-position add and drop pairs for the squad of `entryId`, largest projected gain first. */
export function suggestWaivers(
  forecast: Forecast,
  ownership: Ownership,
  entryId: number,
): WaiverSuggestion[] {
  return POSITIONS.flatMap(position => {
    const squad = rankPlayers(forecast, position).filter(
      ({ player }) => ownership.ownerByPlayerId.get(player.id) === entryId,
    );
    return suggestSwaps(forecast, squad, rankFreeAgents(forecast, ownership, position));
  })
    .sort((left, right) => right.projectedGain - left.projectedGain)
    .slice(0, MAX_SUGGESTION_COUNT);
}
