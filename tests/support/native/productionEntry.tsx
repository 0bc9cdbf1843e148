import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import type { InMemoryApi } from '../../../dev/inMemoryApi/inMemoryApi';
import { installFakeSystem } from '../fakeSystem';
import { flushUpdates } from '../time';
import { buildConfig } from './fakeNativeModules';

/** The name that MainActivity.kt and AppDelegate.swift request. */
const ROOT_COMPONENT_NAME = 'Draftside';

/** Evaluates index.js and renders the component that it registers. Works once per test file. */
export async function launchProductionEntry(api: InMemoryApi): Promise<void> {
  buildConfig.API_URL = 'https://api.draftside.test';
  installFakeSystem(true, 'active');
  Object.assign(globalThis, { fetch: api.fetch, WebSocket: api.sockets.WebSocket });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  await flushUpdates(() => jest.requireActual('../../../index'));

  const getRootComponent = registerComponent.mock.calls.find(
    ([name]) => name === ROOT_COMPONENT_NAME,
  )?.[1];
  if (!getRootComponent) {
    throw new Error(`index.js registered no component named ${ROOT_COMPONENT_NAME}`);
  }
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await flushUpdates();
}
