import { extractCodeDigits, parseEmail } from './signInInput';

it('normalizes the letter case and surrounding spaces of an email address', () => {
  expect(parseEmail(' Sam@Example.COM ')).toBe('sam@example.com');
});

it.each(['', 'sam', 'sam@example', 'sam o@example.com'])('rejects the email address %j', text => {
  expect(parseEmail(text)).toBeNull();
});

it.each([
  '012345',
  ' 012 345 ',
  '012-345',
  '０１２３４５',
  'Your code is 012345. It works for 10 minutes.',
])('extracts the code from %j', text => {
  expect(extractCodeDigits(text)).toBe('012345');
});
