import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../../src/domain/durations.js';
import { AVERAGE_ENTRY_ID } from '../../../src/domain/league.js';
import { buildIncident, detectLiveAlerts } from '../../support/alertScenarios.js';
import { buildMatch } from '../../support/leagueBuilders.js';
import { ABSENT, PLAYED, PLAYING, TO_PLAY } from '../../support/lineupBuilders.js';

const SCORING_TEAM = { slots: { 10: { ...PLAYING, points: 5 } } };
const GOAL_EVENT = { incidents: [buildIncident(110)] };

describe('titles', () => {
  it.each([
    ['Goal! Player 110 +4', buildIncident(110)],
    ['Goal! Player 102 +6', buildIncident(102)],
    ['Goal! Player 110 again +4', buildIncident(110, { count: 2 })],
    ['Hat-trick! Player 110 +4', buildIncident(110, { count: 3 })],
    ['Assist! Player 106 +3', buildIncident(106, { stat: 'assists' })],
    ['Goal withdrawn: Player 110 −4', buildIncident(110, { change: 'withdrawn' })],
    ['Player 210 scores for Team 2', buildIncident(210)],
    ['Player 206 assists for Team 2', buildIncident(206, { stat: 'assists' })],
    ["Team 2 lose Player 210's goal", buildIncident(210, { change: 'withdrawn' })],
  ])('%s', (title, incident) => {
    expect(detectLiveAlerts({ event: { incidents: [incident] } })).toMatchObject([{ title }]);
  });
});

describe('bodies', () => {
  it.each([
    ['You lead Team 2 15–11.', {}],
    ["You're level with Team 2 at 15–15.", { opponent: SCORING_TEAM }],
    ["You're 1st this week on 15 points.", { matches: [] }],
    ['You lead the league average 15–13.', { matches: [buildMatch({ entryB: AVERAGE_ENTRY_ID })] }],
    [
      'You trail 11–15 with 11 left to play.',
      { team: {}, opponent: SCORING_TEAM, event: { incidents: [buildIncident(210)] } },
    ],
  ])('%s', (body, scenario) => {
    const alerts = detectLiveAlerts({ team: SCORING_TEAM, event: GOAL_EVENT, ...scenario });

    expect(alerts).toMatchObject([{ body }]);
  });
});

it("ignores a bench player's goal", () => {
  expect(detectLiveAlerts({ event: { incidents: [buildIncident(113)] } })).toEqual([]);
});

it('alerts the goal of a substitute who counts', () => {
  const alerts = detectLiveAlerts({
    team: { slots: { 2: ABSENT } },
    event: { incidents: [buildIncident(113)] },
  });

  expect(alerts).toMatchObject([{ kind: 'goal', playerIds: [113] }]);
});

it('does not alert points that come with no goal or assist', () => {
  const alerts = detectLiveAlerts({
    team: SCORING_TEAM,
    before: { team: {} },
    event: { changedPlayerIds: [110] },
  });

  expect(alerts).toEqual([]);
});

describe('after an outage', () => {
  /** Four goals in fixtures that kicked off during the outage and have reached `minutes`. */
  function listSilentFlags(minutes: number): boolean[] {
    const incidents = [107, 108, 109, 110].map(playerId => buildIncident(playerId));
    const alerts = detectLiveAlerts({
      before: { team: { otherSlots: TO_PLAY } },
      team: { otherSlots: { ...PLAYING, minutes } },
      event: { incidents, observationGapMs: HOUR_MS },
    });
    return alerts.map(alert => alert.isSilent === true);
  }

  it('of an hour, lists every goal and pushes three', () => {
    expect(listSilentFlags(45)).toEqual([false, false, false, true]);
  });

  it('of an hour, pushes every goal of fixtures that have just kicked off', () => {
    expect(listSilentFlags(10)).toEqual([false, false, false, false]);
  });

  it('of four hours, reports only the fixtures that are still in play', () => {
    const alerts = detectLiveAlerts({
      team: { slots: { 11: PLAYED } },
      event: { incidents: [buildIncident(110), buildIncident(111)], observationGapMs: 4 * HOUR_MS },
    });

    expect(alerts).toMatchObject([{ playerIds: [110] }]);
  });
});
