import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Button, type ButtonAction } from '../controls/Button';

interface ConfirmationButtonsProps {
  confirm: ButtonAction;
  cancel: ButtonAction;
}

/** The two answers to a question about a destructive action. */
export function ConfirmationButtons({ confirm, cancel }: ConfirmationButtonsProps) {
  return (
    <View style={styles.buttons}>
      <Button variant="danger" glyph="trash-can-outline" {...confirm} />
      <Button variant="secondary" {...cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
});
