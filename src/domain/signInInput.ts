import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text).data ?? null;
}

/** Accepts full-width digits, and a code pasted with spaces, a hyphen or surrounding words. */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
