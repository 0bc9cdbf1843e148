import { t } from 'i18next';
import type { ListedPlayer, PlayerSort } from '@data/api/types';
import { describeUpcomingGameweek } from '@ui/shared/format/fixtures';
import { formatMetric } from '@ui/shared/format/playerMetrics';
import { describePlayer } from '@ui/shared/format/players';
import { joinPhrases } from '@ui/shared/format/text';

/** Omits the `sort` metric, which the row shows as its figure. */
export function listFreeAgentDetails(player: ListedPlayer, sort: PlayerSort) {
  const percent = player.cleanSheetPercent;
  return [
    sort !== 'minutes' && t('freeAgents:minutes', { minutes: formatMetric(player, 'minutes') }),
    sort !== 'form' && t('freeAgents:form', { form: formatMetric(player, 'form') }),
    percent !== null && t('freeAgents:cleanSheet', { percent }),
  ];
}

export function describeFreeAgent(player: ListedPlayer, sort: PlayerSort): string {
  return joinPhrases(
    describePlayer(player),
    t(`position.${player.position}`),
    `${t(`player:metrics.${sort}`)} ${formatMetric(player, sort)}`,
    player.clubShortName,
    ...listFreeAgentDetails(player, sort),
    player.featured && t('badges.featured'),
    player.featuredReason,
    player.isLocked && t('player:ownership.locked'),
    ...player.upcoming.map(describeUpcomingGameweek),
  );
}
