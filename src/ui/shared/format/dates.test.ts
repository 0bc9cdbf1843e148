import { formatDateTime, formatNearbyTime } from './dates';

const CURRENT_TIME = Date.parse('2027-01-09T16:24:00Z');

it.each([
  ['2027-03-27T11:00:00Z', 'Sat 27 Mar, 11:00'],
  ['2027-03-28T11:00:00Z', 'Sun 28 Mar, 12:00'],
])('shows %s in device time across a clock change', (instant, expectedText) => {
  expect(formatDateTime(instant)).toBe(expectedText);
});

it.each([
  ['the same day', '2027-01-09T00:05:00Z', '00:05'],
  ['the same week', '2027-01-08T23:55:00Z', 'Fri 23:55'],
  ['a week earlier', '2027-01-02T16:00:00Z', 'Sat 2 Jan, 16:00'],
])('shows an unambiguous time for %s', (_description, instant, expectedText) => {
  expect(formatNearbyTime(instant, CURRENT_TIME)).toBe(expectedText);
});
