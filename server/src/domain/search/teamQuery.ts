import { ApplicationError } from '../errors.js';
import { toAlphanumericKey, toSearchKey } from './searchKey.js';

const MIN_NAME_LENGTH = 3;
const BARE_ID_PATTERN = /^#?\s*0*([1-9]\d{0,8})$/;
const ENTRY_LINK_PATTERN = /(?:^|\/)entry\/([1-9]\d{0,8})\b/i;
const LEAGUE_LINK_PATTERN = /(?:^league|\/leagues?|\/draft)\/([1-9]\d{0,8})\b/i;
/** The classic game numbers its teams separately, so its links would resolve to strangers. */
const CLASSIC_GAME_LINK_PATTERN = /fantasy\.premierleague\.com/i;

export interface NameQuery {
  /** Search keys of the words. The first belongs to the team name; later ones may name the league. */
  words: [string, ...string[]];
  /** `%` and `_` are not ignored like other punctuation: a name must contain those that were typed. */
  requiredSymbols: string[];
}

/** Every reading of the input. A bare number can be a team id, a league id or a name. */
export interface TeamQuery {
  entryId?: number;
  leagueId?: number;
  name?: NameQuery;
}

/** Undoes what pasting adds: invisible characters, spaces around slashes and a redirect's encoding. */
function normalizeReference(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s*(?:\/|%2F)\s*/gi, '/')
    .trim();
}

function extractId(text: string, pattern: RegExp): number | undefined {
  const digits = pattern.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function parseName(text: string): NameQuery | undefined {
  const words = text.split(/\s+/).map(toAlphanumericKey).filter(Boolean);
  const [firstWord = toSearchKey(text), ...laterWords] = words;
  if (text.length < MIN_NAME_LENGTH || firstWord === '') {
    return undefined;
  }
  return { words: [firstWord, ...laterWords], requiredSymbols: text.match(/[%_]/g) ?? [] };
}

export function parseTeamQuery(input: string): TeamQuery {
  const text = input.normalize('NFC').trim();
  if (CLASSIC_GAME_LINK_PATTERN.test(text)) {
    return {};
  }
  const reference = normalizeReference(text);
  const entryId = extractId(reference, ENTRY_LINK_PATTERN);
  const leagueId = extractId(reference, LEAGUE_LINK_PATTERN);
  if (entryId ?? leagueId) {
    return { entryId, leagueId };
  }
  const bareId = extractId(reference, BARE_ID_PATTERN);
  const name = parseName(text);
  if (!bareId && !name) {
    throw new ApplicationError(
      'invalidRequest',
      `query.q: Expected a name of at least ${MIN_NAME_LENGTH} characters, a link or an id`,
    );
  }
  return { entryId: bareId, leagueId: bareId, name };
}
