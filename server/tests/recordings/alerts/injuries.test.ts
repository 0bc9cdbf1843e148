import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { listAlerts } from '../../support/alertActions.js';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import { readMatchups } from '../../support/recordedGameweek.js';
import { startReplayServer, type ReplayServer } from '../../support/replayServer.js';

const LEAGUE_ID = 54697;
const FULL_CHANCE = 100;

const bootstrapSchema = z.object({
  elements: z.array(z.object({ id: z.int(), chance_of_playing_next_round: z.int().nullable() })),
});
const ownersSchema = z.object({
  element_status: z.array(z.object({ element: z.int(), owner: z.int().nullable() })),
});

function readChances({ feed }: ReplayServer): Map<number, number> {
  const { elements } = bootstrapSchema.parse(feed.readJson('/bootstrap-static'));
  return new Map(elements.map(item => [item.id, item.chance_of_playing_next_round ?? FULL_CHANCE]));
}

function isReportedChange(previousChance = FULL_CHANCE, chance = FULL_CHANCE): boolean {
  return chance < previousChance || (chance === FULL_CHANCE && previousChance < FULL_CHANCE);
}

/** Replays to the end. The result has "entryId playerId" for each change to report to an owner. */
async function replayChanceChanges(server: ReplayServer): Promise<string[]> {
  const labels: string[] = [];
  let previousChances = readChances(server);
  while (await server.stepSnapshot()) {
    const chances = readChances(server);
    const owners = ownersSchema.parse(server.feed.readJson(`/league/${LEAGUE_ID}/element-status`));
    for (const { element, owner } of owners.element_status) {
      if (owner !== null && isReportedChange(previousChances.get(element), chances.get(element))) {
        labels.push(`${owner} ${element}`);
      }
    }
    previousChances = chances;
  }
  return labels;
}

it("alerts each owner once when a player's chance of playing falls or his flag clears", async () => {
  const server = await startReplayServer(['2026-27-gw17-h2h-lifecycle']);
  onTestFinished(server.stop);
  const teams = await Promise.all(
    readMatchups(server, LEAGUE_ID, 17).map(async ({ entryId }) => ({
      entryId,
      device: await registerDeviceWithTeams(server.api, [entryId]),
    })),
  );

  const expectedLabels = await replayChanceChanges(server);

  const labels = await Promise.all(
    teams.map(async ({ entryId, device }) =>
      (await listAlerts(device, 'injury')).map(alert => [entryId, ...alert.playerIds].join(' ')),
    ),
  );
  expect(expectedLabels).not.toEqual([]);
  expect(labels.flat().sort()).toEqual(expectedLabels.sort());
});
