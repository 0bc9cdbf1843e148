/** The gateway passes on the `reason` of Apple's push service as the error text. */

import type { SendOutcome } from './pushSender.js';

const CONFIGURATION_ERRORS = new Set([
  'BadCertificate',
  'BadCertificateEnvironment',
  'BadEnvironmentKeyIdInToken',
  'Forbidden',
  'InvalidProviderToken',
  'MissingProviderToken',
  'UnrelatedKeyIdInToken',
]);

const OUTCOME_BY_ERROR = new Map<string, SendOutcome>([
  ['ExpiredToken', 'tokenExpired'],
  ['Unregistered', 'tokenExpired'],
  ['BadDeviceToken', 'tokenInvalid'],
  ['DeviceTokenNotForTopic', 'tokenInvalid'],
  ['BadCollapseId', 'rejected'],
  ['BadExpirationDate', 'rejected'],
  ['BadMessageId', 'rejected'],
  ['BadPath', 'rejected'],
  ['BadPriority', 'rejected'],
  ['BadTopic', 'rejected'],
  ['DuplicateHeaders', 'rejected'],
  ['InvalidPushType', 'rejected'],
  ['MethodNotAllowed', 'rejected'],
  ['MissingDeviceToken', 'rejected'],
  ['MissingTopic', 'rejected'],
  ['PayloadEmpty', 'rejected'],
  ['PayloadTooLarge', 'rejected'],
  ['TopicDisallowed', 'rejected'],
]);

/** True when the gateway's credentials are at fault, so every push fails until the operator acts. */
export function isConfigurationError(error: string): boolean {
  return CONFIGURATION_ERRORS.has(error);
}

/** Throttling, server errors, lost connections and unknown texts are all retryable. */
export function classifyGatewayError(error: string): SendOutcome {
  return OUTCOME_BY_ERROR.get(error) ?? 'retryable';
}
