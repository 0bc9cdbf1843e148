import { buildLiveCard } from '../../../dev/inMemoryApi/fixtures/liveCard';
import {
  type LaunchOptions,
  restartDataLayer,
  startDataLayer,
} from '../../../tests/support/testDevice';

const REPORT_ROUTE = 'PUT /live-card/windows/saturday';

function startDuringWindow(options: LaunchOptions = {}) {
  return startDataLayer({
    platform: 'android',
    apiState: { liveCard: buildLiveCard() },
    ...options,
  });
}

it('schedules the kickoff of the next window', async () => {
  const nextWindowStartsAt = '2027-01-10T14:00:00.000Z';

  const { pushService } = await startDataLayer({ apiState: { nextWindowStartsAt } });

  expect(pushService.store.getState().liveCardDueAt).toBe(nextWindowStartsAt);
});

it('starts the card when the app opens during a window', async () => {
  const { pushService } = await startDuringWindow();

  expect(pushService.store.getState().liveCard).toEqual(buildLiveCard());
});

it('starts the card from the kickoff trigger of a headless launch', async () => {
  const { pushService } = await startDuringWindow({ appState: 'background' });

  await pushService.emit({ type: 'liveActivityDue' });

  expect(pushService.store.getState().liveCard).toEqual(buildLiveCard());
});

it('reports the start on Android', async () => {
  const { api } = await startDuringWindow();

  expect(api.getRequests(REPORT_ROUTE)).toMatchObject([{ body: { state: 'active' } }]);
});

it('leaves the start report to the native module on iOS', async () => {
  const { api } = await startDuringWindow({ platform: 'ios' });

  expect(api.getRequests(REPORT_ROUTE)).toEqual([]);
});

it('updates an Android card from the socket while the app is in the background', async () => {
  const { pushService, receiveMessage, setAppState } = await startDuringWindow();
  await setAppState('background');

  await receiveMessage({ type: 'liveCard', card: buildLiveCard({ teamScore: 53 }) });

  const { calls, liveCard } = pushService.store.getState();
  expect(calls.at(-1)).toBe('updateLiveActivity');
  expect(liveCard?.content.teamScore).toBe(53);
});

it('catches up on an Android card after a lost connection in the background', async () => {
  const { api, pushService, setAppState, setOnline } = await startDuringWindow();
  await setAppState('background');
  await setOnline(false);
  api.state.liveCard = buildLiveCard({ teamScore: 53 });

  await setOnline(true);

  expect(pushService.store.getState().liveCard?.content.teamScore).toBe(53);
});

it('ends the card with its final content', async () => {
  const { pushService, receiveMessage } = await startDuringWindow();
  const finalCard = buildLiveCard({ isEnded: true, dismissAt: '2027-01-09T17:25:00.000Z' });

  await receiveMessage({ type: 'liveCard', card: finalCard });

  const { calls, liveCard } = pushService.store.getState();
  expect(calls.at(-1)).toBe('endLiveActivity');
  expect(liveCard).toEqual(finalCard);
});

it('removes the card when the server has none', async () => {
  const { pushService, receiveMessage } = await startDuringWindow();

  await receiveMessage({ type: 'liveCard', card: null });

  expect(pushService.store.getState().liveCard).toBeNull();
});

describe('after a dismissal', () => {
  it('reports it', async () => {
    const { api, pushService } = await startDuringWindow();

    await pushService.dismissLiveCard();

    expect(api.getRequests(REPORT_ROUTE).at(-1)?.body).toEqual({ state: 'dismissed' });
  });

  it('shows no card for that window after a restart, even if the server missed the report', async () => {
    const { api, pushService } = await startDuringWindow();
    api.setFault({ type: 'unreachable' });
    await pushService.dismissLiveCard();

    const restarted = await restartDataLayer(api, { platform: 'android' });

    expect(restarted.pushService.store.getState().liveCard).toBeNull();
  });

  it("starts the next window's card", async () => {
    const { pushService, receiveMessage } = await startDuringWindow();
    await pushService.dismissLiveCard();

    await receiveMessage({ type: 'liveCard', card: buildLiveCard({ windowId: 'sunday' }) });

    expect(pushService.store.getState().liveCard?.attributes.windowId).toBe('sunday');
  });
});
