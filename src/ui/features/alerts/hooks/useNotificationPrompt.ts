import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';

/** Opens the prompt once per install. Call it from a screen that requires a connected team. */
export function useNotificationPrompt(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { notifications, runtime } = useDataLayer().stores;
  const isUndetermined = useStore(runtime, state => state.permission === 'undetermined');

  useEffect(() => {
    if (isFocused && isUndetermined && !notifications.getState().wasPermissionPromptShown) {
      notifications.setState({ wasPermissionPromptShown: true });
      navigation.navigate('NotificationPrompt');
    }
  }, [isFocused, isUndetermined, navigation, notifications]);
}
