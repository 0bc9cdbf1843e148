import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Review } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { RankChange } from '@ui/shared/components/football/RankChange';
import { Card } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatOrdinal } from '@ui/shared/format/numbers';
import { describeRank } from '@ui/shared/format/standings';
import { joinPhrases, preventLineBreaks } from '@ui/shared/format/text';

export function SummaryTiles({ review }: { review: Review }) {
  const { t } = useTranslation(['review', 'common']);
  const { standing, pointsBehindLeader, benchPoints, benchPlayers } = review;
  const gapToLeader =
    pointsBehindLeader === 0
      ? t('levelWithLeader')
      : t('behindLeader', { count: pointsBehindLeader });
  const benchScores = benchPlayers.map(({ name, points }) =>
    preventLineBreaks(`${name} ${points}`),
  );

  return (
    <Inline gap="md" style={styles.tiles}>
      <SummaryTile
        title={t('standings')}
        value={formatOrdinal(standing.rank)}
        spokenValue={describeRank(standing)}
        valueTrailing={<RankChange standing={standing} />}
        caption={standing.rank === 1 ? t('leader') : gapToLeader}
      />
      <SummaryTile
        title={t('bench')}
        value={t('common:shortPoints', { count: benchPoints })}
        caption={benchScores.length > 0 ? joinPhrases(...benchScores) : t('emptyBench')}
      />
    </Inline>
  );
}

interface SummaryTileProps {
  title: string;
  value: string;
  spokenValue?: string;
  valueTrailing?: ReactNode;
  caption: string;
}

function SummaryTile({
  title,
  value,
  spokenValue = value,
  valueTrailing,
  caption,
}: SummaryTileProps) {
  return (
    <Card title={title} style={styles.tile}>
      <View accessible role="group" aria-label={joinPhrases(spokenValue, caption)}>
        <Inline>
          <Typography variant="figureHuge">{value}</Typography>
          {valueTrailing}
        </Inline>
        <Typography variant="caption" color="textSecondary">
          {caption}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, gap: 0 },
});
