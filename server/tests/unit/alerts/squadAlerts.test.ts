import { describe, expect, it } from 'vitest';
import {
  createInjuryDetector,
  listReportedPlayers,
} from '../../../src/domain/alerts/injuryAlerts.js';
import { createLineupCheckDetector } from '../../../src/domain/alerts/lineupCheckAlerts.js';
import { createWatchlistDetector } from '../../../src/domain/alerts/watchlistAlerts.js';
import { detectAvailabilityChanges } from '../../../src/domain/ingestion/availability.js';
import type { Player } from '../../../src/domain/season.js';
import { buildAlertLeague } from '../../support/alertScenarios.js';
import { buildTransaction } from '../../support/leagueBuilders.js';
import {
  buildSeasonForSquads,
  buildSquad,
  buildSubstitution,
} from '../../support/lineupBuilders.js';
import { buildPlayer } from '../../support/seasonBuilders.js';

const INJURED = { status: 'injured', chanceOfPlaying: 0 } as const;
const DOUBTFUL = { status: 'doubtful', chanceOfPlaying: 75 } as const;

/** Entry 1's squad, with `changedPlayers` replacing or joining it. */
function indexPlayers(...changedPlayers: Player[]) {
  const { players } = buildSeasonForSquads([buildSquad()]);
  return new Map([...players, ...changedPlayers.map(player => [player.id, player] as const)]);
}

describe('injury', () => {
  function detectInjuries(previous: Player | undefined, player: Player) {
    const previousPlayers = new Map(previous && [[previous.id, previous]]);
    const reportedPlayers = detectAvailabilityChanges(previousPlayers, [player]).flatMap(event =>
      listReportedPlayers(event, indexPlayers(player)),
    );
    return createInjuryDetector(reportedPlayers, 1)(buildAlertLeague())(1);
  }

  function detectFlagChange(previous: Partial<Player>, current: Partial<Player>, id = 113) {
    return detectInjuries(buildPlayer({ id, ...previous }), buildPlayer({ id, ...current }));
  }

  it("gives the game's news of a newly flagged squad member", () => {
    expect(
      detectFlagChange({}, { ...DOUBTFUL, news: 'Knock - 75% chance of playing' }),
    ).toMatchObject([
      {
        title: 'Player 113 is a doubt',
        body: 'Knock – 75% chance of playing.',
        link: 'draftside://team/1/player/113',
      },
    ]);
  });

  it('alerts again when a flag gets worse', () => {
    expect(detectFlagChange(DOUBTFUL, INJURED)).toMatchObject([{ title: 'Player 113 is injured' }]);
  });

  it('alerts when a flag is cleared', () => {
    expect(detectFlagChange(DOUBTFUL, { chanceOfPlaying: 100 })).toMatchObject([
      { title: 'Player 113 is available again' },
    ]);
  });

  it('ignores a partial recovery', () => {
    expect(detectFlagChange(INJURED, DOUBTFUL)).toEqual([]);
  });

  it("ignores another team's player", () => {
    expect(detectFlagChange({}, INJURED, 213)).toEqual([]);
  });

  it('ignores a player who is already injured when he first appears in the feed', () => {
    expect(detectInjuries(undefined, buildPlayer({ id: 113, ...INJURED }))).toEqual([]);
  });
});

describe('lineup check', () => {
  function detectLineupCheck(changedPlayers: Player[], league = buildAlertLeague()) {
    return createLineupCheckDetector(2, indexPlayers(...changedPlayers), '90 minutes')(league)(1);
  }

  it('names each flagged starter and no bench player', () => {
    const alerts = detectLineupCheck([
      buildPlayer({ id: 106, ...INJURED }),
      buildPlayer({ id: 107, ...DOUBTFUL }),
      buildPlayer({ id: 114, ...INJURED }),
    ]);

    expect(alerts).toMatchObject([
      {
        title: 'Lineup check: 2 flagged starters',
        body: 'Your expected lineup has Player 106 (injured) and Player 107 (75% to play). Deadline in 90 minutes.',
      },
    ]);
  });

  it('names an injured starter who was auto-subbed out last gameweek', () => {
    const league = buildAlertLeague([buildSquad({ officialSubs: [buildSubstitution(6, 14)] })]);

    expect(detectLineupCheck([buildPlayer({ id: 106, ...INJURED })], league)).toMatchObject([
      { playerIds: [106] },
    ]);
  });

  it('flags only the injured one of two players who share a name', () => {
    const alerts = detectLineupCheck([
      buildPlayer({ id: 106, name: 'Silva' }),
      buildPlayer({ id: 107, name: 'Silva', ...INJURED }),
    ]);

    expect(alerts).toMatchObject([{ playerIds: [107] }]);
  });

  it('checks a signing in place of the starter whom he replaced', () => {
    const league = {
      ...buildAlertLeague(),
      squadByEntryId: new Map([[1, buildSquad().lineup.playerIds.with(5, 901)]]),
      moves: {
        transactions: [buildTransaction({ inPlayerId: 901, outPlayerId: 106 })],
        trades: [],
      },
    };

    const alerts = detectLineupCheck(
      [106, 901].map(id => buildPlayer({ id, ...INJURED })),
      league,
    );

    expect(alerts).toMatchObject([{ playerIds: [901] }]);
  });
});

describe('watchlist', () => {
  function detectMove(
    previousOwnerEntryId: number | null,
    ownerEntryId: number | null,
    isLocked = false,
  ) {
    const change = { playerId: 901, previousOwnerEntryId, ownerEntryId, isLocked };
    return createWatchlistDetector(
      [change],
      indexPlayers(buildPlayer({ id: 901 })),
      1,
    )(buildAlertLeague())(1);
  }

  it('names the team that picked the player up', () => {
    expect(detectMove(null, 2)).toMatchObject([{ title: 'Player 901 picked up by Team 2' }]);
  });

  it('says that a dropped player is a free agent', () => {
    expect(detectMove(2, null)).toMatchObject([
      { title: 'Player 901 dropped by Team 2', body: "He's a free agent in Test League." },
    ]);
  });

  it('says that a dropped player is locked', () => {
    expect(detectMove(2, null, true)[0]?.body).toContain('locked until the next waivers');
  });

  it('ignores a trade', () => {
    expect(detectMove(2, 3)).toEqual([]);
  });
});
