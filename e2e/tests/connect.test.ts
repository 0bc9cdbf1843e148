import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures.js';
import { getTeamSwitcher, matchLabel } from '../support/journeys.js';
import { USER_TEAM } from '../support/teams.js';

function recordSearchQueries(page: Page): (string | null)[] {
  const queries: (string | null)[] = [];
  page.on('request', request => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/teams/search') {
      queries.push(searchParams.get('q'));
    }
  });
  return queries;
}

test('acceptance check 1: an offline fresh install shows Connect with search disabled', async ({
  phone,
}) => {
  // An installed app needs no network for its own files.
  await phone.page.route('/**', async route => route.fulfill({ response: await route.fetch() }));
  await phone.setOffline(true);

  await phone.launchApp();

  await expect(phone.getElement('alert')).toContainText("You're offline");
  await expect(phone.getElement('textbox', 'Team name')).toBeDisabled();
  await expect(phone.getElement('textbox', 'Team name')).not.toBeEditable();
});

test('acceptance check 2: a search needs 3 characters, and a result opens Live Matchup', async ({
  phone,
}) => {
  const searchQueries = recordSearchQueries(phone.page);
  await phone.page.clock.install();
  await phone.launchApp();

  await phone.enterText('Team name', 'ab');
  await expect(phone.getText('Type at least 3 characters')).toBeVisible();
  // Fires the debounce timer, so that the next text cannot cancel a search for this one.
  await phone.page.clock.fastForward('00:05');
  await phone.enterText('Team name', USER_TEAM.name);
  await phone.pressButton(matchLabel(USER_TEAM.name, 'Sunday Roast League'));

  await expect(phone.getElement('tab', 'Matchup')).toHaveAttribute('aria-selected', 'true');
  await expect(getTeamSwitcher(phone, USER_TEAM)).toBeVisible();
  await expect(phone.getElement('group', matchLabel(USER_TEAM.name))).toBeVisible();
  await expect(phone.getText(/^LIVE/)).toBeVisible();
  expect(searchQueries).toEqual([USER_TEAM.name]);
});
