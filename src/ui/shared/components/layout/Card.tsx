import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { SectionTitle } from './SectionTitle';

interface CardProps {
  title?: string;
  titleTrailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, titleTrailing, style, children }: CardProps) {
  const styles = useStyles();

  return (
    <View style={[styles.card, styles.padded, style]}>
      {title !== undefined && <SectionTitle title={title} trailing={titleTrailing} />}
      {children}
    </View>
  );
}

/** A card of edge-to-edge rows, with a divider between its direct children. */
export function ListCard({ title, titleTrailing, style, children }: CardProps) {
  const styles = useStyles();
  const hasTitle = title !== undefined;

  return (
    <View style={[styles.card, style]}>
      {hasTitle && <SectionTitle title={title} trailing={titleTrailing} style={styles.listTitle} />}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {(hasTitle || index > 0) && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  const styles = useStyles();

  return <View style={styles.divider} />;
}

const useStyles = defineStyles(palette => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  padded: { gap: SPACING.sm, padding: SPACING.md },
  listTitle: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  divider: { height: 1, backgroundColor: palette.border },
}));
