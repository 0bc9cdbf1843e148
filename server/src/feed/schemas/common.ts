/**
 * The feed is undocumented and changes without notice. Every schema declares only the fields that
 * are used, and a field that no score depends on falls back to a default.
 */

import { z } from 'zod';

export const idSchema = z.int32().positive();

export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(instant => new Date(instant).toISOString());

export const optionalInstantSchema = instantSchema.nullable().catch(null);

export const optionalIntegerSchema = z.int().nullable().catch(null);

/** Decimals are numbers in some responses and strings in others. */
export const statisticSchema = z.coerce.number().catch(0);

/** Drops control characters and unpaired surrogates, some of which PostgreSQL cannot store. */
export const textSchema = z.string().transform(text => text.replace(/[\p{Cc}\p{Cs}]/gu, ''));

export const optionalTextSchema = textSchema.catch('');
