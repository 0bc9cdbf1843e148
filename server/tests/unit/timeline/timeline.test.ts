import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { LiveObservation } from '../../../src/domain/feedEvents.js';
import type { StatLine } from '../../../src/domain/season.js';
import { buildTimeline } from '../../../src/domain/timeline/timeline.js';
import { buildMatch } from '../../support/leagueBuilders.js';
import {
  ABSENT,
  buildMatchup,
  buildSeasonForSquads,
  buildSquad,
  buildSubstitution,
  getPlayerIdAtSlot,
  LEFT_OUT,
  PLAYING,
  TO_PLAY,
  type Appearance,
  type SquadOptions,
} from '../../support/lineupBuilders.js';

const APPEARANCE_LINE: StatLine = { stat: 'minutes', value: 30, points: 1 };
const GOAL_LINE: StatLine = { stat: 'goals', value: 1, points: 5 };

interface Poll {
  team?: SquadOptions['slots'];
  opponent?: SquadOptions['slots'];
}

function buildAppearance(...statLines: StatLine[]): Appearance {
  return { ...PLAYING, statLines, points: sumBy(statLines, line => line.points) };
}

const ON_PITCH = buildAppearance(APPEARANCE_LINE);
const SCORER = buildAppearance(APPEARANCE_LINE, GOAL_LINE);

function getPollTime(pollIndex: number): string {
  return new Date(Date.UTC(2026, 7, 22, 14, pollIndex)).toISOString();
}

function buildSquads({ team, opponent }: Poll) {
  return [team, opponent].map((slots, index) =>
    buildSquad({ entryId: index + 1, slots, otherSlots: TO_PLAY }),
  );
}

function buildObservation(poll: Poll, pollIndex: number): LiveObservation {
  const members = buildSquads(poll).flatMap(squad => squad.members);
  return {
    observedAt: getPollTime(pollIndex),
    fixtures: members.flatMap(member => member.fixtures),
    changedPlayerStats: members.map(member => member.stats),
  };
}

function buildHistory(polls: Poll[]) {
  const { players } = buildSeasonForSquads(buildSquads({}));
  return { gameweek: 1, players, observations: polls.map(buildObservation) };
}

function listItems(polls: Poll[], officialSubs: SquadOptions['officialSubs'] = null) {
  const { team, opponent } = polls.at(-1) ?? {};
  const current = buildMatchup(
    { slots: team, otherSlots: TO_PLAY, officialSubs },
    { slots: opponent, otherSlots: TO_PLAY },
  );
  const lineups = buildSquads({}).map(squad => squad.lineup);
  return buildTimeline(buildHistory(polls), { matches: [buildMatch()], lineups }, current);
}

describe('buildTimeline', () => {
  it('lists each points change with its time and the running score', () => {
    const items = listItems([
      {},
      { team: { 6: ON_PITCH }, opponent: { 6: ON_PITCH } },
      { team: { 6: ON_PITCH }, opponent: { 6: SCORER } },
    ]);

    expect(items).toMatchObject([
      { seenAt: getPollTime(1), entryId: 1, kind: 'minutes', teamScore: 1, opponentScore: 0 },
      { seenAt: getPollTime(1), entryId: 2, kind: 'minutes', teamScore: 1, opponentScore: 1 },
      { seenAt: getPollTime(2), entryId: 2, kind: 'goals', teamScore: 1, opponentScore: 6 },
    ]);
  });

  it('gives no time to points scored before the first observation', () => {
    const items = listItems([{ team: { 6: SCORER } }]);

    expect(items).toMatchObject([
      { seenAt: null, points: 1 },
      { seenAt: null, points: 5 },
    ]);
  });

  it('marks a withdrawn goal as a reversal', () => {
    const items = listItems([{ team: { 6: SCORER } }, { team: { 6: ON_PITCH } }]);

    expect(items.at(-1)).toMatchObject({ kind: 'goals', isReversal: true, value: 0, points: -5 });
  });

  it('does not mark a card as a reversal', () => {
    const booked = buildAppearance(APPEARANCE_LINE, { stat: 'yellowCards', value: 1, points: -1 });

    const items = listItems([{ team: { 6: ON_PITCH } }, { team: { 6: booked } }]);

    expect(items.at(-1)).toMatchObject({ kind: 'yellowCards', isReversal: false, points: -1 });
  });

  it('omits the points of a bench player', () => {
    expect(listItems([{}, { team: { 13: SCORER } }])).toEqual([]);
  });

  it("adds a substitute's points at the whistle that makes him count", () => {
    const afterWhistle = { team: { 6: ABSENT, 13: SCORER } };

    const items = listItems([{ team: { 6: LEFT_OUT, 13: SCORER } }, afterWhistle, afterWhistle]);

    expect(items).toMatchObject([
      {
        seenAt: getPollTime(1),
        kind: 'autoSub',
        player: { id: getPlayerIdAtSlot(13) },
        replacedPlayer: { id: getPlayerIdAtSlot(6) },
        points: 6,
      },
    ]);
  });

  it('undoes an auto-sub when an earlier bench player appears', () => {
    const items = listItems([
      { team: { 6: ABSENT, 14: SCORER } },
      { team: { 6: ABSENT, 13: ON_PITCH, 14: SCORER } },
    ]);

    expect(items.slice(1)).toMatchObject([
      { kind: 'autoSub', isReversal: true, points: -6, teamScore: 0 },
      { kind: 'autoSub', isReversal: false, points: 1, teamScore: 1 },
    ]);
  });

  it('ends on the official subs', () => {
    const polls = [{ team: { 6: ABSENT, 13: ON_PITCH, 14: SCORER } }];

    const items = listItems(polls, [buildSubstitution(6, 14)]);

    expect(items.at(-1)).toMatchObject({ player: { id: getPlayerIdAtSlot(14) }, teamScore: 6 });
  });

  it('pairs each substitute with the starter that he officially replaced', () => {
    const polls = [{ team: { 6: ABSENT, 7: ABSENT, 13: ON_PITCH, 14: SCORER } }];

    const items = listItems(polls, [buildSubstitution(7, 13), buildSubstitution(6, 14)]);

    expect(items).toMatchObject([
      { player: { id: getPlayerIdAtSlot(13) }, replacedPlayer: { id: getPlayerIdAtSlot(7) } },
      { player: { id: getPlayerIdAtSlot(14) }, replacedPlayer: { id: getPlayerIdAtSlot(6) } },
    ]);
  });

  it('removes the points of a fixture that leaves the gameweek', () => {
    const items = listItems([{ team: { 6: SCORER } }, { team: { 6: [] } }]);

    expect(items.map(item => item.points)).toEqual([1, 5, -1, -5]);
  });
});
