import { expect } from '@playwright/test';
import { noop } from 'es-toolkit';
import { MINUTE_MS } from '../../server/src/domain/durations.js';
import { test } from '../support/fixtures.js';
import { computeExpectedScore, getOpponent } from '../support/gameQueries.js';
import { getScoreCard, launchWithTeam } from '../support/journeys.js';
import { USER_TEAM } from '../support/teams.js';

const IN_PLAY_INTERVAL_MS = 30_000;

test('a feed outage shows "Scores delayed" with the last score until the feed recovers', async ({
  phone,
  backend,
}) => {
  const lastScore = computeExpectedScore(backend);
  await phone.page.clock.install();
  await launchWithTeam(phone, USER_TEAM);

  await backend.setFeedOutage(true);
  await backend.advanceClockBy(5 * MINUTE_MS);
  await phone.waitForClockSync();
  await phone.page.clock.fastForward(IN_PLAY_INTERVAL_MS);

  await expect(phone.getElement('alert')).toContainText(/Scores delayed.*Last updated 16:16/);
  await expect(getScoreCard(phone, lastScore)).toBeVisible();
  await expect(phone.getText(/^LIVE/)).toHaveCount(0);

  await backend.setFeedOutage(false);

  await expect(getScoreCard(phone, computeExpectedScore(backend))).toBeVisible();
  await expect(phone.getElement('alert')).toHaveCount(0);
});

test('a cached launch shows the matchup before any response', async ({ phone, backend }) => {
  await launchWithTeam(phone, USER_TEAM);
  await expect
    .poll(() => phone.page.evaluate(() => localStorage.getItem('draftside.queryCache')))
    .toContain(getOpponent(backend).teamName);
  await phone.suspendRequests();
  await phone.page.routeWebSocket(/\/ws\/updates$/, noop);

  await phone.launchApp();

  await expect(getScoreCard(phone, computeExpectedScore(backend))).toBeVisible();
  await expect(phone.getText(/^LIVE/)).toHaveCount(0);
});
