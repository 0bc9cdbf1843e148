import notifee, { type Notification } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_15_API_LEVEL = 35;

/** Android 15 crashes an app whose dataSync service runs for 6 hours after the app was last open. */
const BACKGROUND_LIMIT_MS = 5.75 * 60 * 60_000;
const TICK_INTERVAL_MS = 60_000;

async function canStartInBackground(): Promise<boolean> {
  const isRestricted = Number(Platform.Version) >= ANDROID_12_API_LEVEL;
  return !isRestricted || !(await notifee.isBatteryOptimizationEnabled());
}

/** The foreground service that keeps JavaScript, and so the socket, running behind the card. */
export function createScoreCardService(onTick: () => void) {
  let tickTimer: ReturnType<typeof setInterval> | null = null;
  let lastForegroundTime = 0;

  // The task stays pending; stopForegroundService ends the service.
  notifee.registerForegroundService(() => new Promise(() => undefined));

  function isWithinTimeLimit(): boolean {
    const hasTimeLimit = Number(Platform.Version) >= ANDROID_15_API_LEVEL;
    return !hasTimeLimit || Date.now() - lastForegroundTime < BACKGROUND_LIMIT_MS;
  }

  async function canRun(): Promise<boolean> {
    if (AppState.currentState === 'active') {
      return true;
    }
    const isRunning = tickTimer !== null;
    return isWithinTimeLimit() && (isRunning || (await canStartInBackground()));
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
