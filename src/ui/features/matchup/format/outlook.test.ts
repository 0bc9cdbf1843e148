import type { WinRequirement } from '@data/api/types';
import { initializeI18n } from '@ui/shared/i18n/initializeI18n';
import { buildMatchup } from '../../../../../dev/inMemoryApi/fixtures/matchup';
import { describeOutlook } from './outlook';

function describeRequirement(overrides: Partial<WinRequirement>, isOwnTeam = true) {
  const requirement: WinRequirement = {
    kind: 'chasing',
    points: 7,
    teamPlayerNames: [],
    opponentPlayerNames: [],
    ...overrides,
  };
  return describeOutlook(buildMatchup({ requirement }), isOwnTeam);
}

beforeAll(initializeI18n);

it('says what the user needs from the last player', () => {
  expect(describeRequirement({ teamPlayerNames: ['Okonkwo'] })).toBe('You need 7 from Okonkwo.');
});

it('lists several remaining players', () => {
  expect(describeRequirement({ teamPlayerNames: ['Okonkwo', 'Brandt', 'Silva'] })).toBe(
    'You need 7 from Okonkwo, Brandt and Silva.',
  );
});

it('gives the margin when both sides have players left', () => {
  expect(
    describeRequirement({ teamPlayerNames: ['Okonkwo'], opponentPlayerNames: ['Brandt'] }),
  ).toBe('You need Okonkwo to outscore Brandt by 7.');
});

it('says what the opponent needs when the user leads', () => {
  expect(describeRequirement({ kind: 'defending', opponentPlayerNames: ['Brandt'] })).toBe(
    'Kestrel Athletic need 7 from Brandt.',
  );
});

it('says when the side behind has no players left', () => {
  expect(describeRequirement({ opponentPlayerNames: ['Brandt'] })).toBe(
    'You have nobody left to play.',
  );
});

it("names the team in another manager's matchup", () => {
  expect(describeRequirement({ teamPlayerNames: ['Okonkwo'] }, false)).toBe(
    'Harbour Rovers need 7 from Okonkwo.',
  );
});

it('gives the next kickoff between fixtures', () => {
  const matchup = buildMatchup({ liveMinute: null, nextKickoffAt: '2027-01-10T14:00:00.000Z' });

  expect(describeOutlook(matchup, true)).toBe('Next match Sun 14:00');
});

it('gives the deadline while the lineups are private', () => {
  const matchup = buildMatchup({ state: 'upcoming', isExpectedLineup: true });

  expect(describeOutlook(matchup, true)).toBe('Lineups lock Sat 9 Jan, 11:00');
});
