import { describe, expect, it } from 'vitest';
import { OLDER_RESPONSE_TIMEOUT_MS } from '../../../src/domain/ingestion/cadence.js';
import { changesSnapshot } from '../../../src/domain/ingestion/storedSeason.js';
import {
  buildLiveData,
  buildReport,
  createPollSequence,
  IDLE_INTERVAL_MS,
  SCORER_ID,
} from '../../support/pollBuilders.js';
import { buildFixture } from '../../support/seasonBuilders.js';

const FINISHED_LIVE = buildLiveData({ state: 'finished', minute: 90 });
const FINISHED_REPORT = buildReport({ isCurrentGameweekFinished: true });

describe('a live response', () => {
  it('changes nothing when it is repeated', () => {
    const { runPoll } = createPollSequence(buildLiveData());

    const update = runPoll({ live: buildLiveData() });

    expect(changesSnapshot(update)).toBe(false);
    expect(update.events).toEqual([]);
  });

  it('names the players whose points changed', () => {
    const { runPoll } = createPollSequence(buildLiveData());

    const { events } = runPoll({ live: buildLiveData({ goalCount: 1 }) });

    expect(events).toMatchObject([{ changedPlayerIds: [SCORER_ID] }]);
  });

  it('names no player when only the clock advanced', () => {
    const { runPoll } = createPollSequence(buildLiveData({ minute: 30 }));

    const { events } = runPoll({ live: buildLiveData({ minute: 31 }) });

    expect(events).toMatchObject([{ changedPlayerIds: [] }]);
  });

  it('is accepted at once when an abandoned fixture has left the gameweek', () => {
    const live = buildLiveData();
    const abandoned = buildFixture({ id: 2, state: 'live', minute: 30 });
    const { runPoll } = createPollSequence({ ...live, fixtures: [...live.fixtures, abandoned] });

    expect(changesSnapshot(runPoll({ live }))).toBe(true);
  });

  it('carries the length of the outage before it', () => {
    const { runPoll } = createPollSequence(buildLiveData());
    runPoll({ live: 'failed' }, 600_000);

    const { events } = runPoll({ live: buildLiveData({ goalCount: 1 }) }, 10_000);

    expect(events).toMatchObject([{ observationGapMs: 610_000 }]);
  });
});

describe('an older live response', () => {
  it.each([
    ['a finished fixture reopens', buildLiveData({ state: 'live', minute: 90 })],
    ['a clock falls by 3 minutes', buildLiveData({ state: 'finished', minute: 87 })],
    ['a played fixture is missing', { ...FINISHED_LIVE, fixtures: [] }],
  ])('is discarded when %s', (_description, live) => {
    const { runPoll } = createPollSequence(FINISHED_LIVE);

    expect(changesSnapshot(runPoll({ live }))).toBe(false);
  });

  it('is accepted when a clock falls by 2 minutes', () => {
    const { runPoll } = createPollSequence(buildLiveData({ minute: 30 }));

    expect(changesSnapshot(runPoll({ live: buildLiveData({ minute: 28 }) }))).toBe(true);
  });

  it('is accepted once it has lasted for the timeout', () => {
    const { runPoll } = createPollSequence(FINISHED_LIVE);
    runPoll({ live: buildLiveData() });

    const update = runPoll({ live: buildLiveData() }, OLDER_RESPONSE_TIMEOUT_MS);

    expect(changesSnapshot(update)).toBe(true);
  });

  it('starts a new timeout after a current response', () => {
    const { runPoll } = createPollSequence(FINISHED_LIVE);
    runPoll({ live: buildLiveData() });
    runPoll({ live: FINISHED_LIVE });

    const update = runPoll({ live: buildLiveData() }, OLDER_RESPONSE_TIMEOUT_MS);

    expect(changesSnapshot(update)).toBe(false);
  });
});

describe('updatedAt', () => {
  it.each([
    ['live data is not due', { live: 'notDue' }],
    ['only the game status fails', { report: 'failed', live: buildLiveData() }],
    ['a finished gameweek has no live data', { report: FINISHED_REPORT, live: 'failed' }],
  ] as const)('advances when %s', (_description, responses) => {
    const { runPoll } = createPollSequence(buildLiveData());

    expect(runPoll(responses).updatedAt).toBe('2026-08-22T14:30:20.000Z');
  });

  it.each([
    ['live data fails during play', { live: 'failed' }],
    ['live data is discarded', { live: buildLiveData({ minute: 1 }) }],
    ['the game status fails and live data is not due', { report: 'failed' }],
  ] as const)('stays when %s', (_description, responses) => {
    const { runPoll } = createPollSequence(buildLiveData());

    expect(runPoll(responses).updatedAt).toBeUndefined();
  });
});

describe('settlement', () => {
  it('does not follow from the final whistle alone', () => {
    const { firstUpdate } = createPollSequence(FINISHED_LIVE);

    expect(firstUpdate.gameweekStats).toMatchObject([{ isSettled: false }]);
  });

  it('follows the first live response after the game finishes the gameweek', () => {
    const { runPoll } = createPollSequence(FINISHED_LIVE);

    const { gameweekStats } = runPoll({ report: FINISHED_REPORT, live: FINISHED_LIVE });

    expect(gameweekStats).toMatchObject([{ isSettled: true }]);
  });

  it('waits while the live response still has a fixture in play', () => {
    const { firstUpdate } = createPollSequence(buildLiveData(), FINISHED_REPORT);

    expect(firstUpdate.gameweekStats).toMatchObject([{ isSettled: false }]);
  });
});

describe('live data', () => {
  it('is due at every poll during play', () => {
    expect(createPollSequence(buildLiveData()).findDueGameweek()).toBe(1);
  });

  it('is due at every poll once a kickoff time has passed', () => {
    const live = buildLiveData({ state: 'scheduled', kickoffAt: '2026-08-22T14:30:00.000Z' });

    expect(createPollSequence(live).findDueGameweek()).toBe(1);
  });

  it('is due only at the idle interval while nothing is live', () => {
    const { findDueGameweek } = createPollSequence(FINISHED_LIVE);

    expect(findDueGameweek(IDLE_INTERVAL_MS - 1)).toBeNull();
    expect(findDueGameweek(IDLE_INTERVAL_MS)).toBe(1);
  });

  it('is due at once to confirm a decrease', () => {
    const sequence = createPollSequence(buildLiveData({ state: 'finished', goalCount: 1 }));

    sequence.runPoll({ live: FINISHED_LIVE });

    expect(sequence.findDueGameweek()).toBe(1);
  });

  it('is due at once when the game finishes the gameweek', () => {
    expect(createPollSequence(FINISHED_LIVE).findDueGameweek(0, FINISHED_REPORT)).toBe(1);
  });

  it('is never due for a settled gameweek', () => {
    const { findDueGameweek } = createPollSequence(FINISHED_LIVE, FINISHED_REPORT);

    expect(findDueGameweek(IDLE_INTERVAL_MS)).toBeNull();
  });

  it('is never due before the season', () => {
    const { findDueGameweek } = createPollSequence(
      'notDue',
      buildReport({ currentGameweek: null }),
    );

    expect(findDueGameweek(IDLE_INTERVAL_MS)).toBeNull();
  });
});
