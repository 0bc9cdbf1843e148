import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { FONTS, RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Glyph, type GlyphName } from '../display/Glyph';
import { FieldFrame } from './FieldFrame';
import { GlyphButton } from './GlyphButton';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur' | 'editable'> {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  isLabelVisible?: boolean;
  glyph?: GlyphName;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelVisible = true,
  glyph,
  errorMessage,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const { value, onChangeText, readOnly } = inputProps;

  return (
    <FieldFrame label={isLabelVisible ? label : undefined} errorMessage={errorMessage}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          readOnly && styles.readOnly,
        ]}
      >
        {glyph && <Glyph name={glyph} size={22} />}
        <TextInput
          aria-label={label}
          aria-disabled={readOnly}
          placeholderTextColor={palette.textSecondary}
          selectionColor={palette.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {value !== '' && !readOnly && (
          <GlyphButton
            glyph="close-circle"
            size={20}
            color="textSecondary"
            aria-label={t('actions.clear')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      glyph="magnify"
      isLabelVisible={false}
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}

const useStyles = defineStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger },
  readOnly: { opacity: 0.6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.medium,
    fontSize: 17,
    color: palette.text,
  },
}));
