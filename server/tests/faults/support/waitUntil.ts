import { vi } from 'vitest';

/** Resolves to the first truthy result of `check`. The timeout allows for a heavily loaded machine. */
export function waitUntil<Result>(check: () => Result | Promise<Result>) {
  return vi.waitUntil(check, { timeout: 90_000, interval: 50 });
}
