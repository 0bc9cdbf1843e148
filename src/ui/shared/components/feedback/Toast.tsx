import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '@ui/shared/theme/tokens';
import { Button, type ButtonAction } from '../controls/Button';
import { Typography } from '../display/Typography';
import { FloatingBar } from './FloatingBar';

const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  action?: ButtonAction;
}

const CurrentToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(() => {
  throw new Error('useToast requires a ToastProvider ancestor.');
});

export function useToast(): (toast: Toast) => void {
  return use(SetToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}

export function ToastOutlet({ edge }: { edge: 'top' | 'bottom' }) {
  const toast = use(CurrentToastContext);
  const setToast = use(SetToastContext);
  const insets = useSafeAreaInsets();
  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  const offset =
    edge === 'top'
      ? { top: insets.top + SPACING.md }
      : { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.md };

  return (
    <FloatingBar offset={offset}>
      <Typography variant="labelSmall" style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, paddingVertical: SPACING.xs },
});
