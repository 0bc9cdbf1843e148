import { t } from 'i18next';
import type { LineupPlayer, MatchupTeam, PlayerFixture, StatLine } from '@data/api/types';
import { formatWeekdayTime } from '@ui/shared/format/dates';
import { describePlayer, describeStat } from '@ui/shared/format/players';
import { joinPhrases } from '@ui/shared/format/text';

export interface Substitution {
  kind: 'cameOn' | 'cameOnForNow' | 'wentOff' | 'provisional';
  partnerName: string;
}

export function findSubstitution(
  { autoSubs, players }: MatchupTeam,
  playerId: number,
): Substitution | null {
  const getName = (id: number) => players.find(player => player.id === id)?.name ?? '';
  const entry = autoSubs.find(sub => sub.inPlayerId === playerId && !sub.provisional);
  if (entry) {
    return {
      kind: entry.canChange ? 'cameOnForNow' : 'cameOn',
      partnerName: getName(entry.outPlayerId),
    };
  }
  const exit = autoSubs.find(sub => sub.outPlayerId === playerId);
  if (exit) {
    return {
      kind: exit.provisional ? 'provisional' : 'wentOff',
      partnerName: getName(exit.inPlayerId),
    };
  }
  return null;
}

export function describeSubstitution({ kind, partnerName }: Substitution): string {
  return t(`matchup:substitution.${kind}`, { name: partnerName });
}

/** "TOT H", with the score from the player's side after kickoff: "TOT H 2–0". */
export function describeOpponent({
  opponentShortName,
  isHome,
  goalsFor,
  goalsAgainst,
}: PlayerFixture): string {
  const opponent = t(isHome ? 'fixture.home' : 'fixture.away', { opponent: opponentShortName });
  return goalsFor === null || goalsAgainst === null
    ? opponent
    : `${opponent} ${goalsFor}–${goalsAgainst}`;
}

/** Only current data says "Playing". */
export function describeFixtureStatus(
  { state, kickoffAt, breakdown }: PlayerFixture,
  isCurrent: boolean,
): string {
  if (state === 'scheduled') {
    return kickoffAt === null ? t('matchup:player.unscheduled') : formatWeekdayTime(kickoffAt);
  }
  const minutes = breakdown.find(line => line.stat === 'minutes')?.value ?? 0;
  if (minutes === 0) {
    return t(state === 'live' ? 'matchup:player.leftOut' : 'matchup:player.didNotPlay');
  }
  if (state === 'finished') {
    return t('matchup:player.done', { minutes });
  }
  return t(isCurrent ? 'matchup:player.playing' : 'matchup:player.minutes', { minutes });
}

export function listScoringEvents({ breakdown }: PlayerFixture): StatLine[] {
  return breakdown.filter(line => line.stat !== 'minutes' && line.points !== 0);
}

export function hasPoints({ playStatus, minutes, points }: LineupPlayer): boolean {
  return playStatus === 'done' || minutes > 0 || points !== 0;
}

function describeScoringEvent(line: StatLine): string {
  const stat = describeStat(line);
  return line.provisional ? t('matchup:player.provisionalStat', { stat }) : stat;
}

export interface LineupEntry {
  player: LineupPlayer;
  teamName: string;
  substitution: Substitution | null;
  /** Shown instead of the points before the matchup starts. */
  projection: string | null;
  isCurrent: boolean;
}

/** The whole row as one sentence for a screen reader. */
export function describeLineupEntry({
  player,
  teamName,
  substitution,
  projection,
  isCurrent,
}: LineupEntry): string {
  return joinPhrases(
    describePlayer(player),
    hasPoints(player) && t('points', { count: player.points }),
    projection && t('matchup:player.projection', { points: projection }),
    player.fixtures.length === 0 && t('fixture.blank'),
    ...player.fixtures.flatMap(fixture => [
      describeFixtureStatus(fixture, isCurrent),
      ...listScoringEvents(fixture).map(describeScoringEvent),
    ]),
    substitution && describeSubstitution(substitution),
    !player.isCounted && t('matchup:player.onBench'),
    teamName,
  );
}
