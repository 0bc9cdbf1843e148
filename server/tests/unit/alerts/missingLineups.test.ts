import { describe, expect, it } from 'vitest';
import { buildIncident, detectLiveAlerts } from '../../support/alertScenarios.js';
import { ABSENT, LEFT_OUT, PLAYED } from '../../support/lineupBuilders.js';

const GOAL_EVENT = { incidents: [buildIncident(110)] };

describe.each([
  ['head-to-head', { missingEntryId: 2 }],
  ['classic', { missingEntryId: 2, matches: [] }],
])("while another team's lineup is missing in a %s league", (_scoring, scenario) => {
  it("a goal alerts with the team's score alone", () => {
    const alerts = detectLiveAlerts({ ...scenario, event: GOAL_EVENT });

    expect(alerts).toMatchObject([{ kind: 'goal', body: "You're on 11 points." }]);
  });

  it('an auto-sub alerts', () => {
    const alerts = detectLiveAlerts({
      ...scenario,
      before: { team: { slots: { 2: LEFT_OUT } } },
      team: { slots: { 2: ABSENT } },
    });

    expect(alerts).toMatchObject([{ kind: 'autoSub' }]);
  });

  it("the team's last whistle announces no result", () => {
    const alerts = detectLiveAlerts({
      ...scenario,
      before: { team: {} },
      team: { otherSlots: PLAYED },
    });

    expect(alerts).toEqual([]);
  });
});

it("raises nothing while the team's own lineup is missing", () => {
  expect(detectLiveAlerts({ missingEntryId: 1, event: GOAL_EVENT })).toEqual([]);
});
