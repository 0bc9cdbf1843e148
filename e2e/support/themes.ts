import type { Page } from '@playwright/test';

export const THEMES = ['light', 'dark'] as const;

export async function setTheme(page: Page, colorScheme: (typeof THEMES)[number]) {
  await page.emulateMedia({ colorScheme });
  // Media query listeners run with the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}
