import { describe, expect, it } from 'vitest';
import type { GameStatus } from '../../../src/domain/season.js';
import { getRoundState } from '../../../src/domain/waivers/roundState.js';
import { buildLeague, buildLeagueSnapshot } from '../../support/leagueBuilders.js';

function buildStatusAfterGameweek5(waiverPhase: GameStatus['waiverPhase']): GameStatus {
  return { currentGameweek: 5, isCurrentGameweekFinished: true, nextGameweek: 6, waiverPhase };
}

describe('getRoundState', () => {
  it('is open before the game starts processing', () => {
    expect(getRoundState(buildStatusAfterGameweek5('open'), buildLeagueSnapshot(), 6)).toBe('open');
  });

  it('stays processing until the league has been read after the results', () => {
    const league = buildLeagueSnapshot({ processedWaiverGameweek: 5 });

    expect(getRoundState(buildStatusAfterGameweek5('processed'), league, 6)).toBe('processing');
  });

  it('is processed once the league has been read after the results', () => {
    const league = buildLeagueSnapshot({ processedWaiverGameweek: 6 });

    expect(getRoundState(buildStatusAfterGameweek5('processed'), league, 6)).toBe('processed');
  });

  it('is processed for a gameweek whose deadline has passed', () => {
    expect(getRoundState(buildStatusAfterGameweek5('open'), buildLeagueSnapshot(), 5)).toBe(
      'processed',
    );
  });

  it('is open for a later round while the next one is processing', () => {
    expect(getRoundState(buildStatusAfterGameweek5('processing'), buildLeagueSnapshot(), 7)).toBe(
      'open',
    );
  });

  it('is notDrafted before the draft', () => {
    const league = buildLeagueSnapshot({ league: buildLeague({ hasDrafted: false }) });

    expect(getRoundState(buildStatusAfterGameweek5('open'), league, 6)).toBe('notDrafted');
  });
});
