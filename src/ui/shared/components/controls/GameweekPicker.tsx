import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { Typography } from '../display/Typography';
import { GlyphButton } from './GlyphButton';

interface GameweekPickerProps {
  gameweek: number;
  firstGameweek: number;
  lastGameweek: number;
  onChange: (gameweek: number) => void;
}

export function GameweekPicker({
  gameweek,
  firstGameweek,
  lastGameweek,
  onChange,
}: GameweekPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.picker}>
      <View style={styles.background} />
      <GlyphButton
        glyph="chevron-left"
        size={20}
        aria-label={t('gameweek.previous')}
        disabled={gameweek <= firstGameweek}
        onPress={() => onChange(gameweek - 1)}
      />
      <View style={styles.label}>
        <Typography variant="labelSmall" aria-live="polite" isCompact>
          {t('gameweek.short', { gameweek })}
        </Typography>
      </View>
      <GlyphButton
        glyph="chevron-right"
        size={20}
        aria-label={t('gameweek.next')}
        disabled={gameweek >= lastGameweek}
        onPress={() => onChange(gameweek + 1)}
      />
    </View>
  );
}

// The buttons keep their full touch targets, which extend past the pill and under the label.
const useStyles = defineStyles(palette => ({
  picker: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.xs },
  background: {
    position: 'absolute',
    inset: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  label: {
    minWidth: 44,
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
    pointerEvents: 'none',
  },
}));
