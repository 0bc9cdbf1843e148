import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';
import { test } from '../support/fixtures.js';
import { fetchTopFreeAgents } from '../support/gameQueries.js';
import { connectTeam, launchWithTeam, matchLabel, watchPlayer } from '../support/journeys.js';
import type { Phone } from '../support/phone.js';
import { setTheme, THEMES } from '../support/themes.js';
import { USER_TEAM } from '../support/teams.js';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'] as const;

/** The rules that apply to a phone app. The others concern the structure of a web page. */
const AXE_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
  'role-img-alt',
];

/** axe cannot measure text on a gradient; the palette's unit tests cover those colours. */
async function listAxeViolations({ page }: Phone): Promise<string[]> {
  // Legacy mode saves opening a second page, which only matters for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .exclude('[aria-hidden="true"]')
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary ?? ''}`),
  );
}

async function listSmallTargets(phone: Phone) {
  const controls = CONTROL_ROLES.map(role => phone.getElement(role)).reduce((all, next) =>
    all.or(next),
  );
  const targets = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map(element => ({
      name: element.ariaLabel ?? element.innerText,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  expect(targets).not.toHaveLength(0);
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

/** Audits the screen once `content` shows that it has loaded. */
async function expectAccessibleScreen(phone: Phone, content: Locator) {
  await expect(content.first()).toBeVisible();
  expect
    .soft(await listSmallTargets(phone), `Small targets beside ${content.toString()}`)
    .toEqual([]);
  for (const theme of THEMES) {
    await setTheme(phone.page, theme);
    expect
      .soft(await listAxeViolations(phone), `${theme} theme beside ${content.toString()}`)
      .toEqual([]);
  }
}

test('the connect, matchup and review screens are accessible in both themes', async ({ phone }) => {
  await phone.launchApp();
  await expectAccessibleScreen(phone, phone.getElement('textbox', 'Team name'));

  await connectTeam(phone, USER_TEAM);
  await expectAccessibleScreen(phone, phone.getElement('heading', 'Bench'));

  await phone.openTab('Timeline');
  await expectAccessibleScreen(phone, phone.getElement('img', /^Your chance to win/));

  await phone.openTab('League');
  await expectAccessibleScreen(phone, phone.getText('Projected standings'));

  await phone.pressButton('Previous gameweek');
  await phone.pressButton('Gameweek review');
  await expectAccessibleScreen(phone, phone.getText('Top scorer'));

  await phone.pressButton('Back');
  await phone.pressButton(/Switch team$/);
  await expectAccessibleScreen(phone, phone.getButton('Add a team'));
});

test('the waiver and player screens are accessible in both themes', async ({ phone, backend }) => {
  const [player] = await fetchTopFreeAgents(backend);
  await launchWithTeam(phone, USER_TEAM);

  await phone.openTab('Waivers');
  await expectAccessibleScreen(phone, phone.getButton(/^Claim /));

  await phone
    .getButton(/^Claim /)
    .first()
    .click();
  await expectAccessibleScreen(phone, phone.getElement('img', /^Points per gameweek/));

  await phone.pressButton('Back');
  await phone.pressButton('Previous gameweek');
  await expectAccessibleScreen(phone, phone.getElement('heading', 'Contested picks'));

  await phone.openTab('Free Agents');
  await expectAccessibleScreen(phone, phone.getButton(matchLabel(player.name)));

  await phone.pressButton(matchLabel(player.name));
  await expectAccessibleScreen(phone, phone.getText('Recent gameweeks'));
});

test('the alerts and sign-in screens are accessible in both themes', async ({ phone, backend }) => {
  const [player] = await fetchTopFreeAgents(backend);
  await launchWithTeam(phone, USER_TEAM, { permission: 'denied' });
  await watchPlayer(phone, player.name);

  await phone.openTab('Alerts');
  await expectAccessibleScreen(phone, phone.getButton('Open settings'));

  await phone.pressButton('Sign in');
  await expectAccessibleScreen(phone, phone.getElement('textbox', 'Email address'));
});
