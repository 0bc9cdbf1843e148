import { memoize, sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { listAlerts } from '../../support/alertActions.js';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import { listExpectedLabels } from '../../support/expectedAlerts.js';
import { readOfficialScores, readPicks } from '../../support/officialResults.js';
import {
  createPlayerReader,
  readMatchups,
  type RecordedPlayer,
} from '../../support/recordedGameweek.js';
import { startReplayServer, type ReplayServer } from '../../support/replayServer.js';

interface Recording {
  name: string;
  gameweek: number;
  leagueIds: number[];
  /** The final snapshot is days after the one before it, so it counts as the end of an outage. */
  endsWithOutage?: boolean;
}

type Alert = Awaited<ReturnType<typeof listAlerts>>[number];

const CLASSIC_FULL: Recording = {
  name: '2026-27-gw16-classic-full',
  gameweek: 16,
  leagueIds: [6821],
};
const SATURDAY: Recording = {
  name: '2026-27-gw16-saturday',
  gameweek: 16,
  leagueIds: [6821, 54697],
  endsWithOutage: true,
};
const H2H_LIFECYCLE: Recording = {
  name: '2026-27-gw17-h2h-lifecycle',
  gameweek: 17,
  leagueIds: [54697],
};

const gameSchema = z.object({ current_event: z.int() });

/** Polls each snapshot twice: the repeat confirms withdrawals and must raise nothing else. */
async function stepSnapshot(server: ReplayServer): Promise<boolean> {
  const [time] = server.feed.listUpcomingSnapshotTimes();
  if (time === undefined) {
    return false;
  }
  server.clock.setTime(time);
  for (const jobName of ['pollGame', 'syncFollowedLeagues', 'pollGame', 'raiseAlerts']) {
    await server.runJob(jobName);
  }
  return true;
}

function registerTeams(server: ReplayServer, { leagueIds, gameweek }: Recording) {
  const matchups = leagueIds.flatMap(leagueId =>
    readMatchups(server, leagueId, gameweek).map(matchup => ({ ...matchup, leagueId })),
  );
  return Promise.all(
    matchups.map(async matchup => {
      const registerDevice = () => registerDeviceWithTeams(server.api, [matchup.entryId]);
      return { ...matchup, devices: [await registerDevice(), await registerDevice()] as const };
    }),
  );
}

function readLineup(server: ReplayServer, entryId: number, gameweek: number): number[] {
  return sortBy(readPicks(server, entryId, gameweek).picks, ['position']).map(pick => pick.element);
}

/** The alerts that match events raise, in the format of `listExpectedLabels`. */
function listMatchEventLabels(alerts: Alert[], players: RecordedPlayer[]): string[] {
  return alerts
    .filter(alert => /:(goal|assist|cleanSheet|autoSub|teamNews:starters):/.test(alert.dedupeKey))
    .map(({ kind, playerIds: [playerId] }) => {
      const clubId = players.find(player => player.id === playerId)?.clubId;
      return [kind, kind === 'cleanSheet' ? clubId : playerId].join(' ');
    });
}

async function replayWithFollowers(server: ReplayServer, recording: Recording) {
  const { gameweek } = recording;
  const teams = await registerTeams(server, recording);
  await server.runJobs();
  while (gameSchema.parse(server.feed.readJson('/game')).current_event < gameweek) {
    await stepSnapshot(server);
  }
  const teamsWithLineups = teams.map(team => ({
    ...team,
    lineups: [team.entryId, team.opponentEntryId ?? []]
      .flat()
      .map(entryId => readLineup(server, entryId, gameweek)),
  }));
  const readPlayers = createPlayerReader(server, gameweek);
  const players = readPlayers();
  const snapshots = [players];
  while (await stepSnapshot(server)) {
    snapshots.push(readPlayers());
  }
  const reportedSnapshots = recording.endsWithOutage ? snapshots.slice(0, -1) : snapshots;

  return Promise.all(
    teamsWithLineups.map(async ({ devices, lineups, leagueId, entryId, opponentEntryId }) => {
      const alerts = await listAlerts(devices[0]);
      return {
        alerts,
        secondDeviceAlerts: await listAlerts(devices[1]),
        labels: listMatchEventLabels(alerts, players),
        expectedLabels: listExpectedLabels(reportedSnapshots, lineups),
        officialOutcome: describeOutcome(
          readOfficialScores(server, leagueId, gameweek),
          entryId,
          opponentEntryId,
        ),
      };
    }),
  );
}

function describeOutcome(
  scores: Map<number, number>,
  entryId: number,
  opponentEntryId?: number,
): RegExp {
  const score = scores.get(entryId) ?? 0;
  if (opponentEntryId === undefined) {
    const rank = [...scores.values()].filter(otherScore => otherScore > score).length + 1;
    return new RegExp(`: ${rank}.. of ${scores.size} `);
  }
  const margin = score - (scores.get(opponentEntryId) ?? 0);
  if (margin === 0) {
    return /you drew/;
  }
  return margin > 0 ? /you beat/ : /you lost/;
}

/** Replays the recording once, with two devices per team. */
const replayRecording = memoize(async (recording: Recording) => {
  const server = await startReplayServer([recording.name]);
  try {
    return await replayWithFollowers(server, recording);
  } finally {
    await server.stop();
  }
});

describe.each([CLASSIC_FULL, SATURDAY, H2H_LIFECYCLE])('$name', recording => {
  it('alerts each team of every match event in the raw snapshots, exactly once', async () => {
    const teams = await replayRecording(recording);

    expect(teams.flatMap(team => team.expectedLabels).length).toBeGreaterThan(teams.length);
    expect(teams.map(team => team.labels.toSorted())).toEqual(
      teams.map(team => team.expectedLabels.toSorted()),
    );
  });

  it("gives a team's two devices the same alerts", async () => {
    const listKeys = (alerts: Alert[]) => alerts.map(alert => alert.dedupeKey);

    for (const team of await replayRecording(recording)) {
      expect(listKeys(team.secondDeviceAlerts)).toEqual(listKeys(team.alerts));
    }
  });

  it('alerts full time once, and ends on the official result', async () => {
    for (const { alerts, officialOutcome } of await replayRecording(recording)) {
      expect(alerts.filter(alert => alert.kind === 'fullTime')).toHaveLength(1);
      expect(alerts.findLast(alert => alert.dedupeKey.includes(':fullTime:'))?.title).toMatch(
        officialOutcome,
      );
    }
  });
});

it.each([CLASSIC_FULL, H2H_LIFECYCLE])(
  '$name: alerts the processed waivers once',
  async recording => {
    for (const { alerts } of await replayRecording(recording)) {
      expect(alerts.filter(alert => alert.kind === 'waiversProcessed')).toHaveLength(1);
    }
  },
);
