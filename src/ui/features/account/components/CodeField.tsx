import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '@domain/signInInput';
import { FieldFrame } from '@ui/shared/components/controls/FieldFrame';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII } from '@ui/shared/theme/tokens';

/** iOS sends no touches to a view whose opacity is below 0.01. */
const INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  label: string;
  value: string;
  errorMessage?: string;
  onChangeText: (text: string) => void;
}

/** One cell for each digit, under one invisible input, so that paste and autofill work. */
export function CodeField({ label, value, errorMessage, onChangeText }: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <View>
        <Inline aria-hidden>
          {range(SIGN_IN_CODE_LENGTH).map(index => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === activeIndex && styles.activeCell,
                errorMessage !== undefined && styles.invalidCell,
              ]}
            >
              <Typography variant="figureLarge">{value[index]}</Typography>
            </View>
          ))}
        </Inline>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = defineStyles(palette => ({
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  activeCell: { borderWidth: 2, borderColor: palette.primary },
  invalidCell: { borderColor: palette.danger },
  // The text has almost no width, so a tap anywhere puts the cursor after the last digit.
  input: { position: 'absolute', inset: 0, opacity: INPUT_OPACITY, fontSize: 1 },
}));
