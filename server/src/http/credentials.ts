import type { IncomingMessage } from 'node:http';
import type { Credentials } from '../services/devices/deviceService.js';

export function readCredentials({ headers }: IncomingMessage): Credentials {
  return {
    deviceSecret: headers['x-device-secret']?.toString(),
    sessionToken: headers.authorization?.match(/^Bearer +(.+)$/i)?.[1],
  };
}
