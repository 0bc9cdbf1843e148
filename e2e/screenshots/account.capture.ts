import { range } from 'es-toolkit';
import { RESEND_INTERVAL_SECONDS } from '../../server/src/domain/accounts/signInLimits.js';
import { registerDeviceWithTeams, signIn } from '../../server/tests/support/deviceActions.js';
import { enterMailedCode, launchWithTeam, requestCode } from '../support/journeys.js';
import { CLASSIC_TEAM, USER_TEAM } from '../support/teams.js';
import { test } from './fixtures.js';

const EMAIL = 'sam@example.com';
const ACCOUNT_ENTRY_IDS = range(5).map(offset => CLASSIC_TEAM.entryId + offset);

test('account', async ({ phone, backend, captureScreen }) => {
  const { getText, getButton } = phone;
  await signIn(backend, await registerDeviceWithTeams(backend.api, ACCOUNT_ENTRY_IDS), EMAIL);
  await backend.advanceClockBy(RESEND_INTERVAL_SECONDS * 1000);
  await launchWithTeam(phone, USER_TEAM);
  await phone.openTab('Alerts');
  await captureScreen('alerts-signed-out', getButton('Sign in'));

  await phone.pressButton('Sign in');
  await captureScreen('sign-in-email', getButton('Email me a code'));

  await phone.enterText('Email address', 'sam@');
  await phone.pressButton('Email me a code');
  await captureScreen('sign-in-email-invalid', getText(/^Enter an email address/));

  await requestCode(phone, EMAIL);
  await captureScreen('sign-in-code', getText('Check your email'));

  const wrongCode = backend.inbox.getLatestCode(EMAIL) === '123456' ? '654321' : '123456';
  await phone.enterText('Six-digit code', wrongCode);
  await captureScreen('sign-in-code-invalid', getText('Code not valid'));

  await enterMailedCode(phone, backend, EMAIL);
  await captureScreen('sign-in-team-choice', getButton('Keep these teams'));

  await phone.pressButton('Keep these teams');
  await captureScreen('alerts-signed-in', getButton('Delete account'));

  await phone.pressButton('Delete account');
  await captureScreen('account-deletion-sheet', getButton('Keep account'));
});

test('account with no team', async ({ phone, backend, captureScreen }) => {
  await phone.launchApp();
  await phone.pressButton('Sign in');
  await requestCode(phone, EMAIL);
  await enterMailedCode(phone, backend, EMAIL);
  await phone.pressButton('Manage account');
  await captureScreen('account', phone.getButton('Sign out'));
});
