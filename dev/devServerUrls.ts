import { TurboModuleRegistry, type TurboModule } from 'react-native';
import { findApiUrl } from '@data/platform/apiUrl';

const API_PORT = 3000;
const CONTROLS_PORT = 3001;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The dev server runs beside Metro, whose host a simulator, an emulator and a phone all know. */
export function getDevServerUrls() {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const { hostname } = new URL(sourceCode.getConstants().scriptURL);
  return {
    apiUrl: findApiUrl() ?? `http://${hostname}:${API_PORT}`,
    controlsUrl: `http://${hostname}:${CONTROLS_PORT}`,
  };
}
