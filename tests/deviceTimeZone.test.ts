/** @jest-environment <rootDir>/tests/support/sydneyEnvironment.js */
import { formatDateTime } from '@ui/shared/format/dates';

it.each([
  ['before', '2027-04-03T10:00:00Z', 'Sat 3 Apr, 21:00'],
  ['after', '2027-04-09T17:30:00Z', 'Sat 10 Apr, 03:30'],
])(
  "shows a deadline %s Sydney's clock change in Sydney time",
  (_side, deadlineAt, expectedText) => {
    expect(formatDateTime(deadlineAt)).toBe(expectedText);
  },
);
