import { invariant } from 'es-toolkit';
import type { SimulatedClock } from '../simulatedClock.js';
import { getMatchMinute, listClubFixtures } from './football/calendar.js';
import type { MatchScript } from './football/matchScript.js';
import { isEventVisible } from './football/matchState.js';
import type { Player } from './football/players.js';
import type { Queries } from './queries.js';
import type { World } from './world.js';

interface ScriptedGoal {
  scorerId: number;
  assisterId?: number;
  /** Simulated time until the feed reports the goal. */
  delayMs?: number;
}

function replacePlayer(script: MatchScript, outPlayer: Player, inPlayer: Player) {
  for (const item of [...script.appearances, ...script.events]) {
    if (item.player === outPlayer) {
      item.player = inPlayer;
    }
  }
  for (const event of script.events.filter(({ assister }) => assister === outPlayer)) {
    event.assister = inPlayer;
  }
}

/** Edits the current gameweek's matches at the clock's time. */
export function createMatchScripting(world: World, clock: SimulatedClock, queries: Queries) {
  function editLatestMatch(player: Player, applyEdit: (script: MatchScript) => void) {
    const fixture = listClubFixtures(queries.getGameweek(), player.club).findLast(
      ({ kickoffAt }) => kickoffAt <= clock.getTime(),
    );
    invariant(fixture, `Player ${player.id} has no started fixture in the current gameweek`);
    world.season.editMatchScript(fixture, applyEdit);
  }

  /** Both players need minutes. After the final whistle, the goal is a late correction. */
  function scoreGoal({ scorerId, assisterId, delayMs = 0 }: ScriptedGoal) {
    const reportedAt = clock.getTime() + delayMs;
    const scorer = world.season.getPlayer(scorerId);
    editLatestMatch(scorer, ({ fixture, appearances, events }) => {
      const minute = getMatchMinute(fixture, reportedAt);
      const getAppearance = (playerId: number) => {
        const appearance = appearances.find(({ player }) => player.id === playerId);
        invariant(
          appearance && appearance.fromMinute < minute,
          `Player ${playerId} has no minutes in fixture ${fixture.id}`,
        );
        return appearance;
      };
      const { player, toMinute } = getAppearance(scorerId);
      const assister = assisterId === undefined ? undefined : getAppearance(assisterId).player;
      events.push({
        kind: 'goal',
        player,
        assister,
        minute: Math.min(minute, toMinute),
        reportedAt,
      });
    });
    return { scorerId, scorerName: scorer.lastName };
  }

  /** Scores an unassisted goal for the most attacking of the entry's starters on the pitch. */
  function scoreGoalForEntry(entryId: number, delayMs = 0) {
    const scorer = queries.getLineup(entryId).findLast(pick => pick.isStarter && pick.isOnPitch);
    invariant(scorer, `Entry ${entryId} has no starter on the pitch`);
    return scoreGoal({ scorerId: scorer.id, delayMs });
  }

  function withdrawGoal(scorerId: number) {
    const time = clock.getTime();
    editLatestMatch(world.season.getPlayer(scorerId), ({ events }) => {
      const goal = events.findLast(
        event =>
          event.kind === 'goal' && event.player.id === scorerId && isEventVisible(event, time),
      );
      invariant(goal, `Player ${scorerId} has no goal to withdraw`);
      goal.withdrawnAt = time;
    });
  }

  /** An unused teammate takes over the player's minutes and events, past ones included. */
  function keepPlayerOut(playerId: number) {
    const { season } = world;
    const player = season.getPlayer(playerId);
    const teammates = season.players.filter(
      other => other !== player && other.club === player.club && other.position === player.position,
    );
    for (const fixture of listClubFixtures(queries.getGameweek(), player.club)) {
      season.editMatchScript(fixture, script => {
        const usedPlayers = script.appearances.map(appearance => appearance.player);
        const reserve = teammates.findLast(teammate => !usedPlayers.includes(teammate));
        invariant(reserve, `Club ${player.club.id} has no unused ${player.position}`);
        replacePlayer(script, player, reserve);
      });
    }
  }

  /** Removes the goals and cards still to come. Minutes, saves and defensive actions continue. */
  function cancelUpcomingEvents() {
    for (const fixture of queries.getGameweek().fixtures) {
      world.season.editMatchScript(fixture, script => {
        script.events = script.events.filter(event => event.reportedAt <= clock.getTime());
      });
    }
  }

  return { scoreGoal, scoreGoalForEntry, withdrawGoal, keepPlayerOut, cancelUpcomingEvents };
}
