import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { enterText, pressButton, renderApp } from '../../../../../tests/support/renderApp';
import { advanceTime, flushUpdates, SECOND_MS } from '../../../../../tests/support/time';

const FIELD = 'Team name';
const INDEX_HINT = /A team or league link always works/;

it('shows a banner and disables the search while offline', async () => {
  await renderApp({ teams: [], isOnline: false });

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD)).toBeDisabled();
});

it('keeps the typed text through a lost connection', async () => {
  const { setOnline } = await renderApp({ teams: [] });
  await enterText(FIELD, 'harbour');

  await setOnline(false);
  await setOnline(true);

  expect(screen.getByRole('button', { name: /Harbour Rovers/ })).toBeOnTheScreen();
});

it('asks for 3 characters and makes no request for fewer', async () => {
  const { api } = await renderApp({ teams: [] });

  await enterText(FIELD, 'ab');
  await advanceTime(SECOND_MS);

  expect(screen.getByText('Type at least 3 characters')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('lists each match with its manager and league', async () => {
  await renderApp({ teams: [] });

  await enterText(FIELD, 'harbour');

  expect(screen.getByText('Sam O. · Five-a-side Alumni')).toBeOnTheScreen();
  expect(screen.getByText('Sam O. · Office Classic')).toBeOnTheScreen();
});

it('skips the requests for keystrokes in quick succession', async () => {
  const { api } = await renderApp({ teams: [] });

  for (const text of ['har', 'harb', 'harbo', 'harbour']) {
    await enterText(FIELD, text);
  }
  await advanceTime(SECOND_MS);

  expect(api.requests.map(request => request.query.q)).toEqual(['har', 'harbour']);
});

it('sends a pasted link unchanged', async () => {
  const link = 'https://draft.premierleague.com/entry/101/event/21?a=1&b=2#top';
  const { api } = await renderApp({ teams: [] });

  await enterText(FIELD, ` ${link}\n`);

  expect(api.requests[0]?.query).toEqual({ q: link });
});

it('opens the matchup of the selected team', async () => {
  const { api } = await renderApp({ teams: [] });
  await enterText(FIELD, 'harbour');

  await pressButton(/Harbour Rovers/);

  expect(screen.getByText('Harbour 1')).toBeOnTheScreen();
  expect(api.state.profile.teams).toEqual([USER_TEAM]);
});

it('says when no team matches', async () => {
  await renderApp({ teams: [] });

  await enterText(FIELD, 'nobody');

  expect(screen.getByText('No team found, check spelling')).toBeOnTheScreen();
  expect(screen.queryByText(INDEX_HINT)).toBeNull();
});

it('suggests a link when no team matches and the index is incomplete', async () => {
  await renderApp({ teams: [], apiState: { isIndexComplete: false } });

  await enterText(FIELD, 'nobody');

  expect(screen.getByText(INDEX_HINT)).toBeOnTheScreen();
});

it('explains where to find a team link', async () => {
  await renderApp({ teams: [] });
  await enterText(FIELD, 'nobody');

  await pressButton('Paste your team link');

  expect(screen.getByText("Copy the page's address.")).toBeOnTheScreen();
});

it('repeats a failed search on request', async () => {
  const { api } = await renderApp({ teams: [], fault: { type: 'unreachable' } });
  await enterText(FIELD, 'harbour');
  api.setFault(null);

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /Harbour Rovers/ })).toBeOnTheScreen();
});

it('hides the headline while the keyboard is open', async () => {
  await renderApp({ teams: [] });

  await flushUpdates(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(screen.queryByText(/Your draft league/)).toBeNull();
});
