import type { LoggedAlert } from '../domain/alerts/delivery.js';
import type { Platform, PushEnvironment } from '../domain/devices/device.js';

/** A device's push address, with what is needed to route to it. */
export interface PushToken {
  /** The system's token, or the socket address if the device has no usable one. */
  value: string;
  deviceId: string;
  platform: Platform;
  environment: PushEnvironment;
}

export type PushPayload = Omit<LoggedAlert, 'dedupeKey'>;

/**
 * - `accepted`: the gateway took the push, which is no proof of arrival.
 * - `relayed`: it went to the device's open sockets, if any, and no gateway applies.
 * - `retryable`: a temporary failure; the push may or may not have been handed over.
 * - `rejected`: the push is malformed, so a retry cannot succeed.
 * - `tokenExpired`: the token will never work again.
 * - `tokenInvalid`: the token does not match the gateway's environment or topic.
 */
export type SendOutcome =
  'accepted' | 'relayed' | 'retryable' | 'rejected' | 'tokenExpired' | 'tokenInvalid';

export interface PushSender {
  /** Never rejects. Calls made in the same tick can share one request. */
  send(token: PushToken, payload: PushPayload, dedupeKey: string): Promise<SendOutcome>;
}
