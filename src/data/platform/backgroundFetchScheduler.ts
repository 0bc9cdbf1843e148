import { AppState, Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundScheduler } from '@domain/appServices';
import type { CrashReporter } from '@domain/crashReporter';

const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

function finishTask(taskId: string): void {
  BackgroundFetch.finish(taskId);
}

function runOnceInForeground(action: () => void): void {
  if (AppState.currentState === 'active') {
    action();
    return;
  }
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      subscription.remove();
      action();
    }
  });
}

export function createBackgroundFetchScheduler(crashReporter: CrashReporter): BackgroundScheduler {
  /** iOS also rejects `configure` when the user has turned off Background App Refresh. */
  async function reportConfigurationError(error: unknown): Promise<void> {
    if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
      crashReporter.recordError(error);
    }
  }

  return {
    registerTask(task) {
      async function runTask(taskId: string): Promise<void> {
        await task().catch((error: unknown) => crashReporter.recordError(error));
        finishTask(taskId);
      }

      function configureFetch(): void {
        BackgroundFetch.configure(FETCH_CONFIG, taskId => void runTask(taskId), finishTask).catch(
          reportConfigurationError,
        );
      }

      // Android runs the headless task whenever the app is not on screen.
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
        if (timeout) {
          finishTask(taskId);
          return;
        }
        await runTask(taskId);
      });

      if (Platform.OS === 'android') {
        // `configure` reschedules the job, which would end the job that caused a headless launch.
        runOnceInForeground(configureFetch);
      } else {
        configureFetch();
      }
    },
  };
}
