import { deburr } from 'es-toolkit';

/**
 * The form in which names are compared: lower case, without accents, punctuation or spaces.
 * Text that has no letter or digit keeps its symbols, so that a name made of emoji can be found.
 */
export function toSearchKey(text: string): string {
  return toAlphanumericKey(text) || text.replace(/[\s\p{C}\p{M}]/gu, '');
}

export function toAlphanumericKey(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase()).replace(/[^\p{L}\p{N}]|\p{Lm}/gu, '');
}
