import { screen } from '@testing-library/react-native';
import { buildTeams, CLASSIC_TEAM, USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { buildWatchItem } from '../../../../../dev/inMemoryApi/fixtures/watchlist';
import { pressButton, renderApp } from '../../../../../tests/support/renderApp';
import type { InstallOptions } from '../../../../../tests/support/testDevice';

async function openTeamsSheet(options: InstallOptions = {}) {
  const app = await renderApp({ teams: [USER_TEAM, CLASSIC_TEAM], ...options });
  await pressButton(/Switch team/);
  return app;
}

it('lists the teams with their league and scoring, and marks the active one', async () => {
  await openTeamsSheet();

  expect(
    screen.getByLabelText('Harbour Rovers, Five-a-side Alumni · Head-to-head, Current team'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Harbour Lights, Office Classic · Classic')).toBeOnTheScreen();
});

it('switches to the selected team', async () => {
  await openTeamsSheet();

  await pressButton(/^Harbour Lights/);

  expect(screen.getByRole('button', { name: /^Harbour Lights.*Switch team/ })).toBeOnTheScreen();
});

it('removes a team after confirmation', async () => {
  const { api } = await openTeamsSheet();

  await pressButton('Remove Harbour Rovers');
  await pressButton('Remove team');

  expect(screen.getByLabelText(/^Harbour Lights.*Current team/)).toBeOnTheScreen();
  expect(api.state.profile.teams).toEqual([CLASSIC_TEAM]);
});

it('keeps the team when the removal is cancelled', async () => {
  await openTeamsSheet();

  await pressButton('Remove Harbour Rovers');
  await pressButton('Keep team');

  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

it("warns that a league's watched players go with its last team", async () => {
  await openTeamsSheet({ watchItems: [buildWatchItem()] });

  await pressButton('Remove Harbour Rovers');

  expect(screen.getByText(/The player you watch in Five-a-side Alumni/)).toBeOnTheScreen();
});

it('returns to the first screen when the last team is removed', async () => {
  await openTeamsSheet({ teams: [USER_TEAM] });

  await pressButton('Remove Harbour Rovers');
  await pressButton('Remove team');

  expect(screen.getByText(/Your draft league/)).toBeOnTheScreen();
});

it('disables adding at 5 teams', async () => {
  await openTeamsSheet({ teams: buildTeams(5) });

  expect(screen.getByRole('button', { name: 'Add a team' })).toBeDisabled();
});
