import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from '@ui/shared/components/controls/Button';
import { Typography } from '@ui/shared/components/display/Typography';

/** A short sentence followed by a link-style button. */
export function InlinePrompt({ text, ...action }: ButtonAction & { text: string }) {
  return (
    <View style={styles.prompt}>
      <Typography variant="bodySmall" color="textSecondary" align="center">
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
});
