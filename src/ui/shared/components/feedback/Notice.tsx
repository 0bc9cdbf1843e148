import { StyleSheet, View } from 'react-native';
import type { Tone } from '@ui/shared/theme/palette';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Button, type ButtonAction } from '../controls/Button';
import { Glyph, type GlyphName } from '../display/Glyph';
import { Typography } from '../display/Typography';
import { Inline } from '../layout/Inline';

interface NoticeProps {
  glyph: GlyphName;
  title: string;
  message?: string;
  /** Short text at the end of the title's line. */
  detail?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function Notice({ glyph, title, message, detail, tone = 'warning', action }: NoticeProps) {
  const { tints } = usePalette();

  return (
    <View style={[styles.notice, { backgroundColor: tints[tone] }]}>
      <Inline accessible role="alert" aria-live="polite">
        <Glyph name={glyph} size={22} color={tone} />
        <View style={styles.lines}>
          <Inline gap="xxs" justify="space-between" canWrap>
            <Typography variant="labelSmall" color={tone}>
              {title}
            </Typography>
            {detail !== undefined && (
              <Typography variant="caption" color="neutral">
                {detail}
              </Typography>
            )}
          </Inline>
          {message !== undefined && <Typography variant="bodySmall">{message}</Typography>}
        </View>
      </Inline>
      {action && <Button variant="surface" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  lines: { flex: 1 },
});
