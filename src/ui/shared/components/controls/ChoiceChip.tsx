import { View } from 'react-native';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII } from '@ui/shared/theme/tokens';
import { Typography } from '../display/Typography';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceChipProps extends Partial<Pick<TouchableProps, 'aria-label' | 'style'>> {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
}

export function ChoiceChip({ label, isSelected, style, ...touchableProps }: ChoiceChipProps) {
  const styles = useStyles();

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Typography variant="labelSmall" isCompact color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(palette => ({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
