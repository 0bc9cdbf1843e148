import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../../../../tests/support/renderApp';
import type { LaunchOptions } from '../../../../../tests/support/testDevice';

const PROMPT_TITLE = 'Never miss a goal';

async function connectFirstTeam({ permission = 'undetermined' }: LaunchOptions = {}) {
  const app = await renderApp({ teams: [], permission });
  await enterText('Team name', 'rovers');
  await pressButton(/^Harbour Rovers/);
  return app;
}

it('does not appear before a team is connected', async () => {
  await renderApp({ teams: [], permission: 'undetermined' });

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it("precedes the system's permission dialog after the first connection", async () => {
  const { pushService } = await connectFirstTeam();

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(pushService.store.getState().calls).not.toContain('requestPermission');
});

it('does not stop the matchup behind it from loading', async () => {
  await connectFirstTeam();

  expect(screen.getByText('Harbour 1', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('requests the permission when accepted', async () => {
  const { pushService } = await connectFirstTeam();

  await pressButton('Turn on notifications');

  expect(pushService.store.getState().permission).toBe('granted');
});

it('does not return after it was declined', async () => {
  const { api } = await connectFirstTeam();
  await pressButton('Not now');

  await relaunchApp(api, { permission: 'undetermined' });

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it.each(['granted', 'denied'] as const)(
  'does not appear when permission is %s',
  async permission => {
    await connectFirstTeam({ permission });

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  },
);
