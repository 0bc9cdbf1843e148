import { initializeI18n } from '../i18n/initializeI18n';
import { formatOrdinal, formatSignedNumber } from './numbers';

beforeAll(initializeI18n);

it('formats English ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 13].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th',
  );
});

it.each([
  [3, '+3'],
  [-7, '−7'],
  [0, '0'],
  [-0.2, '0'],
])('formats %d with its sign as %s', (value, expectedText) => {
  expect(formatSignedNumber(value)).toBe(expectedText);
});
