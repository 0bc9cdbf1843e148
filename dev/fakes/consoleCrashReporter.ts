import type { CrashReporter } from '@domain/crashReporter';

export function createConsoleCrashReporter(): CrashReporter {
  let currentDeviceId = 'unregistered';

  return {
    setDeviceId(deviceId) {
      currentDeviceId = deviceId;
    },
    recordError(error) {
      console.error(`Crash report (device ${currentDeviceId}):`, error);
    },
  };
}
