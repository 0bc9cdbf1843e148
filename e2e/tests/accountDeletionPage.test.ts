import { expect, type Page } from '@playwright/test';
import { RESEND_INTERVAL_SECONDS } from '../../server/src/domain/accounts/signInLimits.js';
import { getPrefsContract } from '../../server/src/http/contracts/prefs.js';
import { signIn } from '../../server/tests/support/deviceActions.js';
import type { Backend } from '../support/backend.js';
import { test } from '../support/fixtures.js';

const EMAIL = 'sam@example.com';

async function requestCode(page: Page, backend: Backend) {
  await page.goto(`${backend.apiUrl}/delete-account`);
  await page.getByLabel('Email address').fill(EMAIL);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
}

async function submitCode(page: Page, code: string) {
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', { name: 'Delete for good' }).click();
}

test('the web page deletes an account and so signs out its phone', async ({ page, backend }) => {
  const session = await signIn(backend, await backend.api.registerDevice(), EMAIL);
  await backend.advanceClockBy(RESEND_INTERVAL_SECONDS * 1000);
  await requestCode(page, backend);

  await submitCode(page, backend.inbox.getLatestCode(EMAIL));

  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
  expect(await session.callExpectingError(getPrefsContract)).toMatchObject({
    code: 'sessionExpired',
  });
});

test('the web page refuses a wrong code', async ({ page, backend }) => {
  await requestCode(page, backend);

  await submitCode(page, '12345');

  await expect(page.getByRole('alert')).toHaveText('Code not valid');
});
