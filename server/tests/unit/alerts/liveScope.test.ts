import { expect, it } from 'vitest';
import { getLiveScope } from '../../../src/domain/alerts/liveScope.js';
import { buildIncident, buildLiveUpdate, type PollScenario } from '../../support/alertScenarios.js';
import { ABSENT, LEFT_OUT, PLAYED, TO_PLAY } from '../../support/lineupBuilders.js';

it.each<[string, PollScenario]>([
  ['only the clocks advance', {}],
  ["a playing player's points change", { event: { changedPlayerIds: [110] } }],
  [
    'a player comes on while nobody is absent',
    { before: { team: { slots: { 13: LEFT_OUT } } }, event: { changedPlayerIds: [113] } },
  ],
])('visits no league when %s', (_description, scenario) => {
  expect(getLiveScope(buildLiveUpdate(scenario))).toBe('noLeagues');
});

it.each<[string, PollScenario]>([
  ['a goal is scored', { event: { incidents: [buildIncident(110)] } }],
  ['a fixture finishes', { event: { finishedFixtureIds: [1] } }],
  [
    'a fixture is postponed',
    { before: { team: { slots: { 2: TO_PLAY } } }, team: { slots: { 2: [] } } },
  ],
  [
    "a finished player's points are revised",
    { team: { slots: { 10: PLAYED } }, event: { changedPlayerIds: [110] } },
  ],
])('visits every league when %s', (_description, scenario) => {
  expect(getLiveScope(buildLiveUpdate(scenario))).toBe('allLeagues');
});

it('visits only the lineups with an absent starter when a player comes on', () => {
  const update = buildLiveUpdate({
    before: { team: { slots: { 2: ABSENT, 13: LEFT_OUT } } },
    team: { slots: { 2: ABSENT } },
    event: { changedPlayerIds: [113] },
  });

  expect(getLiveScope(update)).toEqual({ absentPlayerIds: [102], appearedPlayerIds: [113] });
});
