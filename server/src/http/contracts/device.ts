import { z } from 'zod';
import { isTimeZone, PLATFORMS, PUSH_ENVIRONMENTS } from '../../domain/devices/device.js';
import type { RouteContract } from '../contract.js';
import { idSchema, instantSchema } from './common.js';

export const pushTokenSchema = z
  .string()
  .regex(/^[\x21-\x7e]{1,512}$/, 'Expected 1 to 512 printable ASCII characters');

export const registerDeviceContract = {
  operationId: 'registerDevice',
  summary: 'Create a device, or with a credential update it. Omitted fields keep their value',
  method: 'put',
  path: '/device',
  credential: 'optionalDevice',
  body: z.object({
    platform: z.enum(PLATFORMS),
    pushToken: pushTokenSchema.nullish(),
    pushEnvironment: z.enum(PUSH_ENVIRONMENTS).optional(),
    timeZone: z
      .string()
      .max(64)
      .refine(isTimeZone, 'Expected an IANA time zone')
      .optional()
      .meta({ example: 'Europe/London' }),
    activeEntryId: idSchema.nullish(),
  }),
  response: z
    .object({
      updatedAt: instantSchema,
      deviceId: z.uuid(),
      deviceSecret: z
        .string()
        .optional()
        .meta({ description: 'Returned once, when the device is created.' }),
      accountEmail: z.string().nullable(),
    })
    .meta({ id: 'DeviceRegistration' }),
} satisfies RouteContract;
