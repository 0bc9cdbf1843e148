import { renderDataHook } from '../../../../tests/support/renderDataHook';
import { startDataLayer } from '../../../../tests/support/testDevice';
import { flushUpdates } from '../../../../tests/support/time';
import { useCompareSelection } from './useCompareSelection';

it('shows a selection only in the league in which it was made', async () => {
  const { dataLayer } = await startDataLayer();
  const { result } = renderDataHook(dataLayer, () => ({
    first: useCompareSelection(10),
    second: useCompareSelection(20),
  }));

  await flushUpdates(() => result.current.first.togglePlayer(501));

  expect(result.current).toMatchObject({ first: { playerIds: [501] }, second: { playerIds: [] } });
});
