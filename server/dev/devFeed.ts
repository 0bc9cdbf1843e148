import path from 'node:path';
import { MINUTE_MS } from '../src/domain/durations.js';
import { startReplayFeed, type ReplayFeed } from './replay/replayFeed.js';
import type { SimulatedClock } from './simulatedClock.js';
import { getItem } from './simulator/collections.js';
import { DEMO_ENTRY_ID, LEAGUE_IDS } from './simulator/leagues/leagueCatalog.js';
import { startSimulatedFeed, type SimulatedFeed } from './simulator/simulatedFeed.js';

const LIVE_FEED = {
  draftUrl: 'https://draft.premierleague.com/api',
  classicUrl: 'https://fantasy.premierleague.com/api',
};

const EXAMPLE_LEAGUE_IDS = [
  LEAGUE_IDS.headToHead,
  LEAGUE_IDS.classic,
  LEAGUE_IDS.oddSized,
  LEAGUE_IDS.large,
];

export type DevFeed = { suggestedTeams: { entryId: number; teamName: string }[] } & (
  | ({ kind: 'simulated' } & SimulatedFeed)
  | ({ kind: 'recording' } & ReplayFeed)
  | ({ kind: 'live' } & typeof LIVE_FEED)
);

/** Gives the demo matchup something to show in the first minutes after a start. */
function scheduleOpeningGoals(feed: SimulatedFeed) {
  feed.scoreGoalForEntry(DEMO_ENTRY_ID, 0.9 * MINUTE_MS);
  feed.scoreGoalForEntry(feed.getOpponentEntryId(DEMO_ENTRY_ID), 3 * MINUTE_MS);
}

/** `source` is "live", a recording directory, or undefined for the simulated feed. */
export async function startDevFeed(
  source: string | undefined,
  clock: SimulatedClock,
): Promise<DevFeed> {
  if (source === 'live') {
    clock.setRate(1);
    return { kind: 'live', suggestedTeams: [], ...LIVE_FEED };
  }
  if (source !== undefined) {
    // npm changes the working directory and keeps the caller's in INIT_CWD.
    const feed = await startReplayFeed([path.resolve(process.env.INIT_CWD ?? '', source)], clock);
    return { kind: 'recording', suggestedTeams: feed.listTeams(), ...feed };
  }
  const feed = await startSimulatedFeed({ clock });
  scheduleOpeningGoals(feed);
  const suggestedTeams = EXAMPLE_LEAGUE_IDS.map(id => getItem(feed.getLeague(id).entries, 0));
  return { kind: 'simulated', suggestedTeams, ...feed };
}
