import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from '@ui/shared/components/controls/Button';
import { Typography } from '@ui/shared/components/display/Typography';
import { TEXT_STYLES } from '@ui/shared/theme/tokens';

/** A short sentence followed by a link-style button. */
export function InlinePrompt({ text, ...action }: ButtonAction & { text: string }) {
  return (
    <View style={styles.prompt}>
      <Typography color="textSecondary" align="center" style={styles.text}>
        {text}
      </Typography>
      <Button variant="link" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The line height of the button's label, so that both share a baseline.
  text: { lineHeight: TEXT_STYLES.label.lineHeight },
});
