import { expect, it } from 'vitest';
import { AVERAGE_ENTRY_ID } from '../../../src/domain/league.js';
import { detectLiveAlerts } from '../../support/alertScenarios.js';
import { buildMatch } from '../../support/leagueBuilders.js';
import { ABSENT, buildFinishedTeam, TO_PLAY } from '../../support/lineupBuilders.js';

const OPPONENT = buildFinishedTeam(54);

function detectRevision(previousScore: number, score: number) {
  return detectLiveAlerts({
    before: { team: buildFinishedTeam(previousScore) },
    team: buildFinishedTeam(score),
    opponent: OPPONENT,
  });
}

it.each([
  ['Full time: you beat Team 2 63–54', 63, [buildMatch()]],
  ['Full time: you drew with Team 2 54–54', 54, [buildMatch()]],
  ['Full time: you lost to Team 2 40–54', 40, [buildMatch()]],
  ['Full time: you beat the league average 63–58', 63, [buildMatch({ entryB: AVERAGE_ENTRY_ID })]],
  ['Full time: 2nd of 2 this week with 40 points', 40, []],
])('%s', (title, score, matches) => {
  const alerts = detectLiveAlerts({
    before: { team: {} },
    team: buildFinishedTeam(score),
    opponent: OPPONENT,
    matches,
  });

  expect(alerts).toMatchObject([{ kind: 'fullTime', title }]);
});

it('waits for a bench player who can still come in', () => {
  const team = { ...buildFinishedTeam(0), slots: { 2: ABSENT, 13: TO_PLAY } };

  const alerts = detectLiveAlerts({ before: { opponent: {} }, team, opponent: OPPONENT });

  expect(alerts).toEqual([]);
});

it('corrects a result that revised points have changed', () => {
  expect(detectRevision(55, 54)).toMatchObject([
    {
      kind: 'correction',
      title: 'Result changed: you drew with Team 2 54–54',
      original: { kind: 'fullTime' },
    },
  ]);
});

it('does not correct a revised score with the same result', () => {
  expect(detectRevision(56, 55)).toEqual([]);
});
