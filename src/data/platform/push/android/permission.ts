import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { PermissionState } from '@domain/pushService';

const PERMISSION_PROMPT_API_LEVEL = 33;

/** Android reports "denied" before the first prompt too, so the app records that it has asked. */
const HAS_REQUESTED_KEY = 'draftside.hasRequestedNotificationPermission';

export async function getPermissionState(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  const supportsPrompt = Number(Platform.Version) >= PERMISSION_PROMPT_API_LEVEL;
  const hasRequested = (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) !== null;
  return supportsPrompt && !hasRequested ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<PermissionState> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermissionState();
}
