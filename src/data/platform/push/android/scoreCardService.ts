import notifee, { type Notification } from '@notifee/react-native';
import { AppState } from 'react-native';

/** Android 15 crashes an app whose dataSync service runs for 6 hours after the app was last open. */
const BACKGROUND_LIMIT_MS = 5.75 * 60 * 60_000;
const TICK_INTERVAL_MS = 60_000;

/** The foreground service that keeps JavaScript, and so the socket, running behind the card. */
export function createScoreCardService(onTick: () => void) {
  let tickTimer: ReturnType<typeof setInterval> | null = null;
  let lastForegroundTime = 0;

  // The task stays pending; stopForegroundService ends the service.
  notifee.registerForegroundService(() => new Promise(() => undefined));

  /** Android 12 lets a service continue in the background, but not start there. */
  function canRun(): boolean {
    const isWithinLimit = Date.now() - lastForegroundTime < BACKGROUND_LIMIT_MS;
    return AppState.currentState === 'active' || (tickTimer !== null && isWithinLimit);
  }

  async function display(notification: Notification): Promise<void> {
    if (AppState.currentState === 'active') {
      lastForegroundTime = Date.now();
    }
    await notifee.displayNotification(notification);
    tickTimer ??= setInterval(onTick, TICK_INTERVAL_MS);
  }

  async function stop(): Promise<void> {
    if (tickTimer === null) {
      return;
    }
    clearInterval(tickTimer);
    tickTimer = null;
    await notifee.stopForegroundService();
  }

  return { canRun, display, stop };
}
