import { t } from 'i18next';
import type { LineupPlayer, MatchupTeam, PlayerFixture, StatLine } from '@data/api/types';
import { formatWeekdayTime } from '@ui/shared/format/dates';
import { formatOpponent } from '@ui/shared/format/fixtures';
import { describePlayer, describeStat } from '@ui/shared/format/players';
import { joinDetails, joinPhrases } from '@ui/shared/format/text';

export interface Substitution {
  kind: 'cameOn' | 'cameOnForNow' | 'wentOff' | 'provisional' | 'awaitingSubstitute';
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
    const isDone = players.some(player => player.id === playerId && player.playStatus === 'done');
    const provisionalKind = isDone ? 'awaitingSubstitute' : 'provisional';
    return {
      kind: exit.provisional ? provisionalKind : 'wentOff',
      partnerName: getName(exit.inPlayerId),
    };
  }
  return null;
}

export function describeSubstitution({ kind, partnerName }: Substitution): string {
  return t(`matchup:substitution.${kind}`, { name: partnerName });
}

/** "TOT H", with the score from the player's side after kickoff: "TOT H 2–0". */
export function formatOpponentWithScore(fixture: PlayerFixture): string {
  const { goalsFor, goalsAgainst } = fixture;
  const opponent = formatOpponent(fixture);
  return goalsFor === null || goalsAgainst === null
    ? opponent
    : `${opponent} ${goalsFor}–${goalsAgainst}`;
}

function getMinutes({ state, breakdown }: PlayerFixture): number {
  return state === 'scheduled' ? 0 : (breakdown.find(line => line.stat === 'minutes')?.value ?? 0);
}

/** Only current data says "Playing". */
function describeProgress(fixture: PlayerFixture, isCurrent: boolean): string | null {
  const { state, kickoffAt } = fixture;
  if (state === 'scheduled') {
    return kickoffAt === null ? t('matchup:player.unscheduled') : formatWeekdayTime(kickoffAt);
  }
  if (getMinutes(fixture) === 0) {
    return t(state === 'live' ? 'matchup:player.leftOut' : 'matchup:player.didNotPlay');
  }
  if (state === 'finished') {
    return t('matchup:player.done');
  }
  return isCurrent ? t('matchup:player.playing') : null;
}

/** "Done · 90'" */
export function formatFixtureStatus(fixture: PlayerFixture, isCurrent: boolean): string {
  const minutes = getMinutes(fixture);
  return joinDetails(
    describeProgress(fixture, isCurrent),
    minutes > 0 && t('matchup:player.minutes', { minutes }),
  );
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

/** "Done, 90 minutes, 1 goal" */
function describePerformance(fixture: PlayerFixture, isCurrent: boolean): string {
  const minutes = getMinutes(fixture);
  return joinPhrases(
    describeProgress(fixture, isCurrent),
    minutes > 0 && describeStat({ stat: 'minutes', value: minutes }),
    ...listScoringEvents(fixture).map(describeScoringEvent),
  );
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
    ...player.fixtures.map(fixture => describePerformance(fixture, isCurrent)),
    substitution && describeSubstitution(substitution),
    !player.isCounted && t('matchup:player.onBench'),
    teamName,
  );
}
