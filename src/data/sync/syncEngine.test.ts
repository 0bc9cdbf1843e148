import { screen } from '@testing-library/react-native';
import { buildAlert } from '../../../dev/inMemoryApi/fixtures/alerts';
import { buildWaiverRound } from '../../../dev/inMemoryApi/fixtures/waivers';
import { openTab, renderApp } from '../../../tests/support/renderApp';

it('refreshes the open screen when an alert reports waiver results', async () => {
  const { api, receiveMessage } = await renderApp({
    apiState: { waiverRounds: [buildWaiverRound({ state: 'processing' })] },
  });
  await openTab('Waivers');
  api.state.waiverRounds = [buildWaiverRound({ state: 'processed' })];

  await receiveMessage({ type: 'alert', alert: buildAlert({ kind: 'waiversProcessed' }) });

  expect(screen.getByText(/^Processed /)).toBeOnTheScreen();
});
