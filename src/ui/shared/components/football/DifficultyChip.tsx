import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UpcomingFixture } from '@data/api/types';
import { formatOpponent } from '@ui/shared/format/fixtures';
import { getDifficultyColors } from '@ui/shared/theme/palette';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Typography } from '../display/Typography';

/** The enclosing row carries the accessible label. */
export function DifficultyChip({ fixture }: { fixture: UpcomingFixture }) {
  const { difficulty } = fixture;
  const { background, text } = getDifficultyColors(difficulty, usePalette());

  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      <Typography variant="chip" style={{ color: text }}>
        {formatOpponent(fixture)}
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
