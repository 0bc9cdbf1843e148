import { shiftQuietBoundary } from './quietHours';

it('moves one boundary by 30 minutes', () => {
  const period = shiftQuietBoundary({ startMinute: 1380, endMinute: 420 }, 'endMinute', 1);

  expect(period).toEqual({ startMinute: 1380, endMinute: 450 });
});

it('wraps around midnight', () => {
  const period = shiftQuietBoundary({ startMinute: 0, endMinute: 420 }, 'startMinute', -1);

  expect(period.startMinute).toBe(1410);
});

it('skips the value that would make the period empty', () => {
  const period = shiftQuietBoundary({ startMinute: 390, endMinute: 420 }, 'startMinute', 1);

  expect(period.startMinute).toBe(450);
});
