import { describe, expect, it } from 'vitest';
import { AVERAGE_ENTRY_ID } from '../../../src/domain/league.js';
import { getHeadToHeadTableBefore } from '../../../src/domain/standings/headToHeadTable.js';
import { mapLeague } from '../../../src/feed/mappers/league.js';
import { mapOwnership } from '../../../src/feed/mappers/squads.js';
import { leagueDetailsSchema } from '../../../src/feed/schemas/league.js';
import { buildFeedLeagueEntry, buildLeagueDetailsBody } from '../../support/feedBodyBuilders.js';

const MATCH = {
  event: 1,
  finished: true,
  league_entry_1: 11,
  league_entry_1_points: 40,
  league_entry_2: 10,
  league_entry_2_points: 30,
};

function mapBody(overrides: Record<string, unknown> = {}) {
  return mapLeague(leagueDetailsSchema.parse(buildLeagueDetailsBody(overrides)));
}

describe('mapLeague', () => {
  it('replaces the league-entry ids of a match with entry ids', () => {
    const league = mapBody({ matches: [MATCH] });

    expect(league?.matches).toMatchObject([{ entryA: 10, scoreA: 40, entryB: 20, scoreB: 30 }]);
  });

  it('gives a player to the team whose entry id, not league-entry id, is his owner', () => {
    const league = mapBody({
      league_entries: [
        buildFeedLeagueEntry(11, 10, { entry_name: 'Owner' }),
        buildFeedLeagueEntry(10, 20),
      ],
    });

    const ownership = mapOwnership({ element_status: [{ element: 5, owner: 10, status: 'o' }] });

    const owner = league?.entries.find(entry => entry.entryId === ownership.ownerByPlayerId.get(5));
    expect(owner?.teamName).toBe('Owner');
  });

  it('keeps the league average as an opponent but not as a team', () => {
    const entries = [buildFeedLeagueEntry(11, 10), buildFeedLeagueEntry(10, null)];

    const league = mapBody({ league_entries: entries, matches: [MATCH] });

    expect(league).toMatchObject({
      entries: [{ entryId: 10 }],
      matches: [{ entryB: AVERAGE_ENTRY_ID }],
    });
  });

  it('omits a match whose opponent is not decided', () => {
    const league = mapBody({ matches: [{ ...MATCH, league_entry_2: null }] });

    expect(league?.matches).toEqual([]);
  });

  it('reads a head-to-head total as league points', () => {
    const league = mapBody({ standings: [{ league_entry: 11, total: 47, points_for: 900 }] });

    expect(league?.standings).toMatchObject([{ entryId: 10, leaguePoints: 47, totalPoints: 900 }]);
  });

  it('has 29 matches played when the results sum to 29 and matches_played is 38', () => {
    const results = { matches_won: 15, matches_drawn: 2, matches_lost: 12 };
    const league = mapBody({
      standings: [{ league_entry: 11, total: 47, matches_played: 38, ...results }],
    });

    const table = league && getHeadToHeadTableBefore(league, 30);

    expect(table).toMatchObject([{ played: 29 }]);
  });

  it('reads a classic total as points scored', () => {
    const standings = [{ league_entry: 11, total: 165, event_total: 54 }];

    const league = mapBody({ scoring: 'c', standings });

    expect(league?.standings).toMatchObject([
      { leaguePoints: null, totalPoints: 165, gameweekPoints: 54 },
    ]);
  });

  it("shortens a manager's last name to its initial", () => {
    const entry = buildFeedLeagueEntry(1, 1, { player_last_name: ' østby' });

    const league = mapBody({ league_entries: [entry] });

    expect(league?.entries[0]?.managerName).toBe('Sam Ø.');
  });

  it('drops only the characters of a team name that cannot be stored', () => {
    const entry = buildFeedLeagueEntry(1, 1, { entry_name: 'Top\u0000 Bins 🔥\ud83d' });

    const league = mapBody({ league_entries: [entry] });

    expect(league?.entries[0]?.teamName).toBe('Top Bins 🔥');
  });

  it.each([
    { name: 'its first draft', completionTimes: [null], expected: false },
    {
      name: 'a mid-season draft',
      completionTimes: ['2026-08-17T18:42:42.455554Z', null],
      expected: true,
    },
  ])('has hasDrafted $expected while the league awaits $name', ({ completionTimes, expected }) => {
    const drafts = completionTimes.map(time => ({ draft_completed: time }));
    const league = { ...buildLeagueDetailsBody().league, transaction_mode: 'not-drafted', drafts };

    expect(mapBody({ league })?.hasDrafted).toBe(expected);
  });

  it('returns null for a mock draft', () => {
    expect(mapBody({ scoring: 'm' })).toBeNull();
  });
});
