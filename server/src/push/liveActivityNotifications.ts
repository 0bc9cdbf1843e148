import type { CardPush } from '../domain/liveCard/cardPushes.js';
import type { LiveCard } from '../domain/liveCard/liveCard.js';
import type { IsoInstant } from '../domain/season.js';
import type { GatewayNotification } from './gatewayClient.js';

/** The name of the Swift struct that iOS decodes `attributes` into. */
const ATTRIBUTES_TYPE = 'ScoreCardAttributes';

function toEpochSeconds(instant: IsoInstant): number {
  return Math.floor(Date.parse(instant) / 1000);
}

function buildStartFields({ attributes }: LiveCard) {
  const { teamName, opponentName } = attributes;
  const body =
    opponentName === null
      ? `${teamName} are under way.`
      : `${teamName} v ${opponentName} is under way.`;
  return {
    'attributes-type': ATTRIBUTES_TYPE,
    attributes,
    'input-push-token': 1,
    alert: { title: 'Kickoff', body },
  };
}

export function buildLiveActivityNotification(
  push: CardPush,
  bundleId: string,
): GatewayNotification {
  const { content, staleAt, dismissAt } = push.card;
  return {
    tokens: [push.token],
    platform: 1,
    topic: `${bundleId}.push-type.liveactivity`,
    push_type: 'liveactivity',
    [push.pushEnvironment]: true,
    priority: push.isUrgent ? 'high' : 'normal',
    event: push.event,
    timestamp: push.timestamp,
    'content-state': content,
    ...(dismissAt === null
      ? { 'stale-date': toEpochSeconds(staleAt), expiration: toEpochSeconds(staleAt) }
      : { 'dismissal-date': toEpochSeconds(dismissAt) }),
    ...(push.event === 'start' && buildStartFields(push.card)),
  };
}
