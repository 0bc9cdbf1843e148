import type { WaiverService } from '../../services/waivers/waiverService.js';
import { getLatestWaiverRoundContract, getWaiverRoundContract } from '../contracts/waivers.js';
import { presentWaiverRound } from '../presenters/waiverRound.js';
import { createRoute, type Route } from '../route.js';

export function createWaiverRoutes(waiverService: WaiverService): Route[] {
  return [getLatestWaiverRoundContract, getWaiverRoundContract].map(contract =>
    createRoute(contract, async ({ params, query }) =>
      presentWaiverRound(await waiverService.getRound({ ...params, ...query })),
    ),
  );
}
