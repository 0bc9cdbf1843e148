import { z } from 'zod';

const LINK_PREFIX = 'draftside://';
const MAX_ID = 2 ** 31 - 1;
const MAX_GAMEWEEK = 38;

function createIntegerSegment(maximum: number) {
  return z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(1).max(maximum));
}

const idSegment = createIntegerSegment(MAX_ID);
const gameweekSegment = createIntegerSegment(MAX_GAMEWEEK);
const teamSegments = [z.literal('team'), idSegment] as const;

const pathSchema = z.union([
  z.tuple([z.literal('alerts')]).transform(([target]) => ({ target })),
  z
    .tuple([...teamSegments, z.literal('matchup')])
    .transform(([, entryId, target]) => ({ target, entryId })),
  z
    .tuple([...teamSegments, z.enum(['review', 'waivers']), gameweekSegment])
    .transform(([, entryId, target, gameweek]) => ({ target, entryId, gameweek })),
  z
    .tuple([...teamSegments, z.literal('player'), idSegment])
    .transform(([, entryId, target, playerId]) => ({ target, entryId, playerId })),
]);

export type DeepLinkTarget = z.infer<typeof pathSchema>;

export function hasAppScheme(url: string): boolean {
  return url.toLowerCase().startsWith(LINK_PREFIX);
}

/** Returns null unless `url` is a well-formed link to a screen. */
export function parseDeepLink(url: string): DeepLinkTarget | null {
  if (!hasAppScheme(url)) {
    return null;
  }
  const path = url.slice(LINK_PREFIX.length).replace(/[?#].*/, '');
  return pathSchema.safeParse(path.toLowerCase().split('/').filter(Boolean)).data ?? null;
}
