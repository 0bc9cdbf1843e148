import { describe, expect, it } from 'vitest';
import { mapLiveData } from '../../../src/feed/mappers/live.js';
import { liveSchema } from '../../../src/feed/schemas/live.js';
import { buildExplainItem, buildFeedFixture } from '../../support/feedBodyBuilders.js';
import { buildPlayer } from '../../support/seasonBuilders.js';

const PLAYER_ID = 5;

/** Maps a response with one fixture and one player, whose current club is the home club. */
function mapResponse({ explain = [buildExplainItem(1, 30)], stats = {}, fixture = {} }) {
  const body = {
    elements: { [PLAYER_ID]: { explain, stats } },
    fixtures: [buildFeedFixture(fixture)],
  };
  const live = mapLiveData(liveSchema.parse(body), 1, [buildPlayer({ id: PLAYER_ID, clubId: 1 })]);
  return { player: live.playerStats.get(PLAYER_ID), fixture: live.fixtures[0] };
}

function buildStatList(name: string, side: 'h' | 'a', value = 1) {
  return { s: name, h: [], a: [], [side]: [{ element: PLAYER_ID, value }] };
}

describe('player stats', () => {
  it('takes points from explain while stats are frozen', () => {
    const explain = [buildExplainItem(1, 45, { stat: 'goals_scored', value: 1, points: 5 })];

    const { player } = mapResponse({ explain, stats: { total_points: 1, minutes: 7 } });

    expect(player).toMatchObject({ points: 6, minutes: 45 });
  });

  it('counts bonus once', () => {
    const goals = { stat: 'goals_scored', value: 2, points: 8 };
    const bonus = { stat: 'bonus', value: 2, points: 2 };

    const { player } = mapResponse({
      explain: [buildExplainItem(1, 45, goals, bonus)],
      stats: { total_points: 11, bonus: 2 },
      fixture: { stats: [buildStatList('bonus', 'h', 2)] },
    });

    expect(player?.points).toBe(11);
  });

  it('sums both fixtures of a double gameweek', () => {
    const { player } = mapResponse({ explain: [buildExplainItem(1, 50), buildExplainItem(2, 20)] });

    expect(player).toMatchObject({ minutes: 70, fixtures: [{ fixtureId: 1 }, { fixtureId: 2 }] });
  });

  it('keeps the points of an unknown stat', () => {
    const explain = [buildExplainItem(1, 45, { stat: 'nutmegs', value: 3, points: 2 })];

    const { player } = mapResponse({ explain });

    expect(player?.fixtures[0]?.statLines).toContainEqual({ stat: 'other', value: 3, points: 2 });
  });

  it("reads counts that earn no points yet from the fixture's lists", () => {
    const stats = [buildStatList('saves', 'h', 2), buildStatList('defensive_contribution', 'h', 9)];

    const { player } = mapResponse({ fixture: { stats } });

    expect(player?.fixtures[0]).toMatchObject({ saveCount: 2, defensiveActionCount: 9 });
  });

  it('assigns a transferred player to the club that he played for', () => {
    const { player } = mapResponse({ fixture: { stats: [buildStatList('bps', 'a')] } });

    expect(player?.clubId).toBe(2);
  });
});

describe('fixtures', () => {
  it('stays scheduled while it is marked started but nobody has minutes', () => {
    const { fixture } = mapResponse({ explain: [buildExplainItem(1, 0)] });

    expect(fixture).toMatchObject({ state: 'scheduled', minute: null, homeGoals: null });
  });

  it('takes its clock from the player minutes', () => {
    const { fixture } = mapResponse({ explain: [buildExplainItem(1, 37)] });

    expect(fixture).toMatchObject({ state: 'live', minute: 37 });
  });

  it('finishes at the provisional flag', () => {
    const { fixture } = mapResponse({ fixture: { finished_provisional: true, finished: false } });

    expect(fixture?.state).toBe('finished');
  });

  it.each([
    ['a home goal', buildStatList('goals_scored', 'h')],
    ['an away own goal', buildStatList('own_goals', 'a')],
  ])('reads 1-0 from %s while the score fields say 0-0', (_description, statList) => {
    const { fixture } = mapResponse({ fixture: { stats: [statList] } });

    expect(fixture).toMatchObject({ homeGoals: 1, awayGoals: 0 });
  });

  it('uses the score fields when it has no stat lists', () => {
    const { fixture } = mapResponse({ fixture: { stats: null, team_h_score: 2, team_a_score: 1 } });

    expect(fixture).toMatchObject({ homeGoals: 2, awayGoals: 1 });
  });
});

it('accepts the empty response of the pre-season', () => {
  const live = mapLiveData(liveSchema.parse({ elements: {}, fixtures: [] }), 1, []);

  expect(live).toEqual({ gameweek: 1, fixtures: [], playerStats: new Map() });
});
