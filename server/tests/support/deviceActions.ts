import { randomUUID } from 'node:crypto';
import { invariant } from 'es-toolkit';
import { ENTRY_IDS, LEAGUE_IDS } from '../../dev/simulator/leagues/leagueCatalog.js';
import { RESEND_INTERVAL_SECONDS } from '../../src/domain/accounts/signInLimits.js';
import { requestCodeContract, verifyCodeContract } from '../../src/http/contracts/auth.js';
import { addTeamLinkContract, listTeamLinksContract } from '../../src/http/contracts/teamLinks.js';
import { getWatchlistContract } from '../../src/http/contracts/watchlist.js';
import type { ApiClient, DeviceClient } from './apiClient.js';
import type { TestServer } from './testServer.js';

export function createEmail(): string {
  return `manager-${randomUUID()}@example.com`;
}

export async function registerDeviceWithTeams(
  api: ApiClient,
  entryIds: number[],
): Promise<DeviceClient> {
  const device = await api.registerDevice();
  for (const entryId of entryIds) {
    await device.call(addTeamLinkContract, { body: { entryId } });
  }
  return device;
}

/**
 * Advances the clock past the resend interval, and signs in with the code from the SMTP inbox.
 * The result is the session, and a client that sends its token.
 */
export async function signIn(
  { clock, inbox }: Pick<TestServer, 'clock' | 'inbox'>,
  client: ApiClient,
  email = createEmail(),
) {
  clock.advanceBy(RESEND_INTERVAL_SECONDS * 1000);
  await client.call(requestCodeContract, { body: { email } });
  const session = await client.call(verifyCodeContract, {
    body: { email, code: inbox.getLatestCode(email) },
  });
  return { ...session, ...client.withHeaders({ authorization: `Bearer ${session.token}` }) };
}

export async function listLinkedEntryIds(client: ApiClient): Promise<number[]> {
  const { teamLinks } = await client.call(listTeamLinksContract);
  return teamLinks.map(link => link.entryId);
}

export async function listWatchedPlayerIds(client: ApiClient): Promise<number[]> {
  const { items } = await client.call(getWatchlistContract);
  return items.map(item => item.playerId);
}

/** A player whom the first team of the head-to-head league owns. */
export function selectWatchTarget({ feed }: TestServer) {
  const [player] = feed.getSquad(ENTRY_IDS.headToHead);
  invariant(player, `Entry ${ENTRY_IDS.headToHead} has no squad`);
  return { leagueId: LEAGUE_IDS.headToHead, playerId: player.id };
}
