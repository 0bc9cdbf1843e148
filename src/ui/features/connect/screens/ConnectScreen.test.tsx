import { screen } from '@testing-library/react-native';
import {
  buildTeam,
  buildTeams,
  SEASON,
  USER_TEAM,
} from '../../../../../dev/inMemoryApi/fixtures/teams';
import { enterText, pressButton, renderApp } from '../../../../../tests/support/renderApp';
import type { InstallOptions } from '../../../../../tests/support/testDevice';

async function searchForFurtherTeam(options?: InstallOptions) {
  const app = await renderApp(options);
  await pressButton(/Switch team/);
  await pressButton('Add a team');
  await enterText('Team name', 'harbour');
  return app;
}

it('adds a team and makes it the active one', async () => {
  const { getTeamNames } = await searchForFurtherTeam();

  await pressButton(/^Harbour Lights/);

  expect(getTeamNames()).toEqual(['Harbour Rovers', 'Harbour Lights']);
  expect(screen.getByRole('button', { name: /^Harbour Lights.*Switch team/ })).toBeOnTheScreen();
});

it('does not add a connected team twice', async () => {
  const { api } = await searchForFurtherTeam();

  await pressButton(/^Harbour Rovers.*Connected/);

  expect(api.getRequests('POST /team-links')).toEqual([]);
});

it('refuses a sixth team when another device has just added the fifth', async () => {
  const { api, receiveMessage } = await searchForFurtherTeam({ teams: buildTeams(4) });
  api.state.profile.teams = buildTeams(5);
  await receiveMessage({ type: 'profileChanged' });

  await pressButton(/^Harbour Lights/);

  expect(screen.getByText('You have 5 teams already. Remove one first.')).toBeOnTheScreen();
});

it("replaces last season's team with the one found under its name, even at the limit", async () => {
  const expiredTeam = buildTeam({
    entryId: 7,
    leagueId: 3,
    leagueName: 'Old League',
    season: SEASON - 1,
  });
  const otherTeams = buildTeams(4);
  const { api } = await renderApp({ teams: [expiredTeam, ...otherTeams] });

  await pressButton('Reconnect your team');
  await pressButton(/^Harbour Rovers.*Five-a-side Alumni/);

  expect(api.state.profile.teams).toEqual([...otherTeams, USER_TEAM]);
});
