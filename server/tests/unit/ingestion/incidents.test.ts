import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { SeasonUpdate } from '../../../src/domain/ingestion/storedSeason.js';
import { buildLiveData, buildReport, createPollSequence } from '../../support/pollBuilders.js';

function describeIncidents({ events = [] }: SeasonUpdate): string[] {
  return events
    .flatMap(event => (event.type === 'liveUpdated' ? event.incidents : []))
    .map(({ change, incidentNumber }) => `${change} ${incidentNumber}`);
}

/** The incidents of each poll after the baseline, given one player's goal count per poll. */
function pollGoalCounts(baselineCount: number, goalCounts: number[]): string[][] {
  const { runPoll } = createPollSequence(buildLiveData({ goalCount: baselineCount }));
  return goalCounts.map(goalCount =>
    describeIncidents(runPoll({ live: buildLiveData({ goalCount }) })),
  );
}

describe('scoring incidents', () => {
  it('raises nothing for the goals in the first response', () => {
    const { firstUpdate } = createPollSequence(buildLiveData({ goalCount: 2 }));

    expect(firstUpdate.events).toEqual([]);
  });

  it('raises a goal once', () => {
    expect(pollGoalCounts(0, [1, 1])).toEqual([['added 1'], []]);
  });

  it('raises each of two goals that arrive in one poll', () => {
    expect(pollGoalCounts(1, [3])).toEqual([['added 2', 'added 3']]);
  });

  it('withdraws a goal once, at the second poll that lacks it', () => {
    expect(pollGoalCounts(1, [0, 0, 0])).toEqual([[], ['withdrawn 1'], []]);
  });

  it('ignores a decrease that lasts one poll', () => {
    expect(pollGoalCounts(1, [0, 1, 0, 1]).flat()).toEqual([]);
  });

  it('withdraws only as many goals as both polls lack', () => {
    expect(pollGoalCounts(2, [1, 0, 0])).toEqual([[], ['withdrawn 2'], ['withdrawn 1']]);
  });

  it('gives a goal after a withdrawal a new number', () => {
    expect(pollGoalCounts(0, [1, 0, 0, 1]).flat()).toEqual(['added 1', 'withdrawn 1', 'added 2']);
  });

  it('withdraws at once at settlement', () => {
    const { runPoll } = createPollSequence(buildLiveData({ goalCount: 1, state: 'finished' }));

    const update = runPoll({
      report: buildReport({ isCurrentGameweekFinished: true }),
      live: buildLiveData({ goalCount: 0, state: 'finished' }),
    });

    expect(describeIncidents(update)).toEqual(['withdrawn 1']);
  });

  it('reuses no number when an abandoned fixture is replayed in a later gameweek', () => {
    const { runPoll } = createPollSequence(buildLiveData({ goalCount: 1 }));
    const report = buildReport({ currentGameweek: 2 });
    runPoll({ live: buildLiveData({ goalCount: 0 }) });
    runPoll({ live: buildLiveData({ goalCount: 0 }) });
    runPoll({ report, live: buildLiveData({ gameweek: 2 }) });

    const update = runPoll({ report, live: buildLiveData({ gameweek: 2, goalCount: 1 }) });

    expect(describeIncidents(update)).toEqual(['added 2']);
  });

  it('never repeats an incident, whatever the sequence of counts', () => {
    const property = fc.property(fc.array(fc.nat(3), { maxLength: 20 }), goalCounts => {
      const incidents = pollGoalCounts(0, goalCounts).flat();

      expect(new Set(incidents).size).toBe(incidents.length);
    });

    fc.assert(property, { seed: 1 });
  });
});
