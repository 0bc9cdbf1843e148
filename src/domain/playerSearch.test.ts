import { filterByName } from './playerSearch';

const PLAYERS = ['Ødegaard', 'Muñoz', 'Groß', "O'Brien", 'Kadıoğlu', 'Gibbs-White'].map(name => ({
  name,
}));

it.each([
  ['odegaard', 'Ødegaard'],
  ['MUNOZ', 'Muñoz'],
  ['muñoz', 'Muñoz'],
  ['gross', 'Groß'],
  ['o’brien', "O'Brien"],
  ['kadioglu', 'Kadıoğlu'],
  [' gibbs  white ', 'Gibbs-White'],
  ['white', 'Gibbs-White'],
])('matches "%s" with %s', (searchText, name) => {
  expect(filterByName(PLAYERS, searchText)).toEqual([{ name }]);
});

it('keeps every player for blank text', () => {
  expect(filterByName(PLAYERS, '  ')).toEqual(PLAYERS);
});
