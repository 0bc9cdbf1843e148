import { splitCountdown } from './countdown';

const HOUR_MS = 3_600_000;

it('counts days, hours and minutes before the last day', () => {
  expect(splitCountdown(30.5 * HOUR_MS)).toEqual([
    { unit: 'days', count: 1 },
    { unit: 'hours', count: 6 },
    { unit: 'minutes', count: 30 },
  ]);
});

it('counts hours, minutes and seconds on the last day', () => {
  expect(splitCountdown(24 * HOUR_MS - 1000)).toEqual([
    { unit: 'hours', count: 23 },
    { unit: 'minutes', count: 59 },
    { unit: 'seconds', count: 59 },
  ]);
});

it('does not reach zero before the deadline', () => {
  expect(splitCountdown(1).at(-1)).toEqual({ unit: 'seconds', count: 1 });
});
