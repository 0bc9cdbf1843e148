/** Highest first. `unknownId` is a waiting user whose team or league id may not exist. */
export const REQUEST_PRIORITIES = [
  'live',
  'user',
  'unknownId',
  'followedLeague',
  'periodic',
  'teamIndex',
] as const;
export type RequestPriority = (typeof REQUEST_PRIORITIES)[number];

/** A request is admitted while both counts for the last second are below these limits. */
export interface RequestAllowance {
  /** Requests of every priority. The remainder of the rate limit is reserved for higher ones. */
  maxTotalCount: number;
  /** Requests of this priority. */
  maxOwnCount: number;
}

export function computeRequestAllowances(
  requestsPerSecond: number,
  teamIndexRequestsPerSecond: number,
): Record<RequestPriority, RequestAllowance> {
  const getShare = (fraction: number) => Math.max(1, Math.floor(requestsPerSecond * fraction));
  return {
    live: { maxTotalCount: requestsPerSecond, maxOwnCount: requestsPerSecond },
    user: { maxTotalCount: getShare(0.9), maxOwnCount: requestsPerSecond },
    unknownId: { maxTotalCount: getShare(0.9), maxOwnCount: getShare(0.3) },
    followedLeague: { maxTotalCount: getShare(0.8), maxOwnCount: requestsPerSecond },
    periodic: { maxTotalCount: getShare(0.6), maxOwnCount: getShare(0.4) },
    teamIndex: { maxTotalCount: getShare(0.5), maxOwnCount: Math.ceil(teamIndexRequestsPerSecond) },
  };
}
