import { partition, sumBy } from 'es-toolkit';
import {
  compareByPosition,
  findSubstitute,
  type Selection,
  splitPicks,
} from '../scoring/formation.js';
import type { ScoredLineup, ScoredPick } from '../scoring/scoredLineup.js';
import { isLineupComplete } from '../scoring/scoreLineup.js';
import type { LiveForecast, PlayerProjection } from './liveForecast.js';

const NEGLIGIBLE_VARIANCE = 1e-6;
const LIKELY_PROBABILITY = 0.5;

interface SquadMember extends Pick<ScoredPick, 'player'> {
  projection: PlayerProjection;
  /** The probability that he plays and has not replaced an earlier starter. */
  unusedProbability: number;
}

/** A player whose points count in a slot with `probability`. */
interface SlotCandidate {
  probability: number;
  projection: PlayerProjection;
}

/** One of the eleven scoring slots: its starter or, if he does not play, a substitute. */
interface SlotProjection {
  candidates: SlotCandidate[];
  mean: number;
  variance: number;
  thirdCentralMoment: number;
}

export interface LineupProjection {
  projectedScore: number;
  /** The points of the slots that can no longer change. */
  fixedPoints: number;
  openSlots: SlotProjection[];
}

function projectSlot(candidates: SlotCandidate[]): SlotProjection {
  let mean = 0;
  let meanSquare = 0;
  let meanCube = 0;
  for (const { probability, projection } of candidates) {
    mean += probability * projection.mean;
    meanSquare += probability * projection.meanSquare;
    meanCube += probability * projection.meanCube;
  }
  const variance = meanSquare - mean * mean;
  return {
    candidates,
    mean,
    variance,
    thirdCentralMoment: meanCube - mean * (3 * variance + mean * mean),
  };
}

function listLegalSubstitutes(
  selection: Selection<SquadMember>,
  starter: SquadMember,
): SquadMember[] {
  return selection.bench.filter(member =>
    findSubstitute(selection, starter, other => other === member),
  );
}

/**
 * The auto-sub rule with probabilities: each starter's chance of absence passes along the legal
 * substitutes, and uses up that much of each one's chance of playing.
 */
function projectSlots(live: LiveForecast, picks: readonly ScoredPick[]): SlotProjection[] {
  const squad = picks.map(({ player }): SquadMember => {
    const projection = live.projectPlayer(player.id);
    return { player, projection, unusedProbability: projection.playProbability };
  });
  const selection = splitPicks(squad);

  return selection.eleven.toSorted(compareByPosition).map(starter => {
    const { playProbability } = starter.projection;
    const candidates = [{ probability: playProbability, projection: starter.projection }];
    const substitutes = playProbability < 1 ? listLegalSubstitutes(selection, starter) : [];
    let vacancyProbability = 1 - playProbability;
    for (const substitute of substitutes) {
      const probability = vacancyProbability * substitute.unusedProbability;
      candidates.push({ probability, projection: substitute.projection });
      vacancyProbability -= probability;
      substitute.unusedProbability -= probability;
      if (probability > LIKELY_PROBABILITY) {
        // A likely sub changes the formation that later subs must keep legal.
        selection.eleven = selection.eleven.map(pick => (pick === starter ? substitute : pick));
      }
    }
    return projectSlot(candidates);
  });
}

export function projectLineup(live: LiveForecast, lineup: ScoredLineup): LineupProjection {
  if (isLineupComplete(lineup)) {
    return { projectedScore: lineup.score, fixedPoints: lineup.score, openSlots: [] };
  }
  const slots = projectSlots(live, lineup.picks);
  const [openSlots, fixedSlots] = partition(slots, slot => slot.variance > NEGLIGIBLE_VARIANCE);
  return {
    projectedScore: sumBy(slots, slot => slot.mean),
    fixedPoints: Math.round(sumBy(fixedSlots, slot => slot.mean)),
    openSlots,
  };
}
