import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores what Swift needs to upload Live Activity tokens without JavaScript. */
  setCredential(apiUrl: string, deviceSecret: string): Promise<void>;
  /** Starts or updates the Live Activity. `cardJson` decodes into the Swift ScoreCard struct. */
  showCard(cardJson: string): Promise<void>;
  endCard(cardJson: string): Promise<void>;
  removeCards(): Promise<void>;
}

/** Implemented on iOS only. */
export function getScoreCardModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('ScoreCard');
}
