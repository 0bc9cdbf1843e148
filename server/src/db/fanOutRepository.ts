/** Batch reads for alert fan-out. They are plain SQL because Drizzle's row mapping would dominate. */

import { sql, type SQL } from 'drizzle-orm';
import type { Follower } from '../domain/alerts/addressing.js';
import type { SquadMoves } from '../domain/alerts/detector.js';
import type { AutoSubCondition } from '../domain/alerts/liveScope.js';
import { STARTER_COUNT } from '../domain/league.js';
import type { IsoInstant } from '../domain/season.js';
import type { Database } from './database.js';
import { selectGameweek, type LeagueKey } from './leagueRepository.js';
import { queryRows } from './queryRows.js';
import { leagues } from './schema/leagues.js';

interface DeviceKey {
  deviceId: string;
  dedupeKey: string;
}

function selectFollowers(database: Database, season: number, condition: SQL): Promise<Follower[]> {
  return queryRows(
    database,
    sql`
    select devices.id as "deviceId", link.profile_id as "profileId", time_zone as "timeZone", prefs,
      league_id as "leagueId", entry_id as "entryId", team_name as "teamName",
      (extract(epoch from added_at) * 1000)::float8 as "linkedAtMs",
      (select count(*) > 1 from team_links other
        where other.profile_id = link.profile_id and other.season = link.season) as "hasSeveralTeams"
    from team_links link
    join profiles on profiles.id = link.profile_id
    join devices on devices.profile_id = link.profile_id
    where season = ${season} and ${condition}
    order by link.sequence_number`,
  );
}

export function listFollowers(database: Database, season: number, leagueIds: readonly number[]) {
  return selectFollowers(database, season, sql`league_id = any(${sql.param(leagueIds)})`);
}

/** The devices' links to the leagues after `leagueId`. */
export function listLaterFollowers(
  database: Database,
  { season, leagueId }: LeagueKey,
  deviceIds: readonly string[],
) {
  const condition = sql`devices.id = any(${sql.param(deviceIds)}) and league_id > ${leagueId}`;
  return selectFollowers(database, season, condition);
}

/** One item for each of the device's teams. */
export function listDeviceFollowers(database: Database, season: number, deviceId: string) {
  return selectFollowers(database, season, sql`devices.id = ${deviceId}`);
}

/** The league's watch items that existed at `instant`. */
export function listLeagueWatchItems(
  database: Database,
  { season, leagueId }: LeagueKey,
  instant: IsoInstant,
): Promise<{ profileId: string; playerId: number }[]> {
  return queryRows(
    database,
    sql`
    select profile_id as "profileId", player_id as "playerId" from watch_items
    where season = ${season} and league_id = ${leagueId} and created_at <= ${instant}`,
  );
}

/** The followed leagues with a lineup that meets `condition`, in id order. */
export async function listAutoSubLeagueIds(
  database: Database,
  { season, gameweek }: { season: number; gameweek: number },
  condition: AutoSubCondition,
): Promise<number[]> {
  const rows = await queryRows<{ leagueId: number }>(
    database,
    sql`
    select distinct league_id as "leagueId" from lineups
    where season = ${season} and gameweek = ${gameweek}
      and league_id in (select league_id from team_links where season = ${season})
      and player_ids[${STARTER_COUNT + 1}:] && ${sql.param(condition.appearedPlayerIds)}
      and player_ids[:${STARTER_COUNT}] && ${sql.param(condition.absentPlayerIds)}
    order by league_id`,
  );
  return rows.map(row => row.leagueId);
}

/** Each league's transactions and trades for `gameweek`, by league id. */
export async function listSquadMoves(
  database: Database,
  { season, gameweek }: { season: number; gameweek: number },
  leagueIds: readonly number[],
): Promise<ReadonlyMap<number, SquadMoves>> {
  const path = `$[*] ? (@.gameweek == ${gameweek})`;
  const rows = await queryRows<SquadMoves & { leagueId: number }>(
    database,
    sql`
    select league_id as "leagueId",
      ${selectGameweek(leagues.transactions, gameweek)} as transactions,
      jsonb_path_query_array(trades::jsonb, ${path}) as trades
    from leagues where season = ${season} and league_id = any(${sql.param(leagueIds)})`,
  );
  return new Map(rows.map(row => [row.leagueId, row]));
}

/** The subset of `keys` that is in the alert log. */
export function filterLoggedKeys(database: Database, keys: DeviceKey[]): Promise<DeviceKey[]> {
  return queryRows(
    database,
    sql`
    select "deviceId", "dedupeKey"
    from json_to_recordset(${JSON.stringify(keys)}) as keys("deviceId" uuid, "dedupeKey" text)
    join alert_log on device_id = "deviceId" and dedupe_key = "dedupeKey"`,
  );
}
