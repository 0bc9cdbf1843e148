import { desc, eq, lt } from 'drizzle-orm';
import type { Database } from './database.js';
import { signInCodes } from './schema/accounts.js';
import { acquireTransactionLock } from './transactionLock.js';

type SignInCode = typeof signInCodes.$inferSelect;

/** Lists an address's codes, newest first, and blocks its other requests until the transaction ends. */
export async function lockSignInCodes(
  transaction: Database,
  emailHash: string,
): Promise<SignInCode[]> {
  await acquireTransactionLock(transaction, `signInCodes:${emailHash}`);
  return transaction
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHash, emailHash))
    .orderBy(desc(signInCodes.sentAt));
}

export async function insertSignInCode(
  database: Database,
  code: typeof signInCodes.$inferInsert,
): Promise<void> {
  await database.insert(signInCodes).values(code);
}

export async function updateSignInCode(
  database: Database,
  codeId: string,
  changes: Partial<SignInCode>,
): Promise<void> {
  await database.update(signInCodes).set(changes).where(eq(signInCodes.id, codeId));
}

export async function deleteSignInCode(database: Database, codeId: string): Promise<void> {
  await database.delete(signInCodes).where(eq(signInCodes.id, codeId));
}

export async function deleteSignInCodesOfAddress(
  database: Database,
  emailHash: string,
): Promise<void> {
  await database.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export async function deleteSignInCodesSentBefore(database: Database, cutoff: Date): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.sentAt, cutoff));
}
