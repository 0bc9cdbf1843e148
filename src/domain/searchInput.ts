export const MIN_SEARCH_LENGTH = 3;
const MAX_SEARCH_LENGTH = 200;
const ID_PATTERN = /^[1-9]\d*$/;

export type SearchInput =
  { status: 'empty' | 'tooShort' | 'tooLong' } | { status: 'valid'; query: string };

/** The text is a team name, a pasted link or an id. An id has no minimum length. */
export function parseSearchInput(text: string): SearchInput {
  const query = text.trim().replace(/\s+/g, ' ');
  if (query === '') {
    return { status: 'empty' };
  }
  if (query.length > MAX_SEARCH_LENGTH) {
    return { status: 'tooLong' };
  }
  if (Array.from(query).length < MIN_SEARCH_LENGTH && !ID_PATTERN.test(query)) {
    return { status: 'tooShort' };
  }
  return { status: 'valid', query };
}
