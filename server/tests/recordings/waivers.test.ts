import { groupBy, sortBy } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import {
  getLatestWaiverRoundContract,
  getWaiverRoundContract,
} from '../../src/http/contracts/waivers.js';
import { startReplayServer } from '../support/replayServer.js';

const recordedRowSchema = z.object({
  id: z.number(),
  event: z.number(),
  entry: z.number(),
  element_in: z.number(),
  index: z.number().nullable(),
  kind: z.string(),
  result: z.string(),
});
const recordingSchema = z.object({ transactions: z.array(recordedRowSchema) });

/** Walks a recorded round in the game's order, tracking who has won each player so far. */
function deriveExpectedClaims(rows: z.output<typeof recordedRowSchema>[]) {
  const winnerByPlayerId = new Map<number, number>();
  return sortBy(rows, ['index']).map(row => {
    if (row.result === 'a') {
      winnerByPlayerId.set(row.element_in, row.entry);
      return { id: row.id, result: 'success', beatenBy: null };
    }
    const winner = winnerByPlayerId.get(row.element_in) ?? row.entry;
    return winner === row.entry
      ? { id: row.id, result: 'invalid', beatenBy: null }
      : { id: row.id, result: 'lost', beatenBy: winner };
  });
}

async function startReplay(directory: string) {
  const server = await startReplayServer([directory]);
  onTestFinished(() => server.stop());
  return server;
}

describe('recorded waiver rounds', () => {
  it.each([
    ['2025-26-h2h-6-trades', 40315],
    ['2025-26-h2h-8', 486],
    ['2026-27-classic-4', 6821],
    ['2026-27-h2h-7-average', 7894],
  ])('%s: every claim has its result and beatenBy', async (directory, leagueId) => {
    const server = await startReplay(directory);
    const { transactions } = recordingSchema.parse(
      server.feed.readJson(`/draft/league/${leagueId}/transactions`),
    );
    const rowsByGameweek = groupBy(
      transactions.filter(row => row.kind === 'w'),
      row => row.event,
    );

    expect.hasAssertions();
    for (const [gameweek, rows] of Object.entries(rowsByGameweek)) {
      const { claims } = await server.api.call(getWaiverRoundContract, {
        params: { leagueId, gameweek: Number(gameweek) },
      });

      expect(claims, `gameweek ${gameweek}`).toMatchObject(deriveExpectedClaims(rows));
    }
  });

  it('2026-27-gw16-waivers: the latest round has the right state at each snapshot', async () => {
    const server = await startReplay('2026-27-gw16-waivers');

    const states: string[] = [];
    do {
      const round = await server.api.call(getLatestWaiverRoundContract, {
        params: { leagueId: 6821 },
      });
      states.push(
        `${round.gameweek} ${round.state}, ${round.claims.length} claims, ${round.signings.length} signings`,
      );
    } while (await server.stepSnapshot());

    expect(states).toEqual([
      '16 open, 0 claims, 0 signings',
      '16 processing, 0 claims, 0 signings',
      '16 processing, 0 claims, 0 signings',
      '16 processed, 17 claims, 0 signings',
      '16 processed, 17 claims, 1 signings',
      '16 processed, 17 claims, 1 signings',
      '17 open, 0 claims, 0 signings',
      '17 open, 0 claims, 0 signings',
    ]);
  });
});
