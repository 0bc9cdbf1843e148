import { t } from 'i18next';
import type { Matchup, MatchupTeam, WinRequirement } from '@data/api/types';
import { formatDateTime, formatWeekdayTime } from '@ui/shared/format/dates';
import { joinPhrases } from '@ui/shared/format/text';

function joinNames(names: string[]): string {
  const others = names.slice(0, -1).join(', ');
  const last = names.at(-1) ?? '';
  return others === '' ? last : t('matchup:outlook.nameList', { others, last });
}

function describeRequirement(
  requirement: WinRequirement,
  teamName: string,
  opponentName: string,
): string {
  const { kind, points, teamPlayerNames, opponentPlayerNames } = requirement;
  const [chaser, playerNames, rivalNames] =
    kind === 'chasing'
      ? [teamName, teamPlayerNames, opponentPlayerNames]
      : [opponentName, opponentPlayerNames, teamPlayerNames];
  if (playerNames.length === 0) {
    return t('matchup:outlook.nobodyLeft', { chaser });
  }
  const players = joinNames(playerNames);
  return rivalNames.length === 0
    ? t('matchup:outlook.need', { chaser, points, players })
    : t('matchup:outlook.needNet', { chaser, points, players, rivals: joinNames(rivalNames) });
}

/** The sentence at the foot of the score card: what decides the matchup, or what comes next. */
export function describeOutlook(matchup: Matchup, isOwnTeam: boolean): string | null {
  const { state, team, opponent, requirement, nextKickoffAt } = matchup;
  if (state === 'final') {
    return matchup.isSettled ? null : t('matchup:outlook.provisional');
  }
  if (requirement && opponent) {
    return describeRequirement(
      requirement,
      isOwnTeam ? t('matchup:outlook.you') : team.teamName,
      opponent.teamName,
    );
  }
  if (matchup.isExpectedLineup) {
    return t('matchup:outlook.deadline', { time: formatDateTime(matchup.deadlineAt) });
  }
  if (matchup.liveMinute !== null || nextKickoffAt === null) {
    return null;
  }
  const time = formatWeekdayTime(nextKickoffAt);
  return t(`matchup:outlook.${state === 'upcoming' ? 'firstKickoff' : 'nextKickoff'}`, { time });
}

function describeSideScore(
  { teamName, score, projectedScore }: MatchupTeam,
  state: Matchup['state'],
): string {
  if (state !== 'upcoming') {
    return t('matchup:card.score', { teamName, score });
  }
  return projectedScore === null
    ? teamName
    : t('matchup:card.upcomingScore', { teamName, projectedScore });
}

/** "Net Six and Chill 47, Gegenpressed 41" */
export function describeScore({ team, opponent, state }: Matchup): string {
  return joinPhrases(...[team, opponent].map(side => side && describeSideScore(side, state)));
}
