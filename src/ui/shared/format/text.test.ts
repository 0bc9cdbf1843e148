import { extractInitials } from './text';

it.each([
  ['net six and chill', 'NS'],
  ['Nutmeg and Cinnamon', 'NC'],
  ['The Goalpost Office', 'GO'],
  ['The', 'T'],
  ['Gegenpressed', 'G'],
  ['⚽ Ødegaard’s XI', 'ØX'],
  ['🔥🔥🔥', '🔥'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(extractInitials(name)).toBe(expectedInitials);
});
