import { z } from 'zod';
import type { RouteContract } from '../contract.js';
import { acknowledgementSchema, instantSchema } from './common.js';
import { teamLinkSchema } from './teamLinks.js';
import { watchItemSchema } from './watchlist.js';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const requestCodeContract = {
  operationId: 'requestCode',
  summary: 'Send a six-digit sign-in code to an email address',
  method: 'post',
  path: '/auth/code',
  credential: 'optionalDevice',
  body: z.object({ email: emailSchema }),
  response: z
    .object({ updatedAt: instantSchema, resendAfterSeconds: z.int() })
    .meta({ id: 'CodeReceipt' }),
} satisfies RouteContract;

export const verifyCodeContract = {
  operationId: 'verifyCode',
  summary: "Exchange a code for a session, and merge the device's data into the account",
  method: 'post',
  path: '/auth/verify',
  credential: 'optionalDevice',
  body: z.object({ email: emailSchema, code: z.string().max(64) }),
  response: z
    .object({
      updatedAt: instantSchema,
      token: z.string(),
      email: z.string(),
      overflowTeamLinks: z
        .array(teamLinkSchema)
        .meta({ description: "The device's teams beyond the limit of 5." }),
      overflowWatchItems: z
        .array(watchItemSchema)
        .meta({ description: 'Watch items that only those teams had.' }),
    })
    .meta({ id: 'Session' }),
} satisfies RouteContract;

export const deleteSessionContract = {
  operationId: 'deleteSession',
  summary: 'Sign out. The device keeps a copy of its teams, watchlist and settings',
  method: 'delete',
  path: '/auth/session',
  credential: 'device',
  response: acknowledgementSchema,
} satisfies RouteContract;

export const deleteAccountContract = {
  operationId: 'deleteAccount',
  summary: 'Delete the account and sign out its devices, which keep their copies',
  method: 'delete',
  path: '/account',
  credential: 'session',
  response: acknowledgementSchema,
} satisfies RouteContract;
