import { StyleSheet, View } from 'react-native';
import type { GlyphName } from '@ui/shared/components/display/Glyph';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { SPACING } from '@ui/shared/theme/tokens';

interface FormIntroductionProps {
  glyph: GlyphName;
  title: string;
  message: string;
}

export function FormIntroduction({ glyph, title, message }: FormIntroductionProps) {
  return (
    <View style={styles.introduction}>
      <Inline gap="md">
        <GlyphTile name={glyph} size={40} />
        <Typography role="heading" variant="title" numberOfLines={2}>
          {title}
        </Typography>
      </Inline>
      <Typography variant="bodyLarge" color="textSecondary">
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, marginVertical: SPACING.sm },
});
