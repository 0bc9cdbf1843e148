import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { GUTTER, RADII, SPACING } from '@ui/shared/theme/tokens';
import { Typography } from '../display/Typography';
import { Inline } from './Inline';

interface SheetProps {
  title: string;
  titleTrailing?: ReactNode;
  children: ReactNode;
}

/** The root of a route in the stack's sheet group. Dismissing the sheet pops the route. */
export function Sheet({ title, titleTrailing, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  function popRoute() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      topInset={insets.top + SPACING.xl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={popRoute}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={popRoute}
          style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          <Inline justify="space-between">
            <Typography role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Typography>
            {titleTrailing}
          </Inline>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.close')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = defineStyles(palette => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: palette.textSecondary,
  },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
}));
