import { randomUUID } from 'node:crypto';
import {
  findUnexpiredSession,
  insertSession,
  updateSessionExpiry,
  type Account,
  type Session,
} from '../../db/accountRepository.js';
import type { Database } from '../../db/database.js';
import type { Clock } from '../../domain/clock.js';
import { DAY_MS } from '../../domain/durations.js';
import { ApplicationError } from '../../domain/errors.js';
import { computeHmac, generateSecret } from '../devices/secrets.js';

/** Longer than the break between two seasons. */
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

interface Dependencies {
  database: Database;
  clock: Clock;
  authSecret: string;
}

export type SessionService = ReturnType<typeof createSessionService>;

export function createSessionService({ database, clock, authSecret }: Dependencies) {
  const hashToken = (token: string) => computeHmac(authSecret, `session:${token}`);
  const getExpiry = () => new Date(clock.now().getTime() + SESSION_IDLE_TIMEOUT_MS);

  return {
    async createSession(transaction: Database, account: Account) {
      const token = generateSecret();
      const session: Session = { id: randomUUID(), account };
      await insertSession(transaction, {
        id: session.id,
        tokenHash: hashToken(token),
        accountId: account.id,
        expiresAt: getExpiry(),
      });
      return { token, session };
    },

    /** Resolves to undefined without a `token`. Rejects with sessionExpired if it is not valid. */
    async resolveSession(token: string | undefined): Promise<Session | undefined> {
      if (token === undefined) {
        return undefined;
      }
      const session = await findUnexpiredSession(database, hashToken(token), clock.now());
      if (!session) {
        throw new ApplicationError('sessionExpired', 'The session token is expired or revoked');
      }
      return session;
    },

    extendSession: (sessionId: string) => updateSessionExpiry(database, sessionId, getExpiry()),
  };
}
