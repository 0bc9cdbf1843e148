import { partition } from 'es-toolkit';
import { getMatchupLink } from '../deepLinks.js';
import { STARTER_COUNT } from '../league.js';
import { findPerformance, type GameweekProgress } from '../scoring/gameweekProgress.js';
import type { ScoredLineup, ScoredPick } from '../scoring/scoredLineup.js';
import { scoreLineup } from '../scoring/scoreLineup.js';
import type { IsoInstant } from '../season.js';
import { describeAvailability, formatList, formatNames } from '../wording.js';
import type { AlertDetector } from './detector.js';
import type { TeamAlert } from './teamAlert.js';

function isStarter(pick: ScoredPick): boolean {
  return pick.slot <= STARTER_COUNT;
}

function formatPickName(pick: ScoredPick): string {
  return isStarter(pick) ? pick.player.name : `${pick.player.name} (bench)`;
}

/** The availability of the team's players who kick off at `kickoffAt`. */
function listKickoffNewsAlerts(
  { entryId, picks }: ScoredLineup,
  kickoffAt: IsoInstant,
  timeLeft: string,
): TeamAlert[] {
  const slotPicks = picks.filter(pick =>
    pick.fixtures.some(fixture => fixture.kickoffAt === kickoffAt),
  );
  if (slotPicks.length === 0) {
    return [];
  }
  const [available, flagged] = partition(slotPicks, pick => pick.player.status === 'available');
  const sentences = flagged.map(
    pick => `${formatPickName(pick)}: ${describeAvailability(pick.player)}`,
  );
  if (available.length > 0) {
    sentences.push(`No flags on ${formatList(available.map(formatPickName))}.`);
  }
  return [
    {
      kind: 'teamNews',
      eventKey: `kickoff:${Date.parse(kickoffAt)}:${entryId}`,
      title: `Team news: kickoff in ${timeLeft}`,
      body: sentences.join(' '),
      playerIds: [...flagged, ...available].map(pick => pick.player.id),
      link: getMatchupLink(entryId),
    },
  ];
}

export function createKickoffNewsDetector(
  progress: GameweekProgress,
  kickoffAt: IsoInstant,
  timeLeft: string,
): AlertDetector {
  return league => entryId => {
    const lineup = league.lineups.get(entryId);
    return lineup ? listKickoffNewsAlerts(scoreLineup(lineup, progress), kickoffAt, timeLeft) : [];
  };
}

/** Starts are counted per gameweek, so one beyond his appearances belongs to this fixture. */
function isLeftOutOf(fixtureId: number, { fixtures, stats }: ScoredPick): boolean {
  const appearances = stats.fixtures.filter(performance => performance.minutes > 0);
  return (
    fixtures.some(fixture => fixture.id === fixtureId) &&
    !findPerformance(stats, fixtureId)?.minutes &&
    stats.startCount <= appearances.length
  );
}

function describeCover({ picks, autoSubs }: ScoredLineup, playerIds: number[]): string {
  const subs = autoSubs.filter(sub => playerIds.includes(sub.outPlayerId));
  const substitutes = picks
    .map(pick => pick.player)
    .filter(player => subs.some(sub => sub.inPlayerId === player.id));
  const isSingle = playerIds.length === 1;
  if (substitutes.length === 0) {
    return `Nobody on your bench can replace ${isSingle ? 'him' : 'them'}.`;
  }
  return isSingle
    ? `${formatNames(substitutes)} comes in if he doesn't play.`
    : `Next off your bench if they don't play: ${formatNames(substitutes)}.`;
}

/** One alert per fixture, naming the team's starters whom their clubs have left out. */
export function listLeftOutAlerts(
  lineup: ScoredLineup,
  fixtureIds: readonly number[],
): TeamAlert[] {
  return fixtureIds.flatMap(fixtureId => {
    const players = lineup.picks
      .filter(pick => isStarter(pick) && isLeftOutOf(fixtureId, pick))
      .map(pick => pick.player);
    if (players.length === 0) {
      return [];
    }
    const playerIds = players.map(player => player.id);
    return {
      kind: 'teamNews',
      eventKey: `starters:${fixtureId}:${lineup.entryId}`,
      title: `${formatNames(players)} ${players.length === 1 ? "isn't" : "aren't"} starting`,
      body: describeCover(lineup, playerIds),
      playerIds,
      link: getMatchupLink(lineup.entryId),
    };
  });
}
