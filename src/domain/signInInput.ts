import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text).data ?? null;
}

/** Accepts a code that was pasted with spaces, a hyphen or surrounding words. */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
