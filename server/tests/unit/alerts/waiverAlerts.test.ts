import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createWaiverResultsDetector } from '../../../src/domain/alerts/waiverAlerts.js';
import type { Transaction } from '../../../src/domain/league.js';
import { buildAlertLeague } from '../../support/alertScenarios.js';
import { buildTransaction } from '../../support/leagueBuilders.js';
import { buildPlayer } from '../../support/seasonBuilders.js';

const PLAYERS = new Map([101, ...range(901, 906)].map(id => [id, buildPlayer({ id })]));
const RIVAL_WIN = buildTransaction({ entryId: 2, inPlayerId: 902 });
const LOST_CLAIM = buildTransaction({ inPlayerId: 902, outcome: 'inPlayerUnavailable' });

function detectResults(transactions: Transaction[] | null) {
  const league = { ...buildAlertLeague(), moves: { transactions, trades: [] } };
  return createWaiverResultsDetector(2, PLAYERS)(league)(1);
}

it('says what the team won and lost', () => {
  expect(detectResults([buildTransaction(), RIVAL_WIN, LOST_CLAIM])).toMatchObject([
    {
      title: 'Waivers are in: you won 1 claim',
      body: 'You got Player 901 for Player 101. You were beaten to Player 902 by Team 2.',
      playerIds: [901, 902],
      link: 'draftside://team/1/waivers/2',
    },
  ]);
});

it('names a player once, however many claims for him were lost', () => {
  expect(detectResults([RIVAL_WIN, LOST_CLAIM, LOST_CLAIM])).toMatchObject([
    { title: 'Waivers are in: no luck', body: 'You were beaten to Player 902 by Team 2.' },
  ]);
});

it('shortens a long list of claims', () => {
  const claims = range(901, 906).map(inPlayerId => buildTransaction({ inPlayerId }));

  expect(detectResults(claims)[0]?.body).toMatch(/Player 903 for Player 101 and 2 more\.$/);
});

it("summarises the league's round for a team without claims", () => {
  expect(detectResults([RIVAL_WIN])).toMatchObject([
    { body: 'You made no claims. The league made 1 signing.' },
  ]);
});

it('says so when the round had no signings', () => {
  expect(detectResults([])).toMatchObject([
    { body: 'You made no claims. The league made no signings.' },
  ]);
});

it('gives no details for a league without transactions', () => {
  expect(detectResults(null)).toMatchObject([
    { title: 'Waivers are in', body: 'Gameweek 2 claims have been processed.' },
  ]);
});
