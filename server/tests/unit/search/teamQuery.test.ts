import { describe, expect, it } from 'vitest';
import { toSearchKey } from '../../../src/domain/search/searchKey.js';
import { parseTeamQuery } from '../../../src/domain/search/teamQuery.js';

describe('toSearchKey', () => {
  it.each([
    ['Ødegaard’s XI ⚽', 'odegaardsxi'],
    ["  ODEGAARD'S   xi ", 'odegaardsxi'],
    ['Straßenfußball München', 'strassenfussballmunchen'],
    ['A.F.C. Łódź-Şişli', 'afclodzsisli'],
    ['𝐁𝐨𝐥𝐝 ＦＣ', 'boldfc'],
    ['Динамо', 'динамо'],
    ['🔥 🔥 🔥', '🔥🔥🔥'],
  ])('turns %s into %s', (name, expectedKey) => {
    expect(toSearchKey(name)).toBe(expectedKey);
  });
});

describe('parseTeamQuery', () => {
  it.each([
    ['https://draft.premierleague.com/entry/48932/event/16', { entryId: 48932 }],
    [' draft.premierleague.com/api/entry/48932/public?x=1 ', { entryId: 48932 }],
    ['My team: HTTPS://DRAFT.PREMIERLEAGUE.COM/ENTRY/48932', { entryId: 48932 }],
    ['https://draft.premierleague.com/api/league/6821/details', { leagueId: 6821 }],
    ['entry/48932/event/16', { entryId: 48932 }],
    ['draft.premierleague.com/ entry / 48932 /event/16', { entryId: 48932 }],
    ['draft.premierleague.com/entry/\u200b48932/history#top', { entryId: 48932 }],
    [
      'https://l.example/?u=https%3A%2F%2Fdraft.premierleague.com%2Fentry%2F48932',
      { entryId: 48932 },
    ],
    ['draft.premierleague.com/league/6821?utm_source=share', { leagueId: 6821 }],
    ['draft.premierleague.com/api/draft/league/6821/transactions', { leagueId: 6821 }],
    ['draft.premierleague.com/api/draft/6821/choices', { leagueId: 6821 }],
    ['#42', { entryId: 42, leagueId: 42, name: { words: ['42'], requiredSymbols: [] } }],
    ['7', { entryId: 7, leagueId: 7 }],
  ])('reads %s', (input, expectedQuery) => {
    expect(parseTeamQuery(input)).toEqual(expectedQuery);
  });

  it('does not read an id from a link to the classic game', () => {
    expect(parseTeamQuery('https://fantasy.premierleague.com/entry/48932/event/16')).toEqual({});
  });

  it('reads a number that is too large for an id as a name', () => {
    expect(parseTeamQuery('99999999999')).toEqual({
      name: { words: ['99999999999'], requiredSymbols: [] },
    });
  });

  it.each(['ab', '  ab  ', '0', '\u0000\u0000\u0000'])('rejects %j', input => {
    expect(() => parseTeamQuery(input)).toThrow('at least 3 characters');
  });
});
