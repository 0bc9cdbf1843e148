import type { WaiverService } from '../../services/waivers/waiverService.js';
import { getLatestWaiverRoundContract, getWaiverRoundContract } from '../contracts/waivers.js';
import { presentWaiverRound } from '../presenters/waiverRound.js';
import type { ResponseCache } from '../responseCache.js';
import { createRoute, type Route } from '../route.js';

export function createWaiverRoutes(
  waiverService: WaiverService,
  responseCache: ResponseCache,
): Route[] {
  return [getLatestWaiverRoundContract, getWaiverRoundContract].map(contract =>
    createRoute(contract, async ({ params, query }) =>
      responseCache.getBody(
        await waiverService.prepareRound({ ...params, ...query }),
        presentWaiverRound,
      ),
    ),
  );
}
