import { partition } from 'es-toolkit';
import { claimStarts, deleteRefusedTokens, saveSentPushes } from '../../db/cardPushRepository.js';
import type { Database } from '../../db/database.js';
import type { Clock } from '../../domain/clock.js';
import type { CardPush } from '../../domain/liveCard/cardPushes.js';
import type { GatewayClient } from '../../push/gatewayClient.js';
import { buildLiveActivityNotification } from '../../push/liveActivityNotifications.js';
import type { SendOutcome } from '../../push/pushSender.js';

interface Dependencies {
  database: Database;
  clock: Clock;
  gateway: GatewayClient;
  bundleId: string;
}

export type CardPushSender = ReturnType<typeof createCardPushSender>;

/**
 * A start is recorded before it is sent and never repeated, because a repeat can create a second
 * card. An update or an end is recorded afterwards, so a failed one is replaced by the next pass.
 */
export function createCardPushSender({ database, clock, gateway, bundleId }: Dependencies) {
  return async function sendCardPushes(plannedPushes: readonly CardPush[]): Promise<void> {
    if (plannedPushes.length === 0) {
      return;
    }
    const [starts, otherPushes] = partition(plannedPushes, push => push.event === 'start');
    const pushes = [...otherPushes, ...(await claimStarts(database, starts, clock.now()))];
    const attempts = await Promise.all(
      pushes.map(async push => ({
        push,
        outcome: await gateway.submit(buildLiveActivityNotification(push, bundleId)),
      })),
    );
    const filterByOutcome = (outcomes: SendOutcome[]) =>
      attempts.filter(({ outcome }) => outcomes.includes(outcome)).map(({ push }) => push);

    await saveSentPushes(database, filterByOutcome(['accepted', 'rejected']));
    const refusedPushes = filterByOutcome(['tokenExpired', 'tokenInvalid']);
    if (refusedPushes.length > 0) {
      await deleteRefusedTokens(database, refusedPushes);
    }
  };
}
