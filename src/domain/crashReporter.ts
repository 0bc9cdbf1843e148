export interface CrashReporter {
  /** The device id is the only identifier attached to a report. */
  setDeviceId(deviceId: string): void;
  recordError(error: unknown): void;
}
