import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface DeviceToken {
  value: string;
  isSandbox: boolean;
}

export interface Spec extends TurboModule {
  /** Asks APNs for the device token, which arrives through `onToken`. */
  requestToken(): void;
  readonly onToken: CodegenTypes.EventEmitter<DeviceToken>;
  /** Emits the dedupe key of a remote alert that arrived in the foreground. */
  readonly onAlert: CodegenTypes.EventEmitter<string>;
}

/** Implemented on iOS only. */
export function getRemoteNotificationsModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('RemoteNotifications');
}
