import { StyleSheet, View } from 'react-native';
import { Typography } from '@ui/shared/components/display/Typography';
import { SPACING } from '@ui/shared/theme/tokens';

interface FormIntroductionProps {
  title: string;
  message: string;
}

export function FormIntroduction({ title, message }: FormIntroductionProps) {
  return (
    <View style={styles.introduction}>
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <Typography variant="bodyLarge" color="textSecondary">
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, marginVertical: SPACING.sm },
});
