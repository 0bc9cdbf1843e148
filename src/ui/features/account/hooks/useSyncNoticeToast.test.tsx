import { screen } from '@testing-library/react-native';
import { SEASON } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { buildWatchItem } from '../../../../../dev/inMemoryApi/fixtures/watchlist';
import { launchApp, renderApp } from '../../../../../tests/support/renderApp';
import { installApp } from '../../../../../tests/support/testDevice';
import { flushUpdates } from '../../../../../tests/support/time';

it('reports an expired session, which loses no team', async () => {
  const api = installApp({ accountEmail: 'sam@example.com' });
  api.state.session = null;

  const { getTeamNames } = await launchApp(api);

  expect(screen.getByText(/You've been signed out/)).toBeOnTheScreen();
  expect(getTeamNames()).toEqual(['Harbour Rovers']);
});

it('names the player that a full watchlist rejected', async () => {
  const { dataLayer } = await renderApp({
    fault: { type: 'error', status: 409, code: 'watchlistLimitReached', route: 'POST /watchlist' },
  });

  await flushUpdates(() => dataLayer.profile.addWatchItem(buildWatchItem(), SEASON));

  expect(screen.getByText("Okonkwo wasn't added: your watchlist is full.")).toBeOnTheScreen();
});
