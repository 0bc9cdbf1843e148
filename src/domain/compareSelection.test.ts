import { isCompareComplete, toggleComparedPlayer } from './compareSelection';

it('is complete with exactly two players', () => {
  expect([[], [1], [1, 2]].map(isCompareComplete)).toEqual([false, false, true]);
});

it('adds a second player after the first', () => {
  expect(toggleComparedPlayer([1], 2)).toEqual([1, 2]);
});

it('deselects a selected player', () => {
  expect(toggleComparedPlayer([1, 2], 1)).toEqual([2]);
});

it('starts a new comparison with a third player', () => {
  expect(toggleComparedPlayer([1, 2], 3)).toEqual([3]);
});
