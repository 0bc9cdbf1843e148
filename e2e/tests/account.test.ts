import { expect } from '@playwright/test';
import { RESEND_INTERVAL_SECONDS } from '../../server/src/domain/accounts/signInLimits.js';
import { test } from '../support/fixtures.js';
import { fetchTopFreeAgents } from '../support/gameQueries.js';
import {
  addTeam,
  launchWithTeam,
  signIn,
  toggleAlertCategory,
  watchPlayer,
} from '../support/journeys.js';
import { CLASSIC_TEAM, USER_TEAM } from '../support/teams.js';

const EMAIL = 'sam@example.com';

test("a second phone signs in and gets the first one's teams, watchlist and settings", async ({
  phone,
  secondPhone,
  backend,
}) => {
  const [player] = await fetchTopFreeAgents(backend);
  await launchWithTeam(phone, USER_TEAM);
  await watchPlayer(phone, player.name);
  await phone.openTab('Matchup');
  await addTeam(phone, CLASSIC_TEAM);
  await phone.openTab('Alerts');
  await toggleAlertCategory(phone, 'Injuries');
  await signIn(phone, backend, EMAIL);
  await backend.advanceClockBy(RESEND_INTERVAL_SECONDS * 1000);

  await secondPhone.launchApp();
  await signIn(secondPhone, backend, EMAIL);

  await secondPhone.openTab('Alerts');
  await expect(secondPhone.getElement('switch', 'Injuries')).not.toBeChecked();
  await expect(secondPhone.getButton(`Remove ${player.name} from watchlist`)).toBeVisible();
  await secondPhone.openTab('Matchup');
  await secondPhone.pressButton(/Switch team$/);
  await expect(secondPhone.getElement('dialog', 'Your teams')).toContainText(USER_TEAM.name);
  await expect(secondPhone.getElement('dialog', 'Your teams')).toContainText(CLASSIC_TEAM.name);
});
