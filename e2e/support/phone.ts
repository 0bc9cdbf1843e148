import { expect, type Locator, type Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import type { ServerMessage } from '../../server/src/http/socket/connection.js';
import type { Backend } from './backend.js';

/** At this size the preview draws the phone in a frame, with its lock screen beside it. */
const LOCK_SCREEN_VIEWPORT = { width: 1240, height: 900 };

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export interface LaunchOptions {
  permission?: 'granted' | 'denied' | 'undetermined';
  /** The link of the notification whose tap launched the app. */
  link?: string;
}

export type Phone = ReturnType<typeof createPhone>;

function recordSocketMessages(page: Page): ServerMessage[] {
  const messages: ServerMessage[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) =>
      messages.push(JSON.parse(payload.toString()) as ServerMessage),
    ),
  );
  return messages;
}

/** One installation of the app. A name given as a string must match in full. */
export function createPhone(page: Page, { apiUrl, controlsUrl, clock }: Backend) {
  const screen = page.getByRole('main');
  const getElement = (role: Role, name?: Name) => screen.getByRole(role, { name, exact: true });

  return {
    page,
    screen,
    socketMessages: recordSocketMessages(page),
    getElement,
    getButton: (name: Name) => getElement('button', name),
    getText: (text: Name) => screen.getByText(text, { exact: true }).filter({ visible: true }),
    pressButton: (name: Name) => getElement('button', name).click(),
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),
    openTab: (name: string) => getElement('tab', name).click(),
    enterText: (label: string, text: string) => getElement('textbox', label).fill(text),

    async launchApp(options: LaunchOptions = {}) {
      const parameters = { api: apiUrl, controls: controlsUrl, permission: 'granted', ...options };
      await page.goto(`/?${new URLSearchParams(parameters).toString()}`);
      await expect(screen).not.toBeEmpty();
    },

    /** Holds the button until `effect` appears. */
    async longPressButton(name: Name, effect: Locator) {
      await getElement('button', name).hover();
      await page.mouse.down();
      await expect(effect).toBeVisible();
      await page.mouse.up();
    },

    /** The app polls the controls for the simulated time, so it lags after the clock moves. */
    async waitForClockSync() {
      await page.waitForResponse(
        async response =>
          response.url() === `${controlsUrl}/state` &&
          (await response.text()).includes(clock.now().toISOString()),
      );
    },

    /** Later API requests get no response. The socket stays open. */
    async suspendRequests() {
      await page.route(`${apiUrl}/**`, noop);
    },

    async failRequests() {
      await page.route(`${apiUrl}/**`, route => route.abort());
    },

    async showLockScreen() {
      await page.setViewportSize(LOCK_SCREEN_VIEWPORT);
      const region = page.getByRole('region', { name: 'Lock screen' });
      await expect(region).toBeVisible();
      return {
        liveCard: region.getByRole('button', { name: 'Live score card' }),
        /** A push is named "title, body". */
        getPush: (name: Name) => region.getByRole('button', { name }),
        dismissLiveCard: () => region.getByRole('button', { name: 'Dismiss card' }).click(),
      };
    },
  };
}
