import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ToastOutlet } from '@ui/shared/components/feedback/Toast';

/** Draws toasts inside the focused route, because a native modal covers the root view. */
export function RouteLayout({ isSheet, children }: { isSheet: boolean; children: ReactNode }) {
  const isFocused = useIsFocused();

  return (
    <>
      {children}
      {isFocused && <ToastOutlet edge={isSheet ? 'top' : 'bottom'} />}
    </>
  );
}
