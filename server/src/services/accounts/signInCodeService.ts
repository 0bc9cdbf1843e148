import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import type { Database } from '../../db/database.js';
import {
  deleteSignInCode,
  deleteSignInCodesOfAddress,
  insertSignInCode,
  lockSignInCodes,
  updateSignInCode,
} from '../../db/signInCodeRepository.js';
import {
  assertAttemptAllowed,
  assertSendAllowed,
  CODE_LENGTH,
  isCodeUsable,
  normalizeCode,
} from '../../domain/accounts/signInLimits.js';
import type { Clock } from '../../domain/clock.js';
import type { Mailer } from '../../mail/mailer.js';
import { buildSignInEmail } from '../../mail/signInEmail.js';
import { computeHmac } from '../devices/secrets.js';

interface Dependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  authSecret: string;
}

export interface SignInAttempt {
  email: string;
  code: string;
  deviceId: string | null;
}

export type SignInCodeService = ReturnType<typeof createSignInCodeService>;

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function createSignInCodeService({ database, clock, mailer, authSecret }: Dependencies) {
  const hashEmail = (email: string) => computeHmac(authSecret, `email:${email}`);
  const hashCode = (codeId: string, code: string) =>
    computeHmac(authSecret, `code:${codeId}:${code}`);

  return {
    /** The new code replaces the address's earlier ones. A failed send counts against no limit. */
    async sendCode(email: string, deviceId: string | null): Promise<void> {
      const id = randomUUID();
      const code = generateCode();
      const emailHash = hashEmail(email);
      await database.transaction(async transaction => {
        assertSendAllowed(await lockSignInCodes(transaction, emailHash), clock.now());
        const codeHash = hashCode(id, code);
        await insertSignInCode(transaction, {
          id,
          emailHash,
          codeHash,
          deviceId,
          sentAt: clock.now(),
        });
      });
      try {
        await mailer.sendMail(buildSignInEmail(email, code));
      } catch (error) {
        await deleteSignInCode(database, id);
        throw error;
      }
    },

    /** Resolves to false for a wrong code. Commit `transaction` then too: it counts the failure. */
    async consumeCode(transaction: Database, attempt: SignInAttempt): Promise<boolean> {
      const codes = await lockSignInCodes(transaction, hashEmail(attempt.email));
      assertAttemptAllowed(codes, clock.now());
      const [latestCode] = codes;
      if (!latestCode || !isCodeUsable(latestCode, attempt.deviceId, clock.now())) {
        return false;
      }
      const isMatch = timingSafeEqual(
        Buffer.from(hashCode(latestCode.id, normalizeCode(attempt.code))),
        Buffer.from(latestCode.codeHash),
      );
      await updateSignInCode(
        transaction,
        latestCode.id,
        isMatch ? { isConsumed: true } : { failureCount: latestCode.failureCount + 1 },
      );
      return isMatch;
    },

    deleteCodes: (transaction: Database, email: string) =>
      deleteSignInCodesOfAddress(transaction, hashEmail(email)),
  };
}
