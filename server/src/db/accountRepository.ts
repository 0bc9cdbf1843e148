import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Database } from './database.js';
import { accounts, sessions } from './schema/accounts.js';

export type Account = typeof accounts.$inferSelect;

export interface Session {
  id: string;
  account: Account;
}

export async function insertAccount(database: Database, account: Account): Promise<void> {
  await database.insert(accounts).values(account);
}

export async function findAccountByEmail(
  database: Database,
  email: string,
): Promise<Account | undefined> {
  const [account] = await database.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await database.delete(accounts).where(eq(accounts.id, accountId));
}

export async function insertSession(
  database: Database,
  session: typeof sessions.$inferSelect,
): Promise<void> {
  await database.insert(sessions).values(session);
}

export async function findUnexpiredSession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<Session | undefined> {
  const [session] = await database
    .select({ id: sessions.id, account: accounts })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
  return session;
}

export async function updateSessionExpiry(
  database: Database,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await database.update(sessions).set({ expiresAt }).where(eq(sessions.id, sessionId));
}

export async function listAccountSessionIds(
  database: Database,
  accountId: string,
): Promise<string[]> {
  const rows = await database.select().from(sessions).where(eq(sessions.accountId, accountId));
  return rows.map(row => row.id);
}

export async function listExpiredSessionIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database.select().from(sessions).where(lte(sessions.expiresAt, now));
  return rows.map(row => row.id);
}

export async function deleteSessions(database: Database, sessionIds: string[]): Promise<void> {
  await database.delete(sessions).where(inArray(sessions.id, sessionIds));
}
