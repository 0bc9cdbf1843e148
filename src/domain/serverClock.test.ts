import { MINUTE_MS, SECOND_MS } from '../../tests/support/time';
import { createServerClock } from './serverClock';

describe('server clock', () => {
  it("returns the device's time before the first response", () => {
    expect(createServerClock().getCurrentTime()).toBe(Date.now());
  });

  it.each([
    ['fast', -10 * MINUTE_MS],
    ['slow', 10 * MINUTE_MS],
  ])("runs on from the server's time when the device's clock is %s", (_skew, offsetMs) => {
    const clock = createServerClock();
    const serverTime = Date.now() + offsetMs;

    clock.recordServerTime(serverTime);
    jest.advanceTimersByTime(MINUTE_MS);

    expect(clock.getCurrentTime()).toBe(serverTime + MINUTE_MS);
  });

  it('ignores a difference that latency explains', () => {
    const clock = createServerClock();

    clock.recordServerTime(Date.now() - 3 * SECOND_MS);

    expect(clock.getCurrentTime()).toBe(Date.now());
  });

  it("drops its correction once the device's clock is right", () => {
    const clock = createServerClock();
    clock.recordServerTime(Date.now() - 10 * MINUTE_MS);

    clock.recordServerTime(Date.now());

    expect(clock.getCurrentTime()).toBe(Date.now());
  });
});
