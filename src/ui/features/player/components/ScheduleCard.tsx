import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UpcomingGameweek } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { BlankGameweekChip, DifficultyChip } from '@ui/shared/components/football/DifficultyChip';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { RowFrame } from '@ui/shared/components/layout/RowFrame';
import { describeUpcomingGameweek } from '@ui/shared/format/fixtures';
import { joinPhrases } from '@ui/shared/format/text';
import { SPACING } from '@ui/shared/theme/tokens';
import { formatKickoffDate } from '../format/kickoff';

export function ScheduleCard({ upcoming }: { upcoming: UpcomingGameweek[] }) {
  const { t } = useTranslation('player');

  return (
    <ListCard title={t('fixtures.title')}>
      {upcoming.length === 0 && <ListRow title={t('fixtures.none')} />}
      {upcoming.map(upcomingGameweek => (
        <ScheduleRow key={upcomingGameweek.gameweek} {...upcomingGameweek} />
      ))}
    </ListCard>
  );
}

function ScheduleRow({ gameweek, fixtures }: UpcomingGameweek) {
  const { t } = useTranslation(['player', 'common']);
  const label = joinPhrases(
    fixtures.length === 1 && t('common:gameweek.long', { gameweek }),
    describeUpcomingGameweek({ gameweek, fixtures }),
    ...fixtures.map(fixture => formatKickoffDate(fixture.kickoffAt)),
  );

  return (
    <RowFrame aria-label={label}>
      <View style={styles.gameweek}>
        <Typography variant="label">{t('common:gameweek.short', { gameweek })}</Typography>
        {fixtures.length > 1 && (
          <Typography variant="chip" color="info">
            {t('fixtures.double')}
          </Typography>
        )}
      </View>
      <View style={styles.fixtures}>
        {fixtures.length === 0 && (
          <ScheduleLine text={t('fixtures.blank')} chip={<BlankGameweekChip />} />
        )}
        {fixtures.map(fixture => (
          <ScheduleLine
            key={fixture.fixtureId}
            text={formatKickoffDate(fixture.kickoffAt)}
            chip={<DifficultyChip fixture={fixture} />}
          />
        ))}
      </View>
    </RowFrame>
  );
}

function ScheduleLine({ text, chip }: { text: string; chip: ReactNode }) {
  return (
    <Inline gap="xs" justify="space-between">
      <Typography variant="bodySmall" color="textSecondary" numberOfLines={2}>
        {text}
      </Typography>
      {chip}
    </Inline>
  );
}

const styles = StyleSheet.create({
  gameweek: { minWidth: 50 },
  fixtures: { flex: 1, gap: SPACING.sm },
});
