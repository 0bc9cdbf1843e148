import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '@domain/crashReporter';

/** Crashlytics accepts only an Error. Any other value is omitted, as it may hold personal data. */
function convertToError(value: unknown): Error {
  return value instanceof Error ? value : new Error(`A value of type ${typeof value} was thrown`);
}

export function createCrashlyticsReporter(): CrashReporter {
  // This call also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();

  function reportError(error: unknown): void {
    recordError(crashlytics, convertToError(error));
  }

  return {
    setDeviceId(deviceId) {
      setUserId(crashlytics, deviceId).catch(reportError);
    },
    recordError: reportError,
  };
}
