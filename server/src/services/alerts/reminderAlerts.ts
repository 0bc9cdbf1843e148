import {
  deleteExpiredReminderRuns,
  listPendingReminderRuns,
  saveReminderRuns,
} from '../../db/reminderRunRepository.js';
import { restrictToGameweek } from '../../domain/alerts/detector.js';
import { createLineupCheckDetector } from '../../domain/alerts/lineupCheckAlerts.js';
import { formatTimeLeft, listDueReminders, type Reminder } from '../../domain/alerts/reminders.js';
import { createKickoffNewsDetector } from '../../domain/alerts/teamNewsAlerts.js';
import { buildWaiverDeadlineAlert } from '../../domain/alerts/waiverAlerts.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import { getSharedProgress } from '../matchup/progressCache.js';
import { fanOutAlerts, type AlertContext, type FanOutPlan } from './fanOut.js';

interface ReminderPlan extends FanOutPlan {
  /** Every league is visited again when this changes before the deadline. */
  sharedInput?: string;
}

function serializeFlags({ players }: SeasonSnapshot): string {
  const flaggedPlayers = [...players.values()].filter(player => player.status !== 'available');
  return flaggedPlayers.map(player => player.id).join();
}

function planReminder(reminder: Reminder, season: SeasonSnapshot, now: Date): ReminderPlan {
  const { gameweek, dueAt, deadlineAt } = reminder;
  const timeLeft = formatTimeLeft(reminder, now);
  const trigger = {
    season: season.season,
    occurredAtMs: dueAt.getTime(),
    deadlineAtMs: Date.parse(deadlineAt),
  };
  switch (reminder.kind) {
    case 'waiverDeadline':
      return {
        trigger,
        detectAlerts: restrictToGameweek(gameweek, () => entryId => [
          buildWaiverDeadlineAlert(gameweek, entryId, timeLeft),
        ]),
      };
    case 'teamNews':
      return {
        trigger,
        lineupGameweek: gameweek,
        detectAlerts: createKickoffNewsDetector(
          getSharedProgress(season, gameweek),
          deadlineAt,
          timeLeft,
        ),
      };
    case 'lineupCheck':
      return {
        // The check holds until the deadline, so it also reaches a team that was linked after dueAt.
        trigger: { ...trigger, occurredAtMs: trigger.deadlineAtMs },
        sharedInput: serializeFlags(season),
        lineupGameweek: gameweek - 1,
        movesGameweek: gameweek,
        detectAlerts: createLineupCheckDetector(gameweek, season.players, timeLeft),
      };
  }
}

/** Visits each league once per due reminder, and again only after a change that concerns it. */
export async function raiseReminderAlerts(
  context: AlertContext,
  signal: AbortSignal,
): Promise<void> {
  const { database, clock, fanOutReader } = context;
  const { snapshot: season } = await fanOutReader.getLatestSeason();
  await deleteExpiredReminderRuns(database, clock.now());

  for (const reminder of listDueReminders(season, clock.now())) {
    const { sharedInput = '', ...plan } = planReminder(reminder, season, clock.now());
    const pendingRuns = await listPendingReminderRuns(
      database,
      season.season,
      reminder,
      sharedInput,
    );
    await fanOutAlerts(context, plan, {
      leagueIds: pendingRuns.map(run => run.leagueId),
      shouldStop: () => signal.aborted,
      saveProgress(leagueIds) {
        const completedRuns = pendingRuns.filter(run => leagueIds.includes(run.leagueId));
        return saveReminderRuns(database, reminder, completedRuns);
      },
    });
  }
}
