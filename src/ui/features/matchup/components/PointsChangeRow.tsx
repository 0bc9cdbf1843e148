import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimelineItem } from '@data/api/types';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { formatClockTime } from '@ui/shared/format/dates';
import { formatSignedNumber } from '@ui/shared/format/numbers';
import { joinPhrases } from '@ui/shared/format/text';
import { describeTimelineItem } from '../format/timeline';
import { EVENT_GLYPHS } from './eventGlyphs';

/** The item is spread: a new item shifts the others, which lose their identity but not their values. */
interface PointsChangeRowProps extends TimelineItem {
  teamName: string;
  tone: 'primary' | 'opponent';
  onSelectPlayer: (playerId: number) => void;
}

export const PointsChangeRow = memo(function PointsChangeRow({
  teamName,
  tone,
  onSelectPlayer,
  ...item
}: PointsChangeRowProps) {
  const { t } = useTranslation(['matchup', 'common']);
  const { kind, seenAt, points, teamScore, opponentScore } = item;
  const title = describeTimelineItem(item);
  const time = seenAt === null ? t('timeline.earlier') : formatClockTime(seenAt);
  const score = opponentScore === null ? String(teamScore) : `${teamScore}–${opponentScore}`;

  return (
    <ListRow
      aria-label={joinPhrases(
        title,
        t('common:points', { count: points }),
        teamName,
        time,
        t('timeline.runningScore', { score }),
      )}
      title={title}
      titleLineCount={3}
      subtitle={kind === 'autoSub' ? t('timeline.autoSub') : (item.fixtureLabel ?? undefined)}
      leading={
        <Inline gap="xs">
          {seenAt !== null && (
            <Typography variant="caption" color="textSecondary" style={styles.time}>
              {time}
            </Typography>
          )}
          <GlyphTile name={EVENT_GLYPHS[kind]} tone={tone} />
        </Inline>
      }
      trailing={
        <View style={styles.totals}>
          <Typography variant="figureSmall" color={points < 0 ? 'danger' : tone}>
            {formatSignedNumber(points)}
          </Typography>
          <Typography variant="footnote" color="textSecondary">
            {score}
          </Typography>
        </View>
      }
      onPress={() => onSelectPlayer(item.playerId)}
    />
  );
});

const styles = StyleSheet.create({
  time: { minWidth: 40, fontVariant: ['tabular-nums'] },
  totals: { alignItems: 'flex-end' },
});
