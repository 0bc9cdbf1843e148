import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import type { Matchup, TimelineItem } from '@data/api/types';
import { MessageView } from '@ui/shared/components/feedback/MessageView';
import { ListCard } from '@ui/shared/components/layout/Card';
import { formatDate } from '@ui/shared/format/dates';
import { PointsChangeRow } from './PointsChangeRow';

interface PointsChangeListProps {
  items: TimelineItem[];
  matchup: Matchup;
  onSelectPlayer: (playerId: number) => void;
}

/** One card for each day. */
export function PointsChangeList({
  items,
  matchup: { team, opponent },
  onSelectPlayer,
}: PointsChangeListProps) {
  const { t } = useTranslation('matchup', { keyPrefix: 'timeline' });
  if (items.length === 0) {
    return (
      <MessageView
        glyph="timeline-clock-outline"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }
  const itemsByDay = groupBy(items, ({ seenAt }) =>
    seenAt === null ? t('earlier') : formatDate(seenAt),
  );

  function renderRow(item: TimelineItem) {
    const side = item.entryId === opponent?.entryId ? opponent : team;
    return (
      <PointsChangeRow
        key={item.id}
        teamName={side.teamName}
        tone={side === team ? 'primary' : 'opponent'}
        onSelectPlayer={onSelectPlayer}
        {...item}
      />
    );
  }

  return Object.entries(itemsByDay).map(([day, dayItems]) => (
    <ListCard key={day} title={day}>
      {dayItems.map(renderRow)}
    </ListCard>
  ));
}
