import { View } from 'react-native';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { Typography } from '../display/Typography';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  'aria-label'?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  'aria-label': accessibleLabel,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={accessibleLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Typography
                variant="labelSmall"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                isCompact
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: palette.surface },
  target: { flexGrow: 1, flexShrink: 1, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - SPACING.xs,
  },
  selectedSegment: { backgroundColor: palette.surfaceVariant },
}));
