import { t } from 'i18next';
import { View } from 'react-native';
import type { UpcomingFixture, UpcomingGameweek } from '@data/api/types';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { Typography } from '../display/Typography';
import { Inline } from '../layout/Inline';
import { BlankGameweekChip, DifficultyChip } from './DifficultyChip';

export function UpcomingChips({ upcoming }: { upcoming: UpcomingGameweek[] }) {
  const styles = useStyles();

  return (
    <Inline gap="xs" style={styles.chips}>
      {upcoming.map(({ gameweek, fixtures }) => (
        <GameweekChips key={gameweek} fixtures={fixtures} />
      ))}
    </Inline>
  );
}

function GameweekChips({ fixtures }: { fixtures: UpcomingFixture[] }) {
  const styles = useStyles();
  if (fixtures.length === 0) {
    return <BlankGameweekChip />;
  }
  // Index keys let a recycled list row reuse its chips.
  const chips = fixtures.map((fixture, index) => <DifficultyChip key={index} fixture={fixture} />);
  if (chips.length === 1) {
    return chips;
  }

  return (
    <View style={styles.double}>
      {chips}
      <Typography variant="chip" color="info" style={styles.doubleMark}>
        {t('player:doubleMark')}
      </Typography>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  chips: { flexWrap: 'wrap' },
  double: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADII.chip + SPACING.xxs,
    backgroundColor: palette.tints.info,
  },
  doubleMark: { paddingHorizontal: 1 },
}));
