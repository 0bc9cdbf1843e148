import type { MatchupService } from '../../services/matchup/matchupService.js';
import type { TimelineService } from '../../services/matchup/timelineService.js';
import { getMatchupContract } from '../contracts/matchup.js';
import { getReviewContract } from '../contracts/review.js';
import { getTimelineContract } from '../contracts/timeline.js';
import { presentMatchup } from '../presenters/matchup.js';
import { presentReview } from '../presenters/review.js';
import { presentTimeline } from '../presenters/timeline.js';
import type { ResponseCache } from '../responseCache.js';
import { createRoute, type Route } from '../route.js';

export function createMatchupRoutes(
  matchupService: MatchupService,
  timelineService: TimelineService,
  responseCache: ResponseCache,
): Route[] {
  return [
    createRoute(getMatchupContract, async ({ params, query }) =>
      responseCache.getBody(
        await matchupService.prepareMatchup({ ...params, ...query }),
        presentMatchup,
      ),
    ),
    createRoute(getTimelineContract, async ({ params, query }) =>
      presentTimeline(await timelineService.getTimeline({ ...params, ...query })),
    ),
    createRoute(getReviewContract, async ({ params, query }) =>
      presentReview(await matchupService.getReview({ ...params, ...query })),
    ),
  ];
}
