import { round } from 'es-toolkit';
import type { z } from 'zod';
import { projectPickPoints } from '../../domain/forecast/liveForecast.js';
import { memoizeWeakly } from '../../domain/memoizeWeakly.js';
import { isLeftOut } from '../../domain/scoring/gameweekProgress.js';
import type { ScoredPick } from '../../domain/scoring/scoredLineup.js';
import type { LeagueView } from '../../services/matchup/leagueView.js';
import type { matchupSchema } from '../contracts/matchup.js';
import { shareRow } from '../jsonSerializer.js';
import { presentPlayerFixtures, presentPlayerSummary } from './playerSummary.js';

type PickRow = z.output<typeof matchupSchema>['team']['players'][number];

/** A player's row differs between lineups only in its slot, two flags and the league's settlement. */
interface RowVariant {
  isSettled: boolean;
  row: PickRow;
}

/** Keyed by the live forecast, of which there is one per season snapshot and gameweek. */
const getVariantsByPlayerId = memoizeWeakly(() => new Map<number, RowVariant[]>());

// Spreads come last: on Node 20, adding keys after a leading spread is many times slower.
function presentPick(view: LeagueView, pick: ScoredPick, viaWaiver: boolean): PickRow {
  const { player, playStatus } = pick;
  return {
    slot: pick.slot,
    isCounted: pick.isCounted,
    playStatus,
    isLeftOut: isLeftOut(pick),
    minutes: pick.minutes,
    points: pick.points,
    projectedPoints:
      playStatus === 'done' ? null : round(projectPickPoints(view.liveForecast, pick), 1),
    fixtures: presentPlayerFixtures(view.season, pick, view.scores.isSettled),
    ...presentPlayerSummary(view.season, player, viaWaiver),
  };
}

/** Reuses the rows that another lineup, in any league, has already needed. */
export function presentPicks(view: LeagueView, entryId: number, picks: ScoredPick[]): PickRow[] {
  const { isSettled } = view.scores;
  const variantsByPlayerId = getVariantsByPlayerId(view.liveForecast);

  return picks.map(pick => {
    const viaWaiver = view.waiverGains.get(pick.player.id) === entryId;
    const variants = variantsByPlayerId.get(pick.player.id) ?? [];
    const known = variants.find(
      variant =>
        variant.row.slot === pick.slot &&
        variant.row.isCounted === pick.isCounted &&
        variant.row.viaWaiver === viaWaiver &&
        variant.isSettled === isSettled,
    );
    if (known) {
      return known.row;
    }
    const row = shareRow(presentPick(view, pick, viaWaiver));
    variantsByPlayerId.set(pick.player.id, [...variants, { isSettled, row }]);
    return row;
  });
}
