import { buildMatchup, buildMatchupTeam } from '../../../../dev/inMemoryApi/fixtures/matchup';
import { MATCHDAY_TIME, USER_TEAM } from '../../../../dev/inMemoryApi/fixtures/teams';
import type { Fault } from '../../../../dev/inMemoryApi/inMemoryApi';
import { openTab, renderApp } from '../../../../tests/support/renderApp';
import { renderDataHook } from '../../../../tests/support/renderDataHook';
import {
  installApp,
  launchDataLayer,
  type LaunchOptions,
  stopDataLayer,
} from '../../../../tests/support/testDevice';
import { advanceTime, flushUpdates, MINUTE_MS, SECOND_MS } from '../../../../tests/support/time';
import { useResource } from './useResource';

const SERVER_ERROR: Fault = { type: 'error', status: 500, code: 'internalError' };
const SLOW_RESPONSE: Fault = { type: 'delay', delayMs: 5 * SECOND_MS };

async function renderMatchupResource(api = installApp(), options?: LaunchOptions) {
  const device = await launchDataLayer(api, options);
  const { dataLayer } = device;
  const hook = renderDataHook(dataLayer, () =>
    useResource(dataLayer.queries.getMatchup(USER_TEAM)),
  );
  await flushUpdates();
  return { ...device, ...hook, getRequestCount: () => api.getRequests('GET /matchup/101').length };
}

describe('without data', () => {
  it.each([
    ['loading', { fault: SLOW_RESPONSE }],
    ['offline', { isOnline: false }],
    ['error', { fault: SERVER_ERROR }],
  ])('is %s for %j', async (expected, options) => {
    const { result } = await renderMatchupResource(installApp(), options);

    expect(result.current.status).toBe(expected);
  });
});

describe('freshness', () => {
  it('is current during a scheduled refetch', async () => {
    const { api, result } = await renderMatchupResource();
    api.setFault(SLOW_RESPONSE);

    await advanceTime(33 * SECOND_MS);

    expect(result.current).toMatchObject({ freshness: { status: 'current' }, isRefreshing: false });
  });

  it('is revalidating, with the cached data, before the first response of a launch', async () => {
    const { api, unmount } = await renderMatchupResource();
    unmount();
    await stopDataLayer();

    const { result } = await renderMatchupResource(api, { fault: SLOW_RESPONSE });

    expect(result.current).toMatchObject({
      data: { team: { score: 47 } },
      freshness: { status: 'revalidating' },
    });
  });

  it('is revalidating on return from a suspension in which no timer ran', async () => {
    const { api, result, setAppState } = await renderMatchupResource();
    await setAppState('background');
    jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
    api.setFault(SLOW_RESPONSE);

    await setAppState('active');

    expect(result.current).toMatchObject({ freshness: { status: 'revalidating' } });
  });

  it('is offline as soon as the connection is lost', async () => {
    const { result, setOnline } = await renderMatchupResource();

    await setOnline(false);

    expect(result.current).toMatchObject({ freshness: { status: 'offline' } });
  });

  it.each([
    ['stale', 1],
    ['stale', 5],
    ['delayed', 6],
  ])('is %s %d minutes after the last successful request', async (status, minutes) => {
    const { api, result } = await renderMatchupResource();
    api.setFault(SERVER_ERROR);

    await advanceTime(minutes * MINUTE_MS);

    expect(result.current).toMatchObject({ data: { team: { score: 47 } }, freshness: { status } });
  });

  it("is delayed once the server's feed has been down for 5 minutes", async () => {
    const { api, result } = await renderMatchupResource();
    api.state.feedReadAt = MATCHDAY_TIME;

    await advanceTime(5 * MINUTE_MS);

    expect(result.current).toMatchObject({
      freshness: { status: 'delayed', updatedAt: MATCHDAY_TIME },
    });
  });

  it('is current again after the server recovers', async () => {
    const { api, result } = await renderMatchupResource();
    api.setFault(SERVER_ERROR);
    await advanceTime(6 * MINUTE_MS);
    api.setFault(null);

    await advanceTime(30 * SECOND_MS);

    expect(result.current).toMatchObject({ freshness: { status: 'current' } });
  });
});

describe('refetching', () => {
  it('happens every 30 seconds while a fixture is live', async () => {
    const { getRequestCount } = await renderMatchupResource();

    await advanceTime(MINUTE_MS);

    expect(getRequestCount()).toBe(3);
  });

  it('happens at kickoff', async () => {
    const matchups = [
      buildMatchup({ hasLiveFixture: false, nextKickoffAt: '2027-01-09T16:25:30Z' }),
    ];
    const { getRequestCount } = await renderMatchupResource(installApp({ apiState: { matchups } }));

    await advanceTime(90 * SECOND_MS);

    expect(getRequestCount()).toBe(2);
  });

  it('stops in the background and happens once on foreground', async () => {
    const { getRequestCount, setAppState } = await renderMatchupResource();
    await setAppState('background');
    await advanceTime(5 * MINUTE_MS);

    await setAppState('active');

    expect(getRequestCount()).toBe(2);
  });

  it('stops while another tab is open and happens once on return', async () => {
    const { api } = await renderApp();
    await openTab('Alerts');
    await advanceTime(MINUTE_MS);

    await openTab('Matchup');

    expect(api.getRequests('GET /matchup/101')).toHaveLength(2);
  });

  it('stops after a 4xx', async () => {
    const { getRequestCount } = await renderMatchupResource(installApp(), {
      fault: { type: 'error', status: 404, code: 'teamNotFound' },
    });

    await advanceTime(5 * MINUTE_MS);

    expect(getRequestCount()).toBe(1);
  });

  it('reports a manual refresh until its response arrives', async () => {
    const { api, result } = await renderMatchupResource();
    api.setFault(SLOW_RESPONSE);

    await flushUpdates(result.current.refresh);
    const wasRefreshing = result.current.isRefreshing;
    await advanceTime(5 * SECOND_MS);

    expect([wasRefreshing, result.current.isRefreshing]).toEqual([true, false]);
  });
});

it('shows a socket update without a request', async () => {
  const { result, receiveMessage, getRequestCount } = await renderMatchupResource();
  const matchup = buildMatchup({ team: buildMatchupTeam(USER_TEAM, { score: 53 }) });

  await receiveMessage({ type: 'matchup', matchup });

  expect(result.current).toMatchObject({ data: { team: { score: 53 } } });
  expect(getRequestCount()).toBe(1);
});
