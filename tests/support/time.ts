import { act } from '@testing-library/react-native';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** A render can start a request whose response causes a further render. */
const RENDER_PASS_COUNT = 3;

/** Runs `action`, then the requests and renders that it causes. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
  });
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export function advanceTime(durationMs: number): Promise<void> {
  return flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs));
}
