import {
  hasAlertBacklog,
  listCardLeagueIds,
  listCardRecipients,
  type CardAudience,
} from '../../db/cardPushRepository.js';
import type { Database } from '../../db/database.js';
import type { Clock } from '../../domain/clock.js';
import { findActiveLink } from '../../domain/devices/profile.js';
import { MINUTE_MS } from '../../domain/durations.js';
import { hideIfDismissed, planCardPushes } from '../../domain/liveCard/cardPushes.js';
import { getCardLifecycle } from '../../domain/liveCard/lifecycle.js';
import type { GameweekStats } from '../../domain/season.js';
import { publishDeviceMessages, type DeviceMessage } from '../delivery/socketRelay.js';
import type { CardPushSender } from './cardPushSender.js';
import type { CardReader } from './cardReader.js';

const LEAGUE_BATCH_SIZE = 50;

interface Dependencies {
  database: Database;
  clock: Clock;
  cardReader: CardReader;
  /** Undefined without a push gateway. */
  sendCardPushes: CardPushSender | undefined;
}

/** Differs after any change of points or of a fixture's state, and in each new minute. */
function serializeCardInputs({ fixtures, playerStats }: GameweekStats, now: Date): string {
  return JSON.stringify([
    Math.floor(now.getTime() / MINUTE_MS),
    fixtures.map(fixture => fixture.state),
    [...playerStats.values()].map(stats => stats.points),
  ]);
}

/**
 * Returns a function that sends the cards to every device that can be reached, one batch of
 * leagues at a time. A pass pauses while alerts are waiting, and continues in the next call.
 */
export function createCardUpdater({ database, clock, cardReader, sendCardPushes }: Dependencies) {
  let passInputs: string | null | undefined;
  let remainingLeagueIds: number[] = [];

  async function listCardsToSend(audience: CardAudience, leagueIds: number[]) {
    const recipients = await listCardRecipients(database, audience, leagueIds);
    const findStatus = await cardReader.createStatusLookup(leagueIds);
    return recipients.flatMap(recipient => {
      const link = findActiveLink(recipient.links, audience.season, recipient.activeEntryId);
      const status = link && findStatus(link);
      return status ? { recipient, card: hideIfDismissed(status.card, recipient.cards) } : [];
    });
  }

  async function updateBatch(audience: CardAudience, leagueIds: number[]) {
    const cardsToSend = await listCardsToSend(audience, leagueIds);
    const messages = cardsToSend
      .filter(({ recipient }) => recipient.hasSocket)
      .map(({ recipient, card }): DeviceMessage => ({
        deviceId: recipient.deviceId,
        message: { type: 'liveCard', card },
      }));
    await publishDeviceMessages(database, messages);
    await sendCardPushes?.(
      cardsToSend.flatMap(({ recipient, card }) => planCardPushes(recipient, card, clock.now())),
    );
  }

  return async function updateCards(signal: AbortSignal): Promise<void> {
    const { snapshot, progress, windows } = await cardReader.readCurrentGameweek();
    const audience = {
      season: snapshot.season,
      includesLiveActivities: sendCardPushes !== undefined,
    };
    // Between windows the inputs are null, so one pass removes the last cards and no other follows.
    const { shownWindow } = getCardLifecycle(windows, clock.now());
    const inputs = shownWindow ? serializeCardInputs(progress, clock.now()) : null;
    if (remainingLeagueIds.length === 0 && inputs !== passInputs) {
      remainingLeagueIds = await listCardLeagueIds(database, audience);
      passInputs = inputs;
    }
    while (remainingLeagueIds.length > 0 && !signal.aborted) {
      if (await hasAlertBacklog(database, clock.now())) {
        return;
      }
      await updateBatch(audience, remainingLeagueIds.splice(0, LEAGUE_BATCH_SIZE));
    }
  };
}
