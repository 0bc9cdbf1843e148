import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import type { Review } from '@data/api/types';
import {
  buildMatchup,
  buildStanding,
  buildStatLine,
} from '../../../../../dev/inMemoryApi/fixtures/matchup';
import { buildReview, buildReviewPlayer } from '../../../../../dev/inMemoryApi/fixtures/review';
import { OPPONENT_TEAM, USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { pressButton, renderApp } from '../../../../../tests/support/renderApp';

async function openReview(overrides: Partial<Review> = {}) {
  await renderApp({
    apiState: { matchups: [buildMatchup({ state: 'final' })], review: buildReview(overrides) },
  });
  await pressButton('Gameweek review');
}

it.each([
  { result: 'W', outcome: 'Harbour Rovers beat Kestrel Athletic' },
  { result: 'D', outcome: 'Harbour Rovers drew with Kestrel Athletic' },
  { result: 'L', outcome: 'Harbour Rovers lost to Kestrel Athletic' },
] as const)('describes the result $result', async ({ result, outcome }) => {
  await openReview({ result });

  expect(screen.getByText(outcome)).toBeOnTheScreen();
});

it('gives the gameweek rank in a classic league', async () => {
  const standing = buildStanding(USER_TEAM, { gameweekRank: 2 });
  const standings = [buildStanding(OPPONENT_TEAM), standing];

  await openReview({ scoring: 'classic', result: null, opponent: null, standing, standings });

  expect(screen.getByText('Harbour Rovers came 2nd of 2')).toBeOnTheScreen();
});

it('labels an unsettled result as provisional', async () => {
  await openReview({ isSettled: false });

  expect(screen.getByText('Provisional until bonus points are confirmed')).toBeOnTheScreen();
});

it('shows how the top scorer earned his points', async () => {
  const breakdown = [buildStatLine(), buildStatLine({ stat: 'goals', value: 2, points: 12 })];

  await openReview({ topScorer: buildReviewPlayer({ points: 14, breakdown }) });

  expect(
    screen.getByRole('button', { name: 'Top scorer, Okonkwo, 14 points, 2 goals' }),
  ).toBeOnTheScreen();
});

it('shows the points left on the bench', async () => {
  await openReview({
    benchPoints: 7,
    benchPlayers: [buildReviewPlayer({ name: 'Brandt', points: 7 })],
  });

  expect(screen.getByLabelText('7 pts, Brandt 7')).toBeOnTheScreen();
});

it('shows the change in the standings', async () => {
  await openReview({
    standing: buildStanding(USER_TEAM, { rank: 2, previousRank: 3 }),
    pointsBehindLeader: 6,
  });

  expect(screen.getByLabelText('2nd, up 1, 6 points off the top')).toBeOnTheScreen();
});

it('lists the auto-subs made', async () => {
  const autoSub = {
    inPlayer: buildReviewPlayer({ name: 'Brandt', points: 2 }),
    outPlayer: buildReviewPlayer({ name: 'Silva' }),
  };

  await openReview({ autoSubs: [autoSub] });

  expect(screen.getByRole('button', { name: 'Brandt on for Silva, 2 points' })).toBeOnTheScreen();
});

it('sends a summary to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openReview();

  await pressButton('Share with your league');

  expect(share).toHaveBeenLastCalledWith({
    message: [
      'Five-a-side Alumni, gameweek 21',
      'Harbour Rovers beat Kestrel Athletic: 63 – 54',
      'Top scorer: Okonkwo (13)',
      'Standings: 1st, up 1',
      'Followed live on Draftside',
    ].join('\n'),
  });
});

it('says so when the share sheet fails to open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity found'));
  await openReview();

  await pressButton('Share');

  expect(screen.getByText("Couldn't open sharing. Try again.")).toBeOnTheScreen();
});
