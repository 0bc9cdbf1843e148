import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import type { ContentColor } from '@ui/shared/theme/palette';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Glyph, type GlyphName } from '../display/Glyph';
import { Typography } from '../display/Typography';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  surface: 'text',
  danger: 'danger',
  link: 'primary',
} satisfies Record<string, ContentColor>;

export interface ButtonAction {
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof CONTENT_COLORS;
  glyph?: GlyphName;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isBusy = false,
  disabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      role="button"
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {glyph && !isBusy && <Glyph name={glyph} size={18} color={color} />}
      <Typography
        variant={variant === 'primary' ? 'button' : 'label'}
        color={color}
        align="center"
        numberOfLines={2}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = defineStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  primary: { minHeight: 48, backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.surfaceVariant },
  surface: { backgroundColor: palette.surface },
  danger: { backgroundColor: palette.tints.danger },
  link: { paddingHorizontal: SPACING.xs },
}));
