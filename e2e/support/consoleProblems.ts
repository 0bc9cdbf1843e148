import type { Page } from '@playwright/test';

/** Messages that the browser or a library writes whatever the app does. */
const THIRD_PARTY_MESSAGES = [
  /^Failed to load resource: (?!.*status of 500)/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns a list that grows with each uncaught error, console error and warning of the page. */
export function recordConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !THIRD_PARTY_MESSAGES.some(pattern => pattern.test(text))) {
      problems.push(text);
    }
  });
  return problems;
}
