import { expect } from '@playwright/test';
import { MINUTE_MS } from '../../server/src/domain/durations.js';
import { fetchTopFreeAgents } from '../support/gameQueries.js';
import { addTeam, launchWithTeam, matchLabel, watchPlayer } from '../support/journeys.js';
import type { Phone } from '../support/phone.js';
import { ODD_LEAGUE_TEAM, USER_TEAM } from '../support/teams.js';
import { test } from './fixtures.js';

const SCROLL_STEP = 200;

/** A virtualised list renders a section only when it is near the viewport. */
async function scrollToHeading(phone: Phone, name: RegExp) {
  const heading = phone.getElement('heading', name);
  await expect(async () => {
    await phone.page.mouse.wheel(0, SCROLL_STEP);
    expect(await heading.count()).toBe(1);
  }).toPass({ timeout: MINUTE_MS });
  await heading.evaluate(element => element.scrollIntoView());
  return heading;
}

test('waivers', async ({ phone, backend, captureScreen }) => {
  const { getText, getElement } = phone;
  const { feed } = backend;

  async function reopenWaivers() {
    await phone.openTab('Matchup');
    await phone.openTab('Waivers');
  }

  await backend.advanceToPhase('beforeWaivers');
  await launchWithTeam(phone, USER_TEAM);
  await phone.openTab('Waivers');
  await captureScreen('waivers-countdown', phone.getButton(/^Claim /));

  await backend.advanceClockTo(feed.getGameweek(feed.getGameweek().id + 1).waiversAt + MINUTE_MS);
  await reopenWaivers();
  await captureScreen('waivers-processing', getText('Waivers are being processed'));

  await backend.advanceToPhase('waiversProcessed');
  await reopenWaivers();
  await captureScreen('waivers-processed', getElement('heading', 'Contested picks'));

  await phone.openTab('My team');
  await captureScreen('waivers-own-team', getText(/^Processed /));

  await phone.openTab('Whole league');
  await captureScreen('waivers-impact', await scrollToHeading(phone, /^Waiver Impact/));
  await captureScreen('waivers-claims', await scrollToHeading(phone, /^Claims/));

  await phone.openTab('Matchup');
  await addTeam(phone, ODD_LEAGUE_TEAM);
  await phone.openTab('Waivers');
  await captureScreen('waivers-empty', getText('No claims this gameweek'));
});

test('players', async ({ phone, backend, captureScreen }) => {
  const { getText, getButton, getElement } = phone;
  const [first, second] = await fetchTopFreeAgents(backend);
  await launchWithTeam(phone, USER_TEAM);
  await getButton(/Playing.*1 goal/)
    .first()
    .click();
  await captureScreen('player-live', getText('In your squad'));

  await phone.pressButton('Back');
  await getButton(/Doubtful/)
    .last()
    .click();
  await captureScreen('player-doubtful', getElement('alert'));

  await phone.pressButton('Back');
  await watchPlayer(phone, first.name);
  await captureScreen('free-agents', getButton(`Stop watching ${first.name}`));

  await phone.pressButton(matchLabel(first.name));
  await captureScreen('player-free-agent', getText('Free agent'));

  await phone.pressButton('Back');
  const selectionHint = getText('Tap another player');
  await phone.longPressButton(matchLabel(first.name), selectionHint);
  await captureScreen('free-agents-selection', selectionHint);

  await phone.pressButton(matchLabel(second.name));
  await captureScreen('compare', getElement('img', /^Points per gameweek/));

  await phone.pressButton(`Swap ${second.name}`);
  await captureScreen('compare-picker', getButton(/^Choose /));

  await phone.enterText('Search all positions', 'qqzz');
  await captureScreen('compare-picker-empty', getText('No players match'));

  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await getElement('radio', 'DEF').click();
  await phone.openTab('Projected');
  await captureScreen('free-agents-defenders', getText('Featured'));

  await phone.pressButton('How these estimates are made');
  await captureScreen('free-agents-estimates-sheet', getButton('Got it'));

  await phone.pressButton('Got it');
  await phone.pressButton('Search players');
  await phone.enterText('Player name', 'qqzz');
  await captureScreen('free-agents-empty', getText('No free agents match'));
});
