import { createHash, createHmac, randomBytes } from 'node:crypto';

const SECRET_BYTES = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTES).toString('base64url');
}

/** Independent of AUTH_SECRET, so that rotating it ends the sessions but keeps every device. */
export function hashDeviceSecret(deviceSecret: string): string {
  return createHash('sha256').update(deviceSecret).digest('base64url');
}

export function computeHmac(authSecret: string, value: string): string {
  return createHmac('sha256', authSecret).update(value).digest('base64url');
}
