import { t } from 'i18next';
import type { LiveCard } from '@domain/liveCard';
import type { NotificationFormatter, ScoreCardStatus } from '@domain/notificationFormatter';
import { formatOrdinal } from './numbers';

type CardContent = LiveCard['content'];

function hasPlayersLeft({ teamPlayersLeft, opponentPlayersLeft }: CardContent): boolean {
  return teamPlayersLeft + (opponentPlayersLeft ?? 0) > 0;
}

/** The score comes first, because the system truncates a long title. */
function formatCardTitle({ attributes, content }: LiveCard): string {
  const { teamName, opponentName } = attributes;
  const { teamScore, opponentScore } = content;
  if (opponentName === null || opponentScore === null) {
    return t('notifications:classicScore', { points: t('points', { count: teamScore }), teamName });
  }
  return t('notifications:headToHeadScore', { teamScore, opponentScore, teamName, opponentName });
}

function formatStatus(content: CardContent, status: ScoreCardStatus): string {
  if (status === 'ended') {
    return t(`notifications:status.${hasPlayersLeft(content) ? 'paused' : 'fullTime'}`);
  }
  if (status === 'live' && content.minute !== null) {
    return t('notifications:status.liveMinute', { minute: content.minute });
  }
  return t(`notifications:status.${status}`);
}

function formatRank({ rank }: CardContent): string | null {
  return rank === null ? null : t('notifications:rank', { rank: formatOrdinal(rank) });
}

function formatPlayersLeft({ teamPlayersLeft, opponentPlayersLeft }: CardContent): string {
  return opponentPlayersLeft === null
    ? t('notifications:playersLeft', { teamPlayersLeft })
    : t('notifications:bothPlayersLeft', { teamPlayersLeft, opponentPlayersLeft });
}

function formatForecast({ winPercent, projectedScore }: CardContent): string | null {
  if (winPercent !== null) {
    return t('notifications:winChance', { winPercent });
  }
  return projectedScore === null ? null : t('notifications:projection', { projectedScore });
}

function formatDetails(content: CardContent): string {
  const progress = hasPlayersLeft(content)
    ? [formatPlayersLeft(content), formatForecast(content)]
    : [t('notifications:allPlayed')];
  return [formatRank(content), ...progress].filter(detail => detail !== null).join(' · ');
}

export const notificationFormatter: NotificationFormatter = {
  formatChannelName: channel => t(`notifications:channels.${channel}`),
  formatDismissLabel: () => t('notifications:dismiss'),
  formatKickoff: () => ({
    title: t('notifications:kickoff.title'),
    body: t('notifications:kickoff.body'),
  }),
  formatScoreCard: (card, status) => ({
    title: formatCardTitle(card),
    subtitle: formatStatus(card.content, status),
    body: formatDetails(card.content),
  }),
};
