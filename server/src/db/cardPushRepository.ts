/** Batch reads and writes of the job that updates the live cards. */

import { sql } from 'drizzle-orm';
import type { TeamLink } from '../domain/devices/profile.js';
import type { CardDevice, CardPush } from '../domain/liveCard/cardPushes.js';
import type { Database } from './database.js';
import { queryRows } from './queryRows.js';

interface CardRecipient extends CardDevice {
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
  { season, includesLiveActivities }: CardAudience,
): Promise<number[]> {
  const rows = await queryRows<{ leagueId: number }>(
    database,
    sql`
    select distinct league_id as "leagueId"
    from devices join team_links using (profile_id)
    where season = ${season} and devices.id in (
      select device_id from device_sockets
      union all
      select device_id from live_card_settings
      where are_activities_enabled and ${includesLiveActivities})
    order by league_id`,
  );
  return rows.map(row => row.leagueId);
}

/** The devices that can be reached and have a team, active or not, in one of `leagueIds`. */
export function listCardRecipients(
  database: Database,
  { season, includesLiveActivities }: CardAudience,
  leagueIds: readonly number[],
): Promise<CardRecipient[]> {
  // Materialising the batch's devices first keeps the planner from scanning all sockets and settings.
  return queryRows(
    database,
    sql`
    with candidates as materialized (
      select id, profile_id, push_environment, active_entry_id,
        (select count(*) > 0 from device_sockets where device_id = devices.id) as has_socket,
        (select json_build_object('pushToStartToken', push_to_start_token,
            'areActivitiesEnabled', are_activities_enabled,
            'areFrequentPushesEnabled', are_frequent_pushes_enabled)
          from live_card_settings where device_id = devices.id and ${includesLiveActivities}) as settings
      from devices
      where profile_id = any(array(select profile_id from team_links
        where season = ${season} and league_id = any(${sql.param(leagueIds)}))))
    select id as "deviceId", push_environment as "pushEnvironment",
      active_entry_id as "activeEntryId", has_socket as "hasSocket", settings,
      to_json(array(select json_build_object('season', season, 'leagueId', league_id, 'entryId', entry_id)
        from team_links where profile_id = candidates.profile_id order by sequence_number)) as links,
      to_json(array(select json_build_object('windowId', window_id, 'state', state,
          'updateToken', update_token, 'lastPush', last_push)
        from live_cards where device_id = candidates.id)) as cards
    from candidates
    where has_socket or settings is not null`,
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
