import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlayedGameweek } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { Card } from '@ui/shared/components/layout/Card';
import { isAwaitingKickoff } from '@ui/shared/format/fixtures';
import { joinPhrases, MISSING_VALUE } from '@ui/shared/format/text';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII, SPACING } from '@ui/shared/theme/tokens';

const GAMEWEEK_COUNT = 6;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 88;
/** Keeps a run of low scores from filling the chart. */
const MIN_SCALE_POINTS = 8;
const MIN_HIGHLIGHTED_POINTS = 4;

export function RecentPointsChart({ history }: { history: PlayedGameweek[] }) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const recent = history.filter(played => !isAwaitingKickoff(played)).slice(-GAMEWEEK_COUNT);
  if (recent.length === 0) {
    return null;
  }
  const scalePoints = Math.max(MIN_SCALE_POINTS, ...recent.map(played => played.points));

  return (
    <Card title={t('recent.title')}>
      <View style={styles.columns}>
        {recent.map(played => (
          <PointsColumn key={played.gameweek} played={played} scalePoints={scalePoints} />
        ))}
      </View>
    </Card>
  );
}

function PointsColumn({ played, scalePoints }: { played: PlayedGameweek; scalePoints: number }) {
  const { t } = useTranslation(['common', 'player']);
  const styles = useStyles();
  const { gameweek, points, minutes, fixtures } = played;
  const isBlank = fixtures.length === 0;
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * points) / scalePoints);
  const label = isBlank
    ? t('player:blankLabel', { gameweek })
    : joinPhrases(
        t('gameweek.long', { gameweek }),
        t('points', { count: points }),
        t('stats.minutes', { count: minutes }),
      );

  return (
    <View accessible role="group" aria-label={label} style={styles.column}>
      <Typography variant="figureSmall" color={points < 0 ? 'danger' : 'text'}>
        {isBlank ? MISSING_VALUE : points}
      </Typography>
      <View
        style={[styles.bar, points >= MIN_HIGHLIGHTED_POINTS && styles.highlightedBar, { height }]}
      />
      <Typography variant="chip" align="center">
        {t('gameweek.short', { gameweek })}
      </Typography>
      <Typography variant="footnote" color="textSecondary">
        {isBlank ? t('player:recent.blank') : t('player:recent.minutes', { minutes })}
      </Typography>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xxs },
  bar: {
    width: 32,
    marginBottom: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: palette.surfaceVariant,
  },
  highlightedBar: { backgroundColor: palette.primary },
}));
