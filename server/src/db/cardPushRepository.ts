/** Batch reads and writes of the job that updates the live cards. */

import { sql } from 'drizzle-orm';
import type { TeamLink } from '../domain/devices/profile.js';
import type { CardDevice, CardPush } from '../domain/liveCard/cardPushes.js';
import type { Database } from './database.js';
import { queryRows } from './queryRows.js';

export interface CardRecipient extends CardDevice {
  hasSocket: boolean;
  activeEntryId: number | null;
  /** Oldest first. */
  links: Pick<TeamLink, 'season' | 'leagueId' | 'entryId'>[];
}

export interface CardAudience {
  season: number;
  /** False without a gateway, when only sockets can be reached. */
  includesLiveActivities: boolean;
}

function selectReachableLinks({ season, includesLiveActivities }: CardAudience) {
  return sql`
    select devices.id as device_id, league_id
    from devices join team_links using (profile_id)
    where season = ${season} and devices.id in (
      select device_id from device_sockets
      union all
      select device_id from live_card_settings where are_activities_enabled and ${includesLiveActivities})`;
}

function toRecordSet(pushes: readonly CardPush[]) {
  const rows = pushes.map(({ deviceId, event, card, timestamp }) => ({
    deviceId,
    windowId: card.attributes.windowId,
    event,
    lastPush: { card, timestamp },
  }));
  return sql`json_to_recordset(${JSON.stringify(rows)})
    as push("deviceId" uuid, "windowId" text, event text, "lastPush" json)`;
}

/** The leagues in which a device that can be reached has a team, in id order. */
export async function listCardLeagueIds(
  database: Database,
  audience: CardAudience,
): Promise<number[]> {
  const rows = await queryRows<{ leagueId: number }>(
    database,
    sql`
    select distinct league_id as "leagueId" from (${selectReachableLinks(audience)}) as links
    order by league_id`,
  );
  return rows.map(row => row.leagueId);
}

/** The devices that can be reached and have a team, active or not, in one of `leagueIds`. */
export function listCardRecipients(
  database: Database,
  audience: CardAudience,
  leagueIds: readonly number[],
): Promise<CardRecipient[]> {
  return queryRows(
    database,
    sql`
    select id as "deviceId", push_environment as "pushEnvironment", active_entry_id as "activeEntryId",
      exists(select from device_sockets where device_id = devices.id) as "hasSocket",
      array(select json_build_object('season', season, 'leagueId', league_id, 'entryId', entry_id)
        from team_links where profile_id = devices.profile_id order by sequence_number) as links,
      array(select json_build_object('windowId', window_id, 'state', state,
          'updateToken', update_token, 'lastPush', last_push)
        from live_cards where device_id = devices.id) as cards,
      (select json_build_object('pushToStartToken', push_to_start_token,
          'areActivitiesEnabled', are_activities_enabled,
          'areFrequentPushesEnabled', are_frequent_pushes_enabled)
        from live_card_settings where device_id = devices.id) as settings
    from devices
    where id in (select device_id from (${selectReachableLinks(audience)}) as links
      where league_id = any(${sql.param(leagueIds)}))`,
  );
}

/** Stores a card for each start, and resolves to the starts whose device had none for the window. */
export async function claimStarts(
  database: Database,
  starts: readonly CardPush[],
  now: Date,
): Promise<CardPush[]> {
  const rows = await queryRows<{ deviceId: string }>(
    database,
    sql`
    insert into live_cards (device_id, window_id, state, last_push, created_at)
    select "deviceId", "windowId", 'active', "lastPush", ${now} from ${toRecordSet(starts)}
    on conflict do nothing
    returning device_id as "deviceId"`,
  );
  const claimedDeviceIds = new Set(rows.map(row => row.deviceId));
  return starts.filter(start => claimedDeviceIds.has(start.deviceId));
}

export async function saveSentPushes(
  database: Database,
  pushes: readonly CardPush[],
): Promise<void> {
  await database.execute(sql`
    update live_cards
    set state = case when event = 'end' then 'ended' else state end,
      last_push = case when event <> 'end' then "lastPush" end
    from ${toRecordSet(pushes)}
    where device_id = "deviceId" and window_id = "windowId" and state = 'active'`);
}

/** A token that the device has replaced since the push is kept. */
export async function deleteRefusedTokens(
  database: Database,
  pushes: readonly CardPush[],
): Promise<void> {
  const deviceIds = sql.param(pushes.map(push => push.deviceId));
  const tokens = sql.param(pushes.map(push => push.token));
  await database.execute(sql`
    update live_card_settings set push_to_start_token = null where push_to_start_token = any(${tokens})`);
  await database.execute(sql`
    update live_cards set update_token = null
    where device_id = any(${deviceIds}) and update_token = any(${tokens})`);
}

/** True while a poll's alerts are still to be raised, or an alert waits for its first attempt. */
export async function hasAlertBacklog(database: Database, now: Date): Promise<boolean> {
  const rows = await queryRows(
    database,
    sql`
    select from feed_events where processed_at is null and event ->> 'type' = 'liveUpdated'
    union all
    select from alert_log where next_attempt_at <= ${now} and attempt_count = 0
    limit 1`,
  );
  return rows.length > 0;
}
