import { screen } from '@testing-library/react-native';
import { buildMatchup, buildMatchupTeam } from '../../../../../dev/inMemoryApi/fixtures/matchup';
import { buildTeam } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { pressButton, pressControl } from '../../../../../tests/support/renderApp';
import { renderMatchup } from '../../../../../tests/support/renderMatchup';

const OTHER_TEAM = buildMatchupTeam(buildTeam({ entryId: 103, teamName: 'Mill Lane' }), {
  score: 52,
});

it.each([
  { state: 'live', isSettled: false, title: 'Projected standings' },
  { state: 'final', isSettled: true, title: 'Standings' },
] as const)(
  'titles the table "$title" when isSettled is $isSettled',
  async ({ title, ...overrides }) => {
    await renderMatchup(buildMatchup(overrides));

    await pressControl('tab', 'League');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

it('reads a table row as one sentence', async () => {
  await renderMatchup(buildMatchup());

  await pressControl('tab', 'League');

  expect(
    screen.getByRole('button', {
      name: 'Kestrel Athletic, 2nd, down 1, Loss, 37 points, 987 in total',
    }),
  ).toBeOnTheScreen();
});

it('shows no score for a match before the first kickoff', async () => {
  const match = { teamA: OTHER_TEAM, teamB: { entryId: 104, teamName: 'Dockside', score: 0 } };
  await renderMatchup(buildMatchup({ state: 'upcoming', otherMatches: [match] }));

  await pressControl('tab', 'League');

  expect(screen.getByLabelText('Mill Lane against Dockside')).toHaveTextContent(
    'Mill LanevDockside',
  );
});

it('opens the real team of a match against the league average', async () => {
  const match = { teamA: { entryId: 0, teamName: 'League average', score: 38 }, teamB: OTHER_TEAM };
  await renderMatchup(buildMatchup({ otherMatches: [match] }), buildMatchup({ team: OTHER_TEAM }));
  await pressControl('tab', 'League');

  await pressButton('League average 38, Mill Lane 52');

  expect(screen.getByRole('group', { name: /^Mill Lane 52/ })).toBeOnTheScreen();
});
