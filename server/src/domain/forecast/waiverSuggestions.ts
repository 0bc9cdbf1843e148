import { round } from 'es-toolkit';
import type { Ownership, Substitution } from '../league.js';
import { POSITIONS } from '../season.js';
import type { Forecast } from './forecast.js';
import { type PlayerOutlook, rankFreeAgents, rankPlayers } from './outlook.js';
import { describeSetback, hasLongAbsence, hasShortSetback, hasSingleAbsence } from './setbacks.js';
import { describeStrength } from './strengths.js';

const MAX_SUGGESTION_COUNT = 5;
/** A smaller gain over three gameweeks is within the model's error. */
const MIN_PROJECTED_GAIN = 1;
/** A rival would claim a strong player at once, so dropping him must gain two points a gameweek. */
const MIN_GAIN_OVER_STRONG_PLAYER = 6;
const STRONG_POINTS_PER_MATCH = 4;
const STRONG_DRAFT_RANK = 50;

export interface WaiverSuggestion extends Substitution {
  /** The next best claim for the same drop, in case another manager wins `inPlayerId`. */
  fallbackPlayerId: number | null;
  projectedGain: number;
  reason: string;
}

function isStrongPlayer({ player, pointsWhenFit }: PlayerOutlook): boolean {
  return (
    pointsWhenFit >= STRONG_POINTS_PER_MATCH || (player.draftRank ?? Infinity) <= STRONG_DRAFT_RANK
  );
}

/** A drop is permanent, so the signing must also be the better player beyond the outlook. */
function isUpgrade(incoming: PlayerOutlook, outgoing: PlayerOutlook): boolean {
  const minGain = isStrongPlayer(outgoing) ? MIN_GAIN_OVER_STRONG_PLAYER : MIN_PROJECTED_GAIN;
  return (
    incoming.projectedPoints - outgoing.projectedPoints >= minGain &&
    (incoming.pointsWhenFit >= outgoing.pointsWhenFit || hasLongAbsence(outgoing))
  );
}

function explainSwap(forecast: Forecast, incoming: PlayerOutlook, outgoing: PlayerOutlook): string {
  const strength = `${incoming.player.name} ${describeStrength(incoming, forecast).predicate}.`;
  const setback = describeSetback(outgoing, forecast);
  return setback === null ? strength : `${strength} ${outgoing.player.name} ${setback}.`;
}

/** Pairs the weakest of `squad` with the best of `freeAgents`, using each player once. */
function suggestSwaps(
  forecast: Forecast,
  squad: readonly PlayerOutlook[],
  freeAgents: readonly PlayerOutlook[],
): WaiverSuggestion[] {
  const suggestions: WaiverSuggestion[] = [];
  for (const outgoing of squad.toReversed()) {
    const [incoming, fallback] = freeAgents.filter(
      candidate =>
        isUpgrade(candidate, outgoing) &&
        suggestions.every(({ inPlayerId }) => inPlayerId !== candidate.player.id),
    );
    if (incoming) {
      suggestions.push({
        inPlayerId: incoming.player.id,
        outPlayerId: outgoing.player.id,
        fallbackPlayerId: fallback?.player.id ?? null,
        // Rounded first, so that it equals the difference between the two displayed projections.
        projectedGain: round(incoming.projectedPoints, 1) - round(outgoing.projectedPoints, 1),
        reason: explainSwap(forecast, incoming, outgoing),
      });
    }
  }
  return suggestions;
}

/** Same-position add and drop pairs for the squad of `entryId`, largest projected gain first. */
export function suggestWaivers(
  forecast: Forecast,
  ownership: Ownership,
  entryId: number,
): WaiverSuggestion[] {
  const suggestions = POSITIONS.flatMap(position => {
    const squad = rankPlayers(forecast, position)
      .filter(({ player }) => ownership.ownerByPlayerId.get(player.id) === entryId)
      .filter(outlook => !hasSingleAbsence(outlook))
      .filter(outlook => !(isStrongPlayer(outlook) && hasShortSetback(outlook, forecast)));
    return suggestSwaps(forecast, squad, rankFreeAgents(forecast, ownership, position));
  });
  return suggestions
    .sort((left, right) => right.projectedGain - left.projectedGain)
    .slice(0, MAX_SUGGESTION_COUNT);
}
