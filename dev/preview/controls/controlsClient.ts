import { z } from 'zod';
import { createTeamLinksStore, selectActiveTeam } from '@data/stores/teamLinksStore';

const FIVE_MINUTES_MS = 5 * 60 * 1000;

const stateSchema = z.object({
  now: z.string(),
  feedKind: z.enum(['simulated', 'recording', 'live']),
  gameweek: z.number().nullable(),
  phase: z.string().nullable(),
  isFeedDown: z.boolean(),
  teamNames: z.array(z.string()),
});
const inboxSchema = z.object({
  messages: z.array(z.object({ to: z.string(), code: z.string().optional() })),
});
const errorSchema = z.object({ message: z.string() });

export type ControlsClient = ReturnType<typeof createControlsClient>;
export type ControlsState = Awaited<ReturnType<ControlsClient['fetchState']>>;

async function readActiveEntryId(): Promise<number | undefined> {
  const store = createTeamLinksStore();
  await store.persist.rehydrate();
  return selectActiveTeam(store.getState())?.entryId;
}

export function createControlsClient(controlsUrl: string, synchronizeClock: () => Promise<void>) {
  async function fetchJson(path: string, init?: RequestInit): Promise<unknown> {
    const response = await fetch(controlsUrl + path, init);
    const body: unknown = await response.json();
    if (!response.ok) {
      throw new Error(errorSchema.parse(body).message);
    }
    return body;
  }

  async function postAction(path: string, body: object = {}): Promise<void> {
    const headers = { 'Content-Type': 'application/json' };
    await fetchJson(path, { method: 'POST', headers, body: JSON.stringify(body) });
    await synchronizeClock();
  }

  async function fetchState() {
    const [state, inbox] = await Promise.all([fetchJson('/state'), fetchJson('/inbox')]);
    return { ...stateSchema.parse(state), latestMail: inboxSchema.parse(inbox).messages.at(-1) };
  }

  return {
    fetchState,
    jumpToPhase: (phase: string) => postAction('/jump', { phase }),
    scoreGoal: async () => postAction('/goal', { entryId: await readActiveEntryId() }),
    stepRecording: () => postAction('/step'),
    skipFiveMinutes: () => postAction('/clock', { advanceByMs: FIVE_MINUTES_MS }),
    setFeedDown: (isDown: boolean) => postAction('/feed', { isDown }),
  };
}
