import { describe, expect, it } from 'vitest';
import {
  detectAvailabilityChanges,
  lacksRecentNews,
} from '../../../src/domain/ingestion/availability.js';
import type { Player } from '../../../src/domain/season.js';
import { buildPlayer, buildSeasonSnapshot } from '../../support/seasonBuilders.js';

const AVAILABLE = buildPlayer({ id: 1, name: 'Silva' });
const INJURED: Player = {
  ...AVAILABLE,
  status: 'injured',
  chanceOfPlaying: 0,
  newsAddedAt: '2026-09-01T12:00:00.000Z',
};

function listChanges(previousPlayers: Player[], players: Player[]) {
  const previous = buildSeasonSnapshot({ players: previousPlayers }).players;
  return detectAvailabilityChanges(previous, players).flatMap(event => event.changes);
}

describe('detectAvailabilityChanges', () => {
  it('reports only the injured one of two players with the same name', () => {
    const namesake = buildPlayer({ id: 2, name: 'Silva' });

    const changes = listChanges([AVAILABLE, namesake], [INJURED, namesake]);

    expect(changes).toMatchObject([
      { playerId: 1, previousStatus: 'available', status: 'injured' },
    ]);
  });

  it('reports a new chance of playing', () => {
    const doubtful: Player = { ...AVAILABLE, status: 'doubtful', chanceOfPlaying: 75 };

    const changes = listChanges([doubtful], [{ ...doubtful, chanceOfPlaying: 25 }]);

    expect(changes).toMatchObject([{ previousChanceOfPlaying: 75, chanceOfPlaying: 25 }]);
  });

  it('ignores a player who is injured when he first appears', () => {
    expect(listChanges([], [INJURED])).toEqual([]);
  });

  it('ignores reworded news', () => {
    expect(listChanges([INJURED], [{ ...INJURED, news: 'Knee injury' }])).toEqual([]);
  });
});

describe('lacksRecentNews', () => {
  it('is true for a response from before an injury that was reported minutes ago', () => {
    expect(lacksRecentNews([AVAILABLE], [INJURED], new Date('2026-09-01T12:05:00Z'))).toBe(true);
  });

  it('is false once the stored news is older than any cached response', () => {
    expect(lacksRecentNews([AVAILABLE], [INJURED], new Date('2026-09-01T12:15:00Z'))).toBe(false);
  });
});
