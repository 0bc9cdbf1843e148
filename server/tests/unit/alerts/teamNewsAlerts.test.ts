import { describe, expect, it } from 'vitest';
import { createKickoffNewsDetector } from '../../../src/domain/alerts/teamNewsAlerts.js';
import { getGameweekProgress } from '../../../src/domain/scoring/gameweekProgress.js';
import { buildAlertLeague, detectLiveAlerts, getFixtureId } from '../../support/alertScenarios.js';
import {
  ABSENT,
  buildSeasonForSquads,
  buildSquad,
  getPlayerIdAtSlot,
  LEFT_OUT,
  PLAYING,
  TO_PLAY,
  type Appearance,
  type SquadOptions,
} from '../../support/lineupBuilders.js';

describe('before a kickoff', () => {
  const kickoffAt = '2026-08-23T15:30:00.000Z';
  const inSlot = { ...TO_PLAY, kickoffAt };

  function detectKickoffNews(slots: SquadOptions['slots']) {
    const squads = [buildSquad({ slots })];
    const progress = getGameweekProgress(buildSeasonForSquads(squads), 1);
    return createKickoffNewsDetector(progress, kickoffAt, '60 minutes')(buildAlertLeague(squads))(
      1,
    );
  }

  it("lists the team's players in that slot", () => {
    expect(detectKickoffNews({ 2: inSlot, 13: inSlot })).toMatchObject([
      { body: 'No flags on Player 102 and Player 113 (bench).', playerIds: [102, 113] },
    ]);
  });

  it('covers a slot with only bench players', () => {
    expect(detectKickoffNews({ 13: inSlot })).toMatchObject([{ playerIds: [113] }]);
  });

  it("skips a slot with none of the team's players", () => {
    expect(detectKickoffNews({})).toEqual([]);
  });
});

describe("once a fixture's starters are known", () => {
  function detectLeftOut(slot: number, appearance: Appearance) {
    return detectLiveAlerts({
      team: { slots: { [slot]: appearance } },
      event: { lineupsConfirmedFixtureIds: [getFixtureId(getPlayerIdAtSlot(slot))] },
    });
  }

  it('names a starter with no start and no minutes, and his replacement', () => {
    expect(detectLeftOut(2, LEFT_OUT)).toMatchObject([
      {
        kind: 'teamNews',
        title: "Player 102 isn't starting",
        body: "Player 113 comes in if he doesn't play.",
      },
    ]);
  });

  it.each([
    ['a starter who is playing', 2, PLAYING],
    ['a bench player', 13, LEFT_OUT],
    ['a fixture that has already finished', 2, ABSENT],
  ])('ignores %s', (_description, slot, appearance) => {
    expect(detectLeftOut(slot, appearance)).toEqual([]);
  });
});
