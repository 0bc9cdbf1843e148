import { NativeModules, Platform } from 'react-native';
import './fakeNativeModules';
import { fakeNotifeeModule } from './fakeNotifeeModule';

// Jest's preset is iOS. Notifee reads the platform at import, so tests import this file first.
Object.assign(Platform, { OS: 'android' });
Object.assign(NativeModules, { RemoteNotifications: undefined, ScoreCard: undefined });

beforeEach(() => {
  Object.defineProperty(Platform, 'Version', {
    value: fakeNotifeeModule.ANDROID_API_LEVEL,
    writable: true,
  });
});
