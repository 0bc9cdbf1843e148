import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '@ui/shared/theme/tokens';
import { GlyphButton } from '../controls/GlyphButton';
import { Typography } from '../display/Typography';
import { Inline } from './Inline';

interface StackHeaderProps {
  title?: string;
  trailing?: ReactNode;
}

export function StackHeader({ title, trailing }: StackHeaderProps) {
  return (
    <Inline justify="space-between" style={styles.header}>
      <BackControl />
      {title !== undefined && (
        <Typography role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Typography>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </Inline>
  );
}

function BackControl() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <GlyphButton
      glyph="chevron-left"
      size={28}
      aria-label={t('actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.xs },
  trailing: { minWidth: TOUCH_TARGET_SIZE },
});
