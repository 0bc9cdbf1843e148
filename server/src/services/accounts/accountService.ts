import { randomUUID } from 'node:crypto';
import {
  deleteAccount,
  findAccountByEmail,
  insertAccount,
  listAccountSessionIds,
  type Account,
} from '../../db/accountRepository.js';
import type { Database } from '../../db/database.js';
import { deleteProfile, getPrefs, insertProfile } from '../../db/profileRepository.js';
import type { Clock } from '../../domain/clock.js';
import type { Device } from '../../domain/devices/device.js';
import { DEFAULT_PREFS } from '../../domain/devices/prefs.js';
import type { ProfileItems } from '../../domain/devices/profile.js';
import { ApplicationError } from '../../domain/errors.js';
import { attachDevice, endSessions } from './deviceAttachment.js';
import type { SessionService } from './sessionService.js';
import type { SignInCodeService } from './signInCodeService.js';

const NO_OVERFLOW: ProfileItems = { teamLinks: [], watchItems: [] };

interface Dependencies {
  database: Database;
  clock: Clock;
  sessionService: SessionService;
  signInCodeService: SignInCodeService;
}

export type AccountService = ReturnType<typeof createAccountService>;

export function createAccountService(dependencies: Dependencies) {
  const { database, clock, sessionService, signInCodeService } = dependencies;

  /** A new account starts with the settings of its first device. */
  async function createAccount(
    transaction: Database,
    email: string,
    device?: Device,
  ): Promise<Account> {
    const prefs = device ? await getPrefs(transaction, device.profileId) : DEFAULT_PREFS;
    const profileId = await insertProfile(transaction, prefs);
    const account = { id: randomUUID(), email, profileId, createdAt: clock.now() };
    await insertAccount(transaction, account);
    return account;
  }

  async function startSession(transaction: Database, email: string, device?: Device) {
    const account =
      (await findAccountByEmail(transaction, email)) ??
      (await createAccount(transaction, email, device));
    const { token, session } = await sessionService.createSession(transaction, account);
    const overflow = device ? await attachDevice(transaction, device.id, session) : NO_OVERFLOW;
    return { token, overflow };
  }

  return {
    async signIn(email: string, code: string, device?: Device) {
      const attempt = { email, code, deviceId: device?.id ?? null };
      const result = await database.transaction(async transaction => {
        const isValid = await signInCodeService.consumeCode(transaction, attempt);
        return isValid ? startSession(transaction, email, device) : undefined;
      });
      if (!result) {
        throw new ApplicationError('codeNotValid', 'Code not valid');
      }
      return result;
    },

    async signOut({ sessionId }: Device): Promise<void> {
      if (sessionId) {
        await database.transaction(transaction => endSessions(transaction, [sessionId]));
      }
    },

    async deleteAccount(sessionToken: string | undefined): Promise<void> {
      const session = await sessionService.resolveSession(sessionToken);
      if (!session) {
        throw new ApplicationError('sessionExpired', 'Deleting an account requires a bearer token');
      }
      const { account } = session;
      await database.transaction(async transaction => {
        await signInCodeService.deleteCodes(transaction, account.email);
        await endSessions(transaction, await listAccountSessionIds(transaction, account.id));
        await deleteAccount(transaction, account.id);
        await deleteProfile(transaction, account.profileId);
      });
    },
  };
}
