import { expect } from '@playwright/test';
import { MINUTE_MS } from '../../server/src/domain/durations.js';
import type { Backend } from './backend.js';
import { findRequired } from './gameQueries.js';
import { matchLabel } from './journeys.js';
import type { Phone } from './phone.js';
import { USER_TEAM } from './teams.js';

const INJURY_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const SENTINEL_NEWS = 'Sentinel injury';

/**
 * Resolves once the phone has received all that the server has sent. The socket keeps messages in
 * order, so this raises a sentinel alert and waits for it.
 */
export async function flushSocket(phone: Phone, backend: Backend) {
  const squad = backend.feed.getSquad(USER_TEAM.entryId);
  const player = findRequired(squad, ({ status }) => status === 'a');
  backend.feed.setAvailability(player.id, { status: 'i', news: SENTINEL_NEWS });
  await backend.advanceClockBy(INJURY_REFRESH_INTERVAL_MS);
  const lockScreen = await phone.showLockScreen();
  await expect(lockScreen.getPush(SENTINEL_NEWS)).toBeVisible();
}

/** Asserts that a push arrives, and that further polls of the same event add none. */
export async function expectSinglePush(phone: Phone, backend: Backend, titlePrefix: string) {
  const lockScreen = await phone.showLockScreen();
  const push = lockScreen.getPush(matchLabel(titlePrefix));
  await expect(push).toBeVisible();

  await backend.pollFeed();
  await flushSocket(phone, backend);

  await expect(push).toHaveCount(1);
  // The app discards a repeated alert, so only the socket shows whether the server sent one.
  expect(
    phone.socketMessages.filter(
      message => message.type === 'alert' && message.alert.title.startsWith(titlePrefix),
    ),
  ).toHaveLength(1);
}
