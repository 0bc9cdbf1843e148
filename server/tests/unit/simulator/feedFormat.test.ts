import { describe, expect, it } from 'vitest';
import { ENTRY_IDS, LEAGUE_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { bootstrapSchema } from '../../../src/feed/schemas/bootstrap.js';
import { scheduleSchema } from '../../../src/feed/schemas/fixture.js';
import { gameSchema } from '../../../src/feed/schemas/game.js';
import { leagueDetailsSchema } from '../../../src/feed/schemas/league.js';
import { liveSchema } from '../../../src/feed/schemas/live.js';
import {
  elementStatusSchema,
  picksSchema,
  publicEntrySchema,
  tradesSchema,
  transactionsSchema,
} from '../../../src/feed/schemas/squads.js';
import { startTestFeed } from '../../support/testFeed.js';

const ENDPOINTS = [
  { path: '/game', schema: gameSchema },
  { path: '/bootstrap-static', schema: bootstrapSchema },
  { path: '/classic/fixtures/', schema: scheduleSchema },
  { path: '/event/21/live', schema: liveSchema },
  ...Object.values(LEAGUE_IDS).map(leagueId => ({
    path: `/league/${leagueId}/details`,
    schema: leagueDetailsSchema,
  })),
  { path: `/league/${LEAGUE_IDS.large}/element-status`, schema: elementStatusSchema },
  { path: `/draft/league/${LEAGUE_IDS.large}/transactions`, schema: transactionsSchema },
  { path: `/draft/league/${LEAGUE_IDS.large}/trades`, schema: tradesSchema },
  { path: `/entry/${ENTRY_IDS.large}/public`, schema: publicEntrySchema },
  { path: `/entry/${ENTRY_IDS.large}/event/20`, schema: picksSchema },
];

describe('simulated feed', () => {
  it.each(ENDPOINTS)(
    'serves $path in the form that production accepts',
    async ({ path, schema }) => {
      const { feed } = await startTestFeed();

      const response = await fetch(feed.draftUrl + path);

      expect(schema.safeParse(await response.json()).error).toBeUndefined();
    },
  );

  it('gives the same season for the same seed, whatever the order of requests', async () => {
    const first = await startTestFeed({ seed: 7 });
    const second = await startTestFeed({ seed: 7 });
    const paths = ENDPOINTS.map(({ path }) => path);

    const bodies = paths.map(first.feed.readJson);
    const reversedBodies = paths.toReversed().map(second.feed.readJson);

    expect(reversedBodies.toReversed()).toEqual(bodies);
  });

  it('gives another season for another seed', async () => {
    const first = await startTestFeed({ seed: 7 });
    const second = await startTestFeed({ seed: 8 });

    expect(first.feed.readJson('/event/1/live')).not.toEqual(second.feed.readJson('/event/1/live'));
  });

  it('withholds picks until the deadline', async () => {
    const { feed } = await startTestFeed({ startAt: { gameweek: 21, phase: 'beforeDeadline' } });

    const response = await fetch(`${feed.draftUrl}/entry/${ENTRY_IDS.classic}/event/21`);

    expect(response.status).toBe(404);
    expect(await response.json()).toBe('No pick history');
  });

  it.each([
    { instant: 'waiversAt', gameweek: 21, status: 'w', isProcessed: false, isFinished: true },
    {
      instant: 'waiversProcessedAt',
      gameweek: 21,
      status: 'n',
      isProcessed: true,
      isFinished: true,
    },
    { instant: 'deadlineAt', gameweek: 21, status: 'r', isProcessed: true, isFinished: true },
    { instant: 'startedAt', gameweek: 22, status: 'r', isProcessed: true, isFinished: false },
    { instant: 'rolledOverAt', gameweek: 22, status: 'n', isProcessed: false, isFinished: false },
    { instant: 'settledAt', gameweek: 22, status: 'n', isProcessed: false, isFinished: true },
  ] as const)('reports the game status at $instant of gameweek 22', async expected => {
    const { feed, clock } = await startTestFeed();

    clock.setTime(feed.getGameweek(22)[expected.instant]);

    expect(feed.readJson('/game')).toMatchObject({
      current_event: expected.gameweek,
      current_event_finished: expected.isFinished,
      processing_status: expected.status,
      waivers_processed: expected.isProcessed,
    });
  });

  it('plays a league to the end of the season', async () => {
    const { feed } = await startTestFeed({ startAt: { gameweek: 38, phase: 'final' } });

    const details = leagueDetailsSchema.parse(feed.readJson(`/league/${LEAGUE_IDS.large}/details`));

    expect(details.matches?.filter(match => match.finished)).toHaveLength(8 * 38);
  });

  it('gives an entry id to another team in the next season', async () => {
    const { feed } = await startTestFeed();
    const [previousEntry] = feed.getLeague(LEAGUE_IDS.headToHead).entries;

    feed.startNextSeason();

    const [entry] = feed.getLeague(LEAGUE_IDS.headToHead).entries;
    expect(entry?.entryId).toBe(ENTRY_IDS.headToHead);
    expect(entry?.teamName).not.toBe(previousEntry?.teamName);
  });
});
