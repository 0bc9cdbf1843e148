export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PUSH_ENVIRONMENTS = ['production', 'development'] as const;
export type PushEnvironment = (typeof PUSH_ENVIRONMENTS)[number];

const SOCKET_ADDRESS_PREFIX = 'socket:';

export interface Device {
  id: string;
  /** The account's profile while the device is signed in; otherwise its own. */
  profileId: string;
  sessionId: string | null;
  activeEntryId: number | null;
}

/** The push token of a device that is reached through its WebSocket alone. */
export function formatSocketAddress(deviceId: string): string {
  return `${SOCKET_ADDRESS_PREFIX}${deviceId}`;
}

export function isSocketAddress(pushToken: string): boolean {
  return pushToken.startsWith(SOCKET_ADDRESS_PREFIX);
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
