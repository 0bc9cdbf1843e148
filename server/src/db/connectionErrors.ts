import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { ApplicationError } from '../domain/errors.js';

const OUTAGE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '28', // invalid authorization
  '3D', // database does not exist
  '53', // insufficient resources
  '55000', // database is not accepting connections
  '57P', // server shutdown or startup, terminated session
];

export function createOutageError(cause: unknown): ApplicationError {
  return new ApplicationError('databaseUnavailable', 'PostgreSQL is unreachable', { cause });
}

/** True if a query failed because of its connection, and not because of its statement. */
export function isConnectionFailure(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  const { cause } = error;
  // Any other cause comes from the driver or its socket: PostgreSQL gave no answer.
  return (
    !(cause instanceof pg.DatabaseError) ||
    OUTAGE_SQLSTATE_PREFIXES.some(prefix => cause.code?.startsWith(prefix))
  );
}
