import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UpcomingFixture } from '@data/api/types';
import { describeFixture } from '@ui/shared/format/fixtures';
import { DIFFICULTY_COLORS } from '@ui/shared/theme/palette';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Typography } from '../display/Typography';

export function DifficultyChip({ fixture }: { fixture: UpcomingFixture }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { opponentShortName: opponent, isHome, difficulty } = fixture;
  const ratedColors = difficulty === null ? undefined : DIFFICULTY_COLORS[difficulty - 1];
  const { background, text } = ratedColors ?? {
    background: palette.surfaceVariant,
    text: palette.text,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={describeFixture(fixture)}
      style={[styles.chip, { backgroundColor: background }]}
    >
      <Typography variant="chip" style={{ color: text }}>
        {t(isHome ? 'fixture.home' : 'fixture.away', { opponent })}
      </Typography>
      {difficulty !== null && (
        <>
          <View style={[styles.separator, { backgroundColor: text }]} />
          <Typography variant="badge" style={{ color: text }}>
            {difficulty}
          </Typography>
        </>
      )}
    </View>
  );
}

export function BlankGameweekChip() {
  const { t } = useTranslation();
  const { textSecondary } = usePalette();

  return (
    <View style={[styles.chip, styles.blank, { borderColor: textSecondary }]}>
      <Typography variant="chip" color="textSecondary">
        {t('fixture.blank')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 5,
    borderRadius: RADII.chip,
  },
  separator: { width: 1, alignSelf: 'stretch', opacity: 0.2 },
  blank: { borderWidth: 1, borderStyle: 'dashed' },
});
