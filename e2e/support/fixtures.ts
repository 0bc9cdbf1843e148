import { test as base, expect, type Page } from '@playwright/test';
import { createTestDatabase } from '../../server/tests/support/testDatabase.js';
import { startBackend, type Backend } from './backend.js';
import { recordConsoleProblems } from './consoleProblems.js';
import { createPhone, type Phone } from './phone.js';

interface Fixtures {
  databaseUrl: string;
  backend: Backend;
  phone: Phone;
  secondPhone: Phone;
}

async function providePhone(page: Page, backend: Backend, use: (phone: Phone) => Promise<void>) {
  const consoleProblems = recordConsoleProblems(page);
  await use(createPhone(page, backend));
  expect(consoleProblems, 'Console errors and warnings').toEqual([]);
}

/** Each test has its own database, server, feed and app storage. */
export const test = base.extend<Fixtures>({
  async databaseUrl({}, use) {
    const database = await createTestDatabase();
    await use(database.url);
    await database.drop();
  },

  async backend({ databaseUrl }, use) {
    const backend = await startBackend(databaseUrl);
    await use(backend);
    await backend.stop();
  },

  phone: ({ backend, page }, use) => providePhone(page, backend, use),

  async secondPhone({ backend, browser }, use) {
    const page = await browser.newPage();
    await providePhone(page, backend, use);
    await page.close();
  },
});
