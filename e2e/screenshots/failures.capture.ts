import type { Locator } from '@playwright/test';
import { kebabCase } from 'es-toolkit';
import { MINUTE_MS } from '../../server/src/domain/durations.js';
import { launchWithTeam } from '../support/journeys.js';
import type { Phone } from '../support/phone.js';
import { USER_TEAM } from '../support/teams.js';
import { test } from './fixtures.js';

interface RequestState {
  name: string;
  enterState: (phone: Phone) => Promise<void>;
  getContent: (phone: Phone) => Locator;
}

const STATES_WITHOUT_DATA: RequestState[] = [
  {
    name: 'loading',
    async enterState(phone) {
      // Otherwise the request timeout could replace a skeleton before its screenshot.
      await phone.page.evaluate(() => {
        AbortController.prototype.abort = () => undefined;
      });
      await phone.suspendRequests();
    },
    getContent: phone => phone.getElement('progressbar', 'Loading'),
  },
  {
    name: 'error',
    enterState: phone => phone.failRequests(),
    getContent: phone => phone.getButton('Try again'),
  },
  {
    name: 'offline-uncached',
    enterState: phone => phone.setOffline(true),
    getContent: phone => phone.getElement('heading', "You're offline"),
  },
];

for (const { name, enterState, getContent } of STATES_WITHOUT_DATA) {
  test(name, async ({ phone, captureScreen }) => {
    const content = getContent(phone);
    const suggestion = phone.getButton(/^Claim /).first();
    await launchWithTeam(phone, USER_TEAM);
    await phone.openTab('Waivers');
    await suggestion.waitFor();
    await phone.openTab('Matchup');
    await phone.pressButton('Previous gameweek');
    await phone.getButton('Gameweek review').waitFor();
    await enterState(phone);

    await phone.pressButton('Gameweek review');
    await captureScreen(`review-${name}`, content);

    await phone.pressButton('Back');
    await phone.getButton(/Done/).first().click();
    await captureScreen(`player-${name}`, content);

    await phone.pressButton('Back');
    await phone.pressButton('Previous gameweek');
    await captureScreen(`matchup-${name}`, content);

    await phone.openTab('Waivers');
    await suggestion.click();
    await captureScreen(`compare-${name}`, content);

    await phone.pressButton('Back');
    await phone.pressButton('Previous gameweek');
    await captureScreen(`waivers-${name}`, content);

    await phone.openTab('Free Agents');
    await captureScreen(`free-agents-${name}`, content);
  });
}

test('outdated data', async ({ phone, backend, captureScreen }) => {
  async function captureTabs(stateName: string, noticeText: string) {
    const notice = phone.getElement('alert').filter({ hasText: noticeText });
    for (const tab of ['Matchup', 'Waivers', 'Free Agents']) {
      await phone.openTab(tab);
      await captureScreen(`${kebabCase(tab)}-${stateName}`, notice);
    }
  }

  await launchWithTeam(phone, USER_TEAM);
  await backend.setFeedOutage(true);
  await backend.advanceClockBy(6 * MINUTE_MS);
  await phone.launchApp();
  await captureTabs('delayed', 'Scores delayed');

  await phone.setOffline(true);
  await captureTabs('offline', "You're offline");

  await phone.openTab('Alerts');
  await captureScreen('alerts-offline', phone.getElement('alert'));
});
