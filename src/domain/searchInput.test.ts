import { parseSearchInput } from './searchInput';

it.each([
  ['   ', 'empty'],
  ['ab', 'tooShort'],
  ['  ab  ', 'tooShort'],
  ['🦊🦊', 'tooShort'],
  ['abc', 'valid'],
  ['42', 'valid'],
])('classifies %j as %s', (text, expected) => {
  expect(parseSearchInput(text).status).toBe(expected);
});

it('rejects more than 200 characters', () => {
  expect(parseSearchInput('a'.repeat(201)).status).toBe('tooLong');
});

it('normalizes whitespace and nothing else', () => {
  expect(parseSearchInput(' Ødegaard’s \n XI ')).toEqual({
    status: 'valid',
    query: 'Ødegaard’s XI',
  });
});
