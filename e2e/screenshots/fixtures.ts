import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { test as base } from '../support/fixtures.js';
import { setTheme, THEMES } from '../support/themes.js';

/** Waits for `content`, scrolls to it if necessary, and saves `<name>-<theme>.png` in each theme. */
type CaptureScreen = (name: string, content: Locator) => Promise<void>;

/** Resolves to the first screenshot that equals the one before it. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  const takeScreenshot = () => page.screenshot({ animations: 'disabled' });
  let screenshot = await takeScreenshot();
  await expect
    .poll(
      async () => {
        const previousScreenshot = screenshot;
        screenshot = await takeScreenshot();
        return screenshot.equals(previousScreenshot);
      },
      { intervals: [0], message: 'Two consecutive screenshots are equal' },
    )
    .toBe(true);
  return screenshot;
}

export const test = base.extend<{ captureScreen: CaptureScreen }>({
  async captureScreen({ phone: { page } }, use, { outputDir }) {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? outputDir;
    await mkdir(outputDirectory, { recursive: true });

    await use(async (name, content) => {
      await content.first().scrollIntoViewIfNeeded();
      for (const theme of THEMES) {
        await setTheme(page, theme);
        await writeFile(
          path.join(outputDirectory, `${name}-${theme}.png`),
          await takeStableScreenshot(page),
        );
      }
      await expect(content.first(), `${name} still shows its content`).toBeInViewport();
    });
  },
});
