import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@ui/app/App';
import type { InMemoryApi } from '../../dev/inMemoryApi/inMemoryApi';
import {
  installApp,
  launchDataLayer,
  stopDataLayer,
  type InstallOptions,
  type LaunchOptions,
} from './testDevice';
import { flushUpdates } from './time';

export async function launchApp(api: InMemoryApi, options?: LaunchOptions) {
  const device = await launchDataLayer(api, options);
  render(<App dataLayer={device.dataLayer} />);
  await flushUpdates();
  return device;
}

/** Renders the whole app against the in-memory API, with its first screen loaded. */
export function renderApp(options: InstallOptions & LaunchOptions = {}) {
  return launchApp(installApp(options), options);
}

/** A cold start on the storage that the running app leaves behind. */
export async function relaunchApp(api: InMemoryApi, options?: LaunchOptions) {
  screen.unmount();
  await stopDataLayer();
  return launchApp(api, options);
}

export function pressControl(role: string, name: string | RegExp): Promise<void> {
  return flushUpdates(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function enterText(label: string, text: string): Promise<void> {
  return flushUpdates(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function openTab(title: string): Promise<void> {
  return pressButton(new RegExp(`^${title}, tab`));
}
