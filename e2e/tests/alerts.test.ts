import { expect } from '@playwright/test';
import { getWaiversLink } from '../../server/src/domain/deepLinks.js';
import { MINUTE_MS } from '../../server/src/domain/durations.js';
import { test } from '../support/fixtures.js';
import { findRequired, listStarters } from '../support/gameQueries.js';
import {
  addTeam,
  getTeamSwitcher,
  launchWithTeam,
  toggleAlertCategory,
} from '../support/journeys.js';
import { expectSinglePush } from '../support/pushes.js';
import { CLASSIC_TEAM, USER_TEAM } from '../support/teams.js';

test('acceptance check 5: a goal sends one push within 60 seconds', async ({ phone, backend }) => {
  const scorer = findRequired(listStarters(backend), pick => pick.isOnPitch);
  const title = `Goal! ${scorer.name}`;
  await launchWithTeam(phone, USER_TEAM);
  const lockScreen = await phone.showLockScreen();

  // No pollFeed() follows: the server's own schedule has to find the goal.
  backend.feed.scoreGoal({ scorerId: scorer.id });

  await expect(lockScreen.getPush(title)).toBeVisible({ timeout: MINUTE_MS });
  await expectSinglePush(phone, backend, title);
});

test('acceptance check 10: with permission denied, Alerts shows a notice and toggles save', async ({
  phone,
}) => {
  await launchWithTeam(phone, USER_TEAM, { permission: 'denied' });

  await phone.openTab('Alerts');
  await expect(phone.getElement('alert')).toContainText('Notifications are off');
  await expect(phone.getButton('Open settings')).toBeEnabled();

  const response = await toggleAlertCategory(phone, 'Team news');
  expect(await response.json()).toMatchObject({ teamNews: false, scoring: true });

  await phone.launchApp({ permission: 'denied' });
  await phone.openTab('Alerts');
  await expect(phone.getElement('switch', 'Team news')).not.toBeChecked();
  await expect(phone.getElement('switch', 'Scoring')).toBeChecked();
});

test('acceptance check 11: the lineup check names an injured starter 90 minutes before the deadline', async ({
  phone,
  backend,
}) => {
  const { feed } = backend;
  const dueAt = feed.getGameweek(feed.getGameweek().id + 1).deadlineAt - 90 * MINUTE_MS;
  await backend.advanceToPhase('waiversProcessed');
  const squadIds = feed.getSquad(USER_TEAM.entryId).map(player => player.id);
  const starter = findRequired(
    listStarters(backend),
    pick => pick.status === 'a' && squadIds.includes(pick.id),
  );
  await launchWithTeam(phone, USER_TEAM);
  const lockScreen = await phone.showLockScreen();
  feed.setAvailability(starter.id, { status: 'i', news: 'Broken toe' });
  await backend.advanceClockTo(dueAt - MINUTE_MS);
  await expect(lockScreen.getPush('Broken toe')).toBeVisible();
  await expect(lockScreen.getPush(/^Lineup check/)).toHaveCount(0);

  await backend.advanceClockTo(dueAt);

  await expect(lockScreen.getPush(/^Lineup check/)).toContainText(`${starter.name} (injured)`);
  await expect(lockScreen.getPush(/^Lineup check/)).toContainText('90 minutes');
});

test("a tap on a full-time push opens that team's review", async ({ phone, backend }) => {
  await launchWithTeam(phone, USER_TEAM);
  await addTeam(phone, CLASSIC_TEAM);
  const lockScreen = await phone.showLockScreen();
  await backend.advanceToPhase('fullTime');

  await lockScreen.getPush(/^Full time: you/).click();

  await expect(phone.getElement('heading', /^Gameweek \d+ review$/)).toBeVisible();
  await expect(phone.getText(/^You (won|drew|lost)$/)).toBeVisible();
  await phone.pressButton('Back');
  await expect(getTeamSwitcher(phone, USER_TEAM)).toBeVisible();
});

test('a push that launches the app opens its screen', async ({ phone, backend }) => {
  const gameweek = backend.feed.getGameweek().id - 1;
  await launchWithTeam(phone, USER_TEAM);

  await phone.launchApp({ link: getWaiversLink(USER_TEAM.entryId, gameweek) });

  await expect(phone.getElement('heading', 'Waivers')).toBeVisible();
  await expect(phone.getText(`GW ${gameweek}`)).toBeVisible();
});
