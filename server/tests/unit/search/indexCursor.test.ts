import { describe, expect, it } from 'vitest';
import {
  advanceCursor,
  INITIAL_CURSOR,
  isPassDue,
} from '../../../src/domain/search/indexCursor.js';

const NOW = new Date('2026-09-01T12:00:00Z');

describe('the index pass', () => {
  it('continues through a long run of unused low ids', () => {
    const cursor = advanceCursor({ ...INITIAL_CURSOR, nextLeagueId: 50_000 }, 2, 10, NOW);

    expect(cursor).toMatchObject({ nextLeagueId: 50_002, passCompletedAt: null });
  });

  it('continues while it keeps finding leagues', () => {
    const cursor = advanceCursor({ ...INITIAL_CURSOR, nextLeagueId: 200_000 }, 2, 199_000, NOW);

    expect(cursor.passCompletedAt).toBeNull();
  });

  it('completes well past the highest league found', () => {
    const cursor = advanceCursor({ ...INITIAL_CURSOR, nextLeagueId: 200_000 }, 2, 195_000, NOW);

    expect(cursor).toMatchObject({ nextLeagueId: 1, passCompletedAt: NOW });
  });

  it('starts again a day after it completed', () => {
    const cursor = { ...INITIAL_CURSOR, passCompletedAt: NOW };

    expect(isPassDue(cursor, new Date('2026-09-02T11:59:59Z'))).toBe(false);
    expect(isPassDue(cursor, new Date('2026-09-02T12:00:00Z'))).toBe(true);
  });
});
