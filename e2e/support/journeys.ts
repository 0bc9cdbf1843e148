import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { Backend } from './backend.js';
import type { LaunchOptions, Phone } from './phone.js';
import { USER_TEAM, type Team } from './teams.js';

/** Matches a label that starts with the first part and has the others after it, in order. */
export function matchLabel(...parts: string[]): RegExp {
  return new RegExp(`^${parts.map(escapeRegExp).join('.*')}`);
}

/** The app applies a change at once and sends it later. This resolves once the server has it. */
async function saveChange({ page }: Phone, path: string, makeChange: () => Promise<void>) {
  const [acknowledgement] = await Promise.all([
    page.waitForResponse(
      response =>
        new URL(response.url()).pathname === path &&
        ['POST', 'PUT', 'DELETE'].includes(response.request().method()) &&
        response.ok(),
    ),
    makeChange(),
  ]);
  return acknowledgement;
}

export function getTeamSwitcher(phone: Phone, team: Team) {
  return phone.getButton(matchLabel(team.name, 'Switch team'));
}

export function getScoreCard(phone: Phone, userScore: number) {
  return phone.getElement('group', matchLabel(`${USER_TEAM.name} ${userScore},`));
}

/** From the Connect screen. Resolves once the socket carries the team's updates. */
export async function connectTeam(phone: Phone, team: Team) {
  await phone.enterText('Team name', String(team.entryId));
  await saveChange(phone, '/team-links', () => phone.pressButton(matchLabel(team.name)));
  await expect(getTeamSwitcher(phone, team)).toBeVisible();
  await expect
    .poll(() =>
      phone.socketMessages.some(
        message => message.type === 'matchup' && message.matchup.team.entryId === team.entryId,
      ),
    )
    .toBe(true);
}

export async function launchWithTeam(phone: Phone, team: Team, options?: LaunchOptions) {
  await phone.launchApp(options);
  await connectTeam(phone, team);
}

export async function addTeam(phone: Phone, team: Team) {
  await phone.pressButton(/Switch team$/);
  await phone.pressButton('Add a team');
  await connectTeam(phone, team);
}

export async function requestCode(phone: Phone, email: string) {
  await phone.enterText('Email address', email);
  await phone.pressButton('Email me a code');
  await expect(phone.getElement('textbox', 'Six-digit code')).toBeVisible();
}

export async function enterMailedCode(phone: Phone, { inbox }: Backend, email: string) {
  await phone.enterText('Six-digit code', inbox.getLatestCode(email));
  await expect(phone.getElement('textbox', 'Six-digit code')).toBeHidden();
}

/** From the Welcome screen or the Alerts tab. */
export async function signIn(phone: Phone, backend: Backend, email: string) {
  await phone.pressButton(/^Sign in/);
  await requestCode(phone, email);
  await enterMailedCode(phone, backend, email);
}

export async function watchPlayer(phone: Phone, playerName: string) {
  await phone.openTab('Free Agents');
  await saveChange(phone, '/watchlist', () => phone.pressButton(`Watch ${playerName}`));
}

export function toggleAlertCategory(phone: Phone, category: string) {
  return saveChange(phone, '/prefs', () => phone.getElement('switch', category).click());
}
