import { chunk, groupBy, intersectionBy, memoize, uniq } from 'es-toolkit';
import type { Logger } from 'pino';
import type { Database } from '../../db/database.js';
import {
  filterLoggedKeys,
  listFollowers,
  listLaterFollowers,
  listSquadMoves,
} from '../../db/fanOutRepository.js';
import {
  addressAlerts,
  type AlertCandidate,
  type AlertTrigger,
  type Follower,
  type OutgoingAlert,
} from '../../domain/alerts/addressing.js';
import type { AlertDetector, AlertLeague, SquadMoves } from '../../domain/alerts/detector.js';
import type { Clock } from '../../domain/clock.js';
import { recordAlerts } from '../delivery/alertLog.js';
import type { FanOutReader } from '../game/gameReader.js';

/** Small enough that the first alerts leave at once and no batch blocks the event loop for long. */
export const LEAGUE_BATCH_SIZE = 100;

const UNKNOWN_MOVES: SquadMoves = { transactions: null, trades: [] };

export interface AlertContext {
  database: Database;
  clock: Clock;
  logger: Logger;
  fanOutReader: FanOutReader;
}

/** How one feed event or reminder becomes alerts. */
export interface FanOutPlan {
  trigger: AlertTrigger;
  detectAlerts: AlertDetector;
  /** The gameweek whose lineups and matches `detectAlerts` reads, if any. */
  lineupGameweek?: number;
  /** The gameweek whose transactions and trades `detectAlerts` reads, if any. */
  movesGameweek?: number;
  /** Without it, an alert goes to every follower of its team. */
  isRecipient?: (candidate: AlertCandidate) => boolean;
}

interface FanOutRun {
  leagueIds: readonly number[];
  shouldStop: () => boolean | Promise<boolean>;
  /** Called in order, after the alerts of `leagueIds` have been recorded. */
  saveProgress: (leagueIds: number[]) => Promise<void>;
}

async function loadLeagues(
  { database, fanOutReader }: AlertContext,
  { trigger, lineupGameweek = 0, movesGameweek }: FanOutPlan,
  leagueIds: readonly number[],
): Promise<AlertLeague[]> {
  const leagues = await fanOutReader.listLeagueGameweeks(leagueIds, lineupGameweek);
  const movesByLeagueId =
    movesGameweek === undefined
      ? undefined
      : await listSquadMoves(
          database,
          { season: trigger.season, gameweek: movesGameweek },
          leagueIds,
        );
  return leagues.map(league => ({
    ...league,
    moves: movesByLeagueId?.get(league.league.id) ?? UNKNOWN_MOVES,
  }));
}

function listCandidates(
  context: AlertContext,
  plan: FanOutPlan,
  leagues: readonly AlertLeague[],
  followers: readonly Follower[],
): AlertCandidate[] {
  const followersByLeagueId = groupBy(followers, follower => follower.leagueId);

  return leagues.flatMap(league => {
    const leagueId = league.league.id;
    try {
      const listTeamAlerts = memoize(plan.detectAlerts(league));
      return (followersByLeagueId[leagueId] ?? []).flatMap(follower =>
        listTeamAlerts(follower.entryId).map(alert => ({ follower, alert })),
      );
    } catch (error) {
      context.logger.error({ err: error, leagueId }, 'Alert detection failed for a league');
      return [];
    }
  });
}

function getCandidateKey({ follower, alert }: AlertCandidate): string {
  return `${follower.deviceId}:${alert.kind}:${alert.eventKey}`;
}

/**
 * An opponent's player can be the device's own in a league of a later batch. The first alert to be
 * recorded is the one that stays, so that league's version must be a candidate now.
 */
async function listLaterVersions(
  context: AlertContext,
  plan: FanOutPlan,
  candidates: readonly AlertCandidate[],
  lastLeagueId: number,
): Promise<AlertCandidate[]> {
  const replaceable = candidates.filter(
    ({ follower, alert }) => follower.hasSeveralTeams && alert.isAboutOpponent,
  );
  if (replaceable.length === 0) {
    return [];
  }
  const followers = await listLaterFollowers(
    context.database,
    { season: plan.trigger.season, leagueId: lastLeagueId },
    uniq(replaceable.map(({ follower }) => follower.deviceId)),
  );
  const leagues = await loadLeagues(context, plan, uniq(followers.map(({ leagueId }) => leagueId)));
  return intersectionBy(
    listCandidates(context, plan, leagues, followers),
    replaceable,
    getCandidateKey,
  );
}

async function removeOrphanedCorrections(database: Database, alerts: OutgoingAlert[]) {
  const originals = alerts.flatMap(({ deviceId, originalKey }) =>
    originalKey === undefined ? [] : { deviceId, dedupeKey: originalKey },
  );
  if (originals.length === 0) {
    return alerts;
  }
  const logged = await filterLoggedKeys(database, originals);
  const loggedKeys = new Set(logged.map(({ deviceId, dedupeKey }) => `${deviceId}:${dedupeKey}`));
  return alerts.filter(
    ({ deviceId, originalKey }) =>
      originalKey === undefined || loggedKeys.has(`${deviceId}:${originalKey}`),
  );
}

async function listBatchAlerts(
  context: AlertContext,
  plan: FanOutPlan,
  leagueIds: readonly number[],
) {
  const [leagues, followers] = await Promise.all([
    loadLeagues(context, plan, leagueIds),
    listFollowers(context.database, plan.trigger.season, leagueIds),
  ]);
  const batchCandidates = listCandidates(context, plan, leagues, followers);
  const candidates = batchCandidates.concat(
    await listLaterVersions(context, plan, batchCandidates, Math.max(...leagueIds)),
  );
  const recipients = plan.isRecipient ? candidates.filter(plan.isRecipient) : candidates;
  const alerts = addressAlerts(recipients, plan.trigger, context.clock.now());
  return removeOrphanedCorrections(context.database, alerts);
}

/**
 * Records the plan's alerts batch by batch, computing each batch while the one before it is
 * written. Repeating a batch adds nothing. Resolves to false if `shouldStop` ended it early.
 */
export async function fanOutAlerts(
  context: AlertContext,
  plan: FanOutPlan,
  { leagueIds, shouldStop, saveProgress }: FanOutRun,
): Promise<boolean> {
  async function writeBatch(batch: number[], alerts: OutgoingAlert[]) {
    if (alerts.length > 0) {
      await recordAlerts(context.database, alerts, context.clock.now());
    }
    await saveProgress(batch);
  }

  let pendingWrite = Promise.resolve();
  for (const batch of chunk(leagueIds, LEAGUE_BATCH_SIZE)) {
    const [isStopped, alerts] = await Promise.all([
      shouldStop(),
      listBatchAlerts(context, plan, batch),
      pendingWrite,
    ]);
    if (isStopped) {
      return false;
    }
    pendingWrite = writeBatch(batch, alerts);
  }
  await pendingWrite;
  return true;
}
