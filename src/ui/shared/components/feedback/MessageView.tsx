import { StyleSheet, View } from 'react-native';
import type { Tone } from '@ui/shared/theme/palette';
import { SPACING } from '@ui/shared/theme/tokens';
import { Button, type ButtonAction } from '../controls/Button';
import type { GlyphName } from '../display/Glyph';
import { GlyphTile } from '../display/Tile';
import { Typography } from '../display/Typography';

interface MessageViewProps {
  glyph: GlyphName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

/** An empty or failed state, centred in the remaining space. */
export function MessageView({ glyph, title, message, tone, action }: MessageViewProps) {
  return (
    <View style={styles.container}>
      <GlyphTile name={glyph} tone={tone} size={56} />
      <View style={styles.lines}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        {message !== undefined && (
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
        )}
      </View>
      {action && <Button style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  lines: { maxWidth: 300, gap: SPACING.xs },
  button: { minWidth: 180 },
});
