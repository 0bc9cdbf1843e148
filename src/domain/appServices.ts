import type { CrashReporter } from './crashReporter';
import type { PushService } from './pushService';

export interface BackgroundScheduler {
  /** Runs `task` whenever the system grants background time, at most every 15 minutes. */
  registerTask(task: () => Promise<void>): void;
}

/** Everything that differs between the phone, the browser preview and tests. */
export interface AppServices {
  apiUrl: string;
  platform: 'ios' | 'android';
  pushService: PushService;
  crashReporter: CrashReporter;
  backgroundScheduler: BackgroundScheduler;
  /** Epoch milliseconds. */
  getCurrentTime: () => number;
  /** Receives the time of each response. A simulated clock omits it. */
  recordServerTime?: (serverTime: number) => void;
}
