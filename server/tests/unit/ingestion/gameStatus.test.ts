import { describe, expect, it } from 'vitest';
import { resolveGameStatus, type GameReport } from '../../../src/domain/ingestion/gameStatus.js';
import { buildReport, createPollSequence } from '../../support/pollBuilders.js';

const BEFORE_WAIVERS = buildReport({
  currentGameweek: 5,
  nextGameweek: 6,
  isCurrentGameweekFinished: true,
});
const AFTER_WAIVERS = { ...BEFORE_WAIVERS, isWaiverFlagSet: true };
const AFTER_DEADLINE = buildReport({ currentGameweek: 6, nextGameweek: 7 });

function listEvents(firstReport: GameReport, ...laterReports: GameReport[]) {
  const { firstUpdate, runPoll } = createPollSequence('notDue', firstReport);
  const updates = [firstUpdate, ...laterReports.map(report => runPoll({ report }))];
  return updates.flatMap(update => update.events);
}

describe('the waiversProcessed event', () => {
  it('is raised once, for the next gameweek', () => {
    const events = listEvents(BEFORE_WAIVERS, AFTER_WAIVERS, AFTER_WAIVERS);

    expect(events).toEqual([{ type: 'waiversProcessed', gameweek: 6 }]);
  });

  it('is not raised by the first report', () => {
    expect(listEvents(AFTER_WAIVERS)).toEqual([]);
  });

  it('is not raised while the flag is still set after the gameweek advances', () => {
    const staleReport = { ...AFTER_DEADLINE, isWaiverFlagSet: true };

    expect(listEvents(AFTER_WAIVERS, staleReport, staleReport)).toEqual([]);
  });

  it('is raised for waivers that are processed before the current gameweek finishes', () => {
    const flagSetReport = { ...AFTER_DEADLINE, isWaiverFlagSet: true };

    const events = listEvents(AFTER_WAIVERS, flagSetReport, AFTER_DEADLINE, flagSetReport);

    expect(events).toEqual([{ type: 'waiversProcessed', gameweek: 7 }]);
  });

  it('is not raised again after an older report', () => {
    expect(listEvents(AFTER_WAIVERS, BEFORE_WAIVERS, AFTER_WAIVERS)).toEqual([]);
  });
});

describe('the game status', () => {
  it('shows waivers as processing while the game says so', () => {
    const { status } = resolveGameStatus({ ...BEFORE_WAIVERS, isProcessingWaivers: true });

    expect(status.waiverPhase).toBe('processing');
  });

  it('shows waivers as open when the first report is from just after a deadline', () => {
    const report = { ...AFTER_DEADLINE, isWaiverFlagSet: true, isProcessingDeadline: true };

    expect(resolveGameStatus(report).status.waiverPhase).toBe('open');
  });

  it('does not go back to the previous gameweek', () => {
    const { runPoll } = createPollSequence('notDue', AFTER_DEADLINE);

    expect(runPoll({ report: AFTER_WAIVERS }).status).toBeUndefined();
  });
});
