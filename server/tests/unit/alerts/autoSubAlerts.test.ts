import { describe, expect, it } from 'vitest';
import { createSettlementDetector } from '../../../src/domain/alerts/liveAlerts.js';
import { getGameweekProgress } from '../../../src/domain/scoring/gameweekProgress.js';
import { buildAlertLeague, detectLiveAlerts } from '../../support/alertScenarios.js';
import {
  ABSENT,
  buildSeasonForSquads,
  buildSquad,
  buildSubstitution,
  LEFT_OUT,
  PLAYED,
  TO_PLAY,
  type SquadOptions,
} from '../../support/lineupBuilders.js';

type Slots = SquadOptions['slots'];

function detectTeamChange(previousSlots: Slots, slots: Slots) {
  return detectLiveAlerts({ before: { team: { slots: previousSlots } }, team: { slots } });
}

function detectSettlement(team: SquadOptions) {
  const squads = [buildSquad(team)];
  const progress = getGameweekProgress(buildSeasonForSquads(squads, { isSettled: true }), 1);
  return createSettlementDetector(progress)(buildAlertLeague(squads, []))(1);
}

it("alerts when the starter's fixture ends without him", () => {
  expect(detectTeamChange({ 2: LEFT_OUT, 13: PLAYED }, { 2: ABSENT, 13: PLAYED })).toMatchObject([
    {
      kind: 'autoSub',
      title: 'Auto-sub: Player 113 on for Player 102',
      body: 'Player 113 brings 2 points. You lead 12–11 with 10 left to play.',
      playerIds: [113, 102],
    },
  ]);
});

it('does not alert a provisional sub', () => {
  const bench = { 13: TO_PLAY, 14: TO_PLAY, 15: TO_PLAY };

  expect(detectTeamChange({ 2: LEFT_OUT, ...bench }, { 2: ABSENT, ...bench })).toEqual([]);
});

it('does not alert a sub that already counted', () => {
  expect(detectTeamChange({ 2: ABSENT }, { 2: ABSENT, 13: PLAYED })).toEqual([]);
});

it("names the opponent in the opponent's sub", () => {
  const alerts = detectLiveAlerts({
    before: { opponent: { slots: { 2: LEFT_OUT } } },
    opponent: { slots: { 2: ABSENT } },
  });

  expect(alerts).toMatchObject([
    { title: 'Auto-sub for Team 2: Player 213 on for Player 202', isAboutOpponent: true },
  ]);
});

it('corrects the sub when an earlier bench player takes over', () => {
  const [original] = detectTeamChange({ 2: LEFT_OUT, 13: TO_PLAY }, { 2: ABSENT, 13: TO_PLAY });

  expect(detectTeamChange({ 2: ABSENT, 13: TO_PLAY }, { 2: ABSENT })).toMatchObject([
    {
      kind: 'correction',
      title: 'Auto-sub changed: Player 113 on for Player 102',
      original: { kind: 'autoSub', eventKey: original?.eventKey },
    },
  ]);
});

it('announces only the new substitute when a second absence reshuffles the pairs', () => {
  expect(detectTeamChange({ 2: LEFT_OUT, 6: ABSENT }, { 2: ABSENT, 6: ABSENT })).toMatchObject([
    { kind: 'autoSub', playerIds: [114, 102] },
  ]);
});

describe('at settlement', () => {
  it('ignores official pairs that give the same eleven', () => {
    const officialSubs = [buildSubstitution(6, 14), buildSubstitution(7, 13)];

    expect(detectSettlement({ slots: { 6: ABSENT, 7: ABSENT }, officialSubs })).toEqual([]);
  });

  it('corrects a sub whose official incoming player differs', () => {
    const officialSubs = [buildSubstitution(6, 14)];

    expect(detectSettlement({ slots: { 6: ABSENT }, officialSubs })).toMatchObject([
      { kind: 'correction', playerIds: [114, 106] },
    ]);
  });
});
