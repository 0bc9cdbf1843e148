import { Platform } from 'react-native';
import type { AppServices } from '@domain/appServices';
import { createBackgroundFetchScheduler } from './backgroundFetchScheduler';
import { createAndroidPush } from './push/android/androidPush';
import { createIosPush } from './push/ios/iosPush';
import { createNotifeePushService } from './push/notifeePushService';
import type { PushOptions } from './push/platformPush';

const PLATFORM_PUSH_FACTORIES = { ios: createIosPush, android: createAndroidPush };

export function createPhoneServices(options: PushOptions): AppServices {
  const { apiUrl, crashReporter, getCurrentTime } = options;
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    apiUrl,
    platform,
    crashReporter,
    getCurrentTime,
    pushService: createNotifeePushService(options, PLATFORM_PUSH_FACTORIES[platform]),
    backgroundScheduler: createBackgroundFetchScheduler(crashReporter),
  };
}
