import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';
import { SPACING } from '@ui/shared/theme/tokens';
import { Typography } from '../display/Typography';

interface FieldFrameProps {
  label?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above an input and the error below it. */
export function FieldFrame({ label, errorMessage, children }: FieldFrameProps) {
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      {label !== undefined && <Typography variant="labelSmall">{label}</Typography>}
      {children}
      {errorMessage !== undefined && (
        <Typography role="alert" variant="bodySmall" color="danger">
          {errorMessage}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
