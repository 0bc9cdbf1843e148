import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuietHours } from '@data/api/types';
import { shiftQuietBoundary, type QuietBoundary } from '@domain/quietHours';
import { GlyphButton } from '@ui/shared/components/controls/GlyphButton';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII, SPACING } from '@ui/shared/theme/tokens';

interface QuietHoursStepperProps {
  boundary: QuietBoundary;
  quietHours: QuietHours;
  onChange: (changes: Partial<QuietHours>) => void;
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function QuietHoursStepper({ boundary, quietHours, onChange }: QuietHoursStepperProps) {
  const { t } = useTranslation('alerts');
  const styles = useStyles();

  return (
    <Inline gap="xxs" justify="space-between" style={styles.stepper}>
      <GlyphButton
        glyph="minus"
        size={20}
        aria-label={t(`quietHours.${boundary}.earlier`)}
        onPress={() => onChange(shiftQuietBoundary(quietHours, boundary, -1))}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <Typography variant="footnote" color="textSecondary">
          {t(`quietHours.${boundary}.title`)}
        </Typography>
        <Typography variant="figure">{formatMinuteOfDay(quietHours[boundary])}</Typography>
      </View>
      <GlyphButton
        glyph="plus"
        size={20}
        aria-label={t(`quietHours.${boundary}.later`)}
        onPress={() => onChange(shiftQuietBoundary(quietHours, boundary, 1))}
      />
    </Inline>
  );
}

const useStyles = defineStyles(palette => ({
  stepper: { flexGrow: 1, borderRadius: RADII.control, backgroundColor: palette.background },
  value: { alignItems: 'center', paddingVertical: SPACING.sm },
}));
