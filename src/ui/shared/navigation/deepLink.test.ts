import { parseDeepLink } from './deepLink';

it.each([
  ['draftside://alerts', { target: 'alerts' }],
  ['draftside://team/101/matchup', { target: 'matchup', entryId: 101 }],
  ['draftside://team/101/review/21', { target: 'review', entryId: 101, gameweek: 21 }],
  ['draftside://team/101/waivers/22', { target: 'waivers', entryId: 101, gameweek: 22 }],
  ['draftside://team/101/player/501', { target: 'player', entryId: 101, playerId: 501 }],
])('parses %s', (url, expectedTarget) => {
  expect(parseDeepLink(url)).toEqual(expectedTarget);
});

it('ignores letter case, a trailing slash and a query', () => {
  expect(parseDeepLink('Draftside://Team/101/Matchup/?from=chat')).toEqual({
    target: 'matchup',
    entryId: 101,
  });
});

it.each([
  'https://example.com/team/101/matchup',
  'draftside://',
  'draftside://team/0/matchup',
  'draftside://team/1e3/matchup',
  'draftside://team/99999999999/matchup',
  'draftside://team/101/review',
  'draftside://team/101/review/39',
  'draftside://team/101/matchup/extra',
])('rejects %s', url => {
  expect(parseDeepLink(url)).toBeNull();
});
