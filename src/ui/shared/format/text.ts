const NO_BREAK_SPACE = '\u00A0';

type OptionalPart = string | false | null | undefined;

/** "BOU · DEF", skipping absent parts. */
export function joinDetails(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** One sentence for a screen reader, skipping absent parts. */
export function joinPhrases(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(', ');
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** The first letter or digit of the first two words; the first code point if there is none. */
export function extractInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const characters =
    initials.length > 0 ? initials.slice(0, 2) : Array.from(name.trim()).slice(0, 1);
  return characters.join('').toUpperCase();
}
