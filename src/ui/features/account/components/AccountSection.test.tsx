import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../../../tests/support/renderApp';

async function openAccountSection() {
  const app = await renderApp({ accountEmail: 'sam@example.com' });
  await openTab('Alerts');
  return app;
}

it('signs out and keeps the teams', async () => {
  const { api, getTeamNames } = await openAccountSection();

  await pressButton('Sign out');

  expect(api.state.session).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(getTeamNames()).toEqual(['Harbour Rovers']);
});

it('signs out while the server is unreachable', async () => {
  const { api } = await openAccountSection();
  api.setFault({ type: 'unreachable' });

  await pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('deletes the account after confirmation', async () => {
  const { api } = await openAccountSection();

  await pressButton('Delete account');
  await pressButton('Delete for good');

  expect(api.getRequests('DELETE /account')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('keeps the account when the deletion is cancelled', async () => {
  const { api } = await openAccountSection();

  await pressButton('Delete account');
  await pressButton('Keep account');

  expect(api.getRequests('DELETE /account')).toEqual([]);
});

it('does not claim a deletion that an expired session prevented', async () => {
  const { api } = await openAccountSection();
  await pressButton('Delete account');
  api.state.session = null;

  await pressButton('Delete for good');

  expect(screen.getByText('Sign in again first.')).toBeOnTheScreen();
});

it('is reachable while no team is connected', async () => {
  const { api, receiveMessage } = await openAccountSection();
  api.state.profile.teams = [];
  await receiveMessage({ type: 'profileChanged' });

  await pressButton('Manage account');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeOnTheScreen();
});
