const NO_BREAK_SPACE = '\u00A0';
const STOP_WORDS = new Set(['a', 'an', 'and', 'at', 'for', 'in', 'of', 'on', 'the', 'to']);

export const MISSING_VALUE = '–';

type OptionalPart = string | false | null | undefined;

/** "BOU · DEF", skipping absent parts. A line never starts with the separator. */
export function joinDetails(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}

/** One sentence for a screen reader, skipping absent parts. */
export function joinPhrases(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(', ');
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** The first letter or digit of the first two significant words; else the first code point. */
export function extractInitials(name: string): string {
  const words = name.split(/\s+/).filter(word => !STOP_WORDS.has(word.toLowerCase()));
  const initials = words.flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const characters =
    initials.length > 0 ? initials.slice(0, 2) : Array.from(name.trim()).slice(0, 1);
  return characters.join('').toUpperCase();
}
