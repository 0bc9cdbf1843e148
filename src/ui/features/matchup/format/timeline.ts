import { t } from 'i18next';
import type { TimelineItem } from '@data/api/types';

const FULL_APPEARANCE_MINUTES = 60;
const WITHDRAWABLE_KINDS = ['goals', 'assists', 'cleanSheets', 'bonus', 'autoSub'] as const;

export function describeTimelineItem({
  kind,
  value,
  isReversal,
  playerName: name,
  replacedPlayerName,
}: TimelineItem): string {
  if (isReversal) {
    const withdrawnKind = WITHDRAWABLE_KINDS.find(candidate => candidate === kind);
    return withdrawnKind
      ? t(`matchup:timeline.withdrawn.${withdrawnKind}`, { name, value })
      : t('matchup:timeline.events.other', { name });
  }
  const event = kind === 'minutes' && value < FULL_APPEARANCE_MINUTES ? 'appearance' : kind;
  return t(`matchup:timeline.events.${event}`, {
    name,
    value,
    replacedName: replacedPlayerName ?? '',
  });
}
