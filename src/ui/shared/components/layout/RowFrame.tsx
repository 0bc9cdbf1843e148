import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { SPACING, TOUCH_TARGET_SIZE } from '@ui/shared/theme/tokens';
import { Touchable, type TouchableProps } from '../controls/Touchable';

export interface RowFrameProps extends Omit<TouchableProps, 'role'> {
  /** The role of a row with `onPress`; "button" by default. */
  role?: TouchableProps['role'];
  isHighlighted?: boolean;
  /** A separate control at the row's end, outside the row's own touch target. */
  action?: ReactNode;
  children: ReactNode;
}

/** Padding, highlight and press handling for a row with custom content. */
export function RowFrame({
  isHighlighted = false,
  action,
  style,
  children,
  ...touchableProps
}: RowFrameProps) {
  const styles = useStyles();
  const contentStyle = [styles.content, action !== undefined && styles.contentBeforeAction, style];

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {isHighlighted && <View style={styles.marker} />}
      {touchableProps.onPress ? (
        <Touchable role="button" style={contentStyle} {...touchableProps}>
          {children}
        </Touchable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={touchableProps['aria-label']}
          style={contentStyle}
        >
          {children}
        </View>
      )}
      {action}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: palette.highlight },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: palette.primary,
  },
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  contentBeforeAction: { paddingRight: 0 },
}));
