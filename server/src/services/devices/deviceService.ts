import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database.js';
import {
  findDeviceBySecretHash,
  insertDevice,
  releasePushToken,
  updateDevice,
  type DeviceWithAccount,
} from '../../db/deviceRepository.js';
import { insertProfile } from '../../db/profileRepository.js';
import type { Clock } from '../../domain/clock.js';
import {
  formatSocketAddress,
  isSocketAddress,
  type Device,
  type Platform,
  type PushEnvironment,
} from '../../domain/devices/device.js';
import { DEFAULT_PREFS } from '../../domain/devices/prefs.js';
import { ApplicationError } from '../../domain/errors.js';
import { attachDevice, detachDevice, endSessions } from '../accounts/deviceAttachment.js';
import type { SessionService } from '../accounts/sessionService.js';
import { generateSecret, hashDeviceSecret } from './secrets.js';

interface Dependencies {
  database: Database;
  clock: Clock;
  sessionService: SessionService;
}

export interface Credentials {
  deviceSecret?: string;
  sessionToken?: string;
}

interface Registration {
  platform: Platform;
  pushToken?: string | null;
  pushEnvironment?: PushEnvironment;
  timeZone?: string;
  activeEntryId?: number | null;
}

export type DeviceService = ReturnType<typeof createDeviceService>;

/** Takes the token from any earlier holder, because a reinstalled app registers as a new device. */
async function claimPushToken(
  transaction: Database,
  deviceId: string,
  { pushToken }: Registration,
) {
  if (!pushToken) {
    return { pushToken };
  }
  const ownToken = isSocketAddress(pushToken) ? formatSocketAddress(deviceId) : pushToken;
  await releasePushToken(transaction, ownToken);
  return { pushToken: ownToken, isPushTokenDisabled: false };
}

export function createDeviceService({ database, clock, sessionService }: Dependencies) {
  /** Signs the device out first if its session has expired. */
  async function identifyDevice(deviceSecret = ''): Promise<DeviceWithAccount> {
    const device = await findDeviceBySecretHash(database, hashDeviceSecret(deviceSecret));
    if (!device) {
      throw new ApplicationError('deviceUnauthorized', 'X-Device-Secret is missing or unknown');
    }
    const { sessionId, sessionExpiresAt } = device;
    if (sessionId && sessionExpiresAt && sessionExpiresAt <= clock.now()) {
      await database.transaction(transaction => endSessions(transaction, [sessionId]));
      return identifyDevice(deviceSecret);
    }
    return device;
  }

  /** The app signs out on sessionExpired, so the device must stop sharing the account's profile. */
  async function resolveSessionOrDetach(device: Device, sessionToken: string | undefined) {
    try {
      return await sessionService.resolveSession(sessionToken);
    } catch (error) {
      if (device.sessionId && error instanceof ApplicationError) {
        await database.transaction(transaction => detachDevice(transaction, device.id));
      }
      throw error;
    }
  }

  return {
    identifyDevice,

    /** A session token that the device has not presented before attaches it to that account. */
    async authenticateDevice({ deviceSecret, sessionToken }: Credentials) {
      const device = await identifyDevice(deviceSecret);
      const session = await resolveSessionOrDetach(device, sessionToken);
      if (!session || session.id === device.sessionId) {
        return device;
      }
      await database.transaction(transaction => attachDevice(transaction, device.id, session));
      return identifyDevice(deviceSecret);
    },

    async createDevice(registration: Registration, sessionToken: string | undefined) {
      const session = await sessionService.resolveSession(sessionToken);
      const deviceId = randomUUID();
      const deviceSecret = generateSecret();
      await database.transaction(async transaction =>
        insertDevice(transaction, {
          ...registration,
          ...(await claimPushToken(transaction, deviceId, registration)),
          id: deviceId,
          secretHash: hashDeviceSecret(deviceSecret),
          profileId:
            session?.account.profileId ?? (await insertProfile(transaction, DEFAULT_PREFS)),
          sessionId: session?.id,
          updatedAt: clock.now(),
        }),
      );
      return { deviceId, deviceSecret, accountEmail: session?.account.email ?? null };
    },

    /** Also extends the device's session. */
    async updateDevice(device: Device, registration: Registration): Promise<void> {
      await database.transaction(async transaction =>
        updateDevice(transaction, device.id, {
          ...registration,
          ...(await claimPushToken(transaction, device.id, registration)),
          updatedAt: clock.now(),
        }),
      );
      if (device.sessionId) {
        await sessionService.extendSession(device.sessionId);
      }
    },
  };
}
