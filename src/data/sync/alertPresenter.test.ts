import type { FakePushService } from '../../../dev/fakes/fakePushService';
import { buildAlert, buildReminder } from '../../../dev/inMemoryApi/fixtures/alerts';
import { MATCHDAY_TIME } from '../../../dev/inMemoryApi/fixtures/teams';
import { restartDataLayer, startDataLayer } from '../../../tests/support/testDevice';
import { flushUpdates } from '../../../tests/support/time';

function getDisplayedKeys(pushService: FakePushService): string[] {
  return pushService.store.getState().messages.map(message => message.dedupeKey);
}

describe('alerts', () => {
  const alert = buildAlert({ dedupeKey: 'goal' });

  it('displays a repeated socket alert once', async () => {
    const { pushService, receiveMessage } = await startDataLayer();

    await receiveMessage({ type: 'alert', alert });
    await receiveMessage({ type: 'alert', alert });

    expect(getDisplayedKeys(pushService)).toEqual(['goal']);
  });

  it('displays missed alerts at launch, with the newest on top', async () => {
    const alerts = [buildAlert({ dedupeKey: 'newer' }), buildAlert({ dedupeKey: 'older' })];

    const { pushService } = await startDataLayer({ apiState: { alerts } });

    expect(getDisplayedKeys(pushService)).toEqual(['newer', 'older']);
  });

  it("does not display a socket alert again from the next launch's inbox", async () => {
    const { api, receiveMessage } = await startDataLayer();
    await receiveMessage({ type: 'alert', alert });
    api.state.alerts = [alert];

    const { pushService } = await restartDataLayer(api);

    expect(getDisplayedKeys(pushService)).toEqual([]);
  });

  it('displays an alert once across background fetches', async () => {
    const { pushService, backgroundScheduler } = await startDataLayer({
      appState: 'background',
      apiState: { alerts: [alert] },
    });

    await backgroundScheduler.runTask();
    await backgroundScheduler.runTask();

    expect(getDisplayedKeys(pushService)).toEqual(['goal']);
  });

  it.each([
    ['is silent', { isSilent: true }],
    ['has expired', { expiresAt: MATCHDAY_TIME }],
    ['the system has displayed', { wasPushed: true }],
  ])('does not display an inbox alert that %s', async (_condition, overrides) => {
    const { pushService } = await startDataLayer({ apiState: { alerts: [buildAlert(overrides)] } });

    expect(getDisplayedKeys(pushService)).toEqual([]);
  });

  it('displays a pushed alert that the system suppressed in the foreground', async () => {
    const { api, pushService } = await startDataLayer();
    api.state.alerts = [{ ...alert, wasPushed: true }];

    await pushService.emit({ type: 'received', dedupeKey: 'goal' });

    expect(getDisplayedKeys(pushService)).toEqual(['goal']);
  });
});

describe('reminders', () => {
  const reminder = buildReminder();
  const reminderAlert = buildAlert({ dedupeKey: reminder.dedupeKey });

  it("schedules the server's reminders", async () => {
    const { pushService } = await startDataLayer({ apiState: { reminders: [reminder] } });

    expect(pushService.store.getState().scheduledMessages).toEqual([reminder]);
  });

  it('cancels a reminder that a settings change removed', async () => {
    const { api, dataLayer, pushService } = await startDataLayer({
      apiState: { reminders: [reminder] },
    });
    api.state.reminders = [];

    await flushUpdates(() => dataLayer.profile.updateSettings({ waivers: false }));

    expect(pushService.store.getState().scheduledMessages).toEqual([]);
  });

  it("does not display the server's copy of a reminder that fired locally", async () => {
    const { api, pushService, setAppState } = await startDataLayer({
      apiState: { reminders: [reminder] },
    });
    await setAppState('background');
    jest.setSystemTime(Date.parse(reminder.dueAt));
    api.state.alerts = [reminderAlert];

    await setAppState('active');

    expect(getDisplayedKeys(pushService)).toEqual([]);
  });
});
