import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildProfile } from '../../../../../dev/inMemoryApi/apiState';
import { SIGN_IN_CODE } from '../../../../../dev/inMemoryApi/deviceRoutes';
import { buildTeams, USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { buildWatchItem } from '../../../../../dev/inMemoryApi/fixtures/watchlist';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../../../tests/support/renderApp';
import type { InstallOptions } from '../../../../../tests/support/testDevice';
import { advanceTime, MINUTE_MS, SECOND_MS } from '../../../../../tests/support/time';

const EMAIL = 'sam@example.com';
const CODE_FIELD = 'Six-digit code';

async function openSignIn(options?: InstallOptions) {
  const app = await renderApp(options);
  await openTab('Alerts');
  await pressButton('Sign in');
  return app;
}

async function requestCode(email = EMAIL) {
  await enterText('Email address', email);
  await pressButton('Email me a code');
}

async function signIn() {
  await requestCode();
  await enterText(CODE_FIELD, SIGN_IN_CODE);
}

describe('email step', () => {
  it('rejects a malformed address without a request', async () => {
    const { api } = await openSignIn();

    await requestCode('sam@');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toEqual([]);
  });

  it('keeps the address when the server is unreachable', async () => {
    const { api } = await openSignIn();
    api.setFault({ type: 'unreachable' });

    await requestCode();

    expect(screen.getByText("Can't reach Draftside")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('accepts an earlier code when a new one is rate limited', async () => {
    const { api } = await openSignIn();
    api.setFault({ type: 'error', status: 429, code: 'rateLimited', route: 'POST /auth/code' });

    await signIn();

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
});

describe('code step', () => {
  it('offers one-time-code autofill', async () => {
    await openSignIn();

    await requestCode();

    expect(screen.getByLabelText(CODE_FIELD)).toHaveProp('autoComplete', 'one-time-code');
  });

  it('says that a wrong code is not valid', async () => {
    await openSignIn();
    await requestCode();

    await enterText(CODE_FIELD, '000000');

    expect(screen.getByText('Code not valid')).toBeOnTheScreen();
  });

  it('starts a new code with the digit typed after a wrong one', async () => {
    await openSignIn();
    await requestCode();
    await enterText(CODE_FIELD, '000000');

    await enterText(CODE_FIELD, '0000004');

    expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('4');
  });

  it('announces a wrong code to a screen reader', async () => {
    await openSignIn();
    await requestCode();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await enterText(CODE_FIELD, '000000');

    expect(announce.mock.calls).toEqual([['Code not valid']]);
  });

  it('counts down to the next resend', async () => {
    await openSignIn();
    await requestCode();

    await advanceTime(20 * SECOND_MS);

    expect(screen.getByText('You can ask for a new code in 40 s')).toBeOnTheScreen();
  });

  it('sends a new code after a minute', async () => {
    const { api } = await openSignIn();
    await requestCode();
    await advanceTime(MINUTE_MS);

    await pressButton('Send a new code');

    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
  });

  it('sends the session token with later requests', async () => {
    const { api } = await openSignIn();

    await signIn();

    expect(api.requests.at(-1)?.sessionToken).toBe(api.state.session?.token);
  });
});

it("opens the account's team on a new phone", async () => {
  await renderApp({
    teams: [],
    apiState: { accountProfile: buildProfile({ teams: [USER_TEAM] }) },
  });
  await pressButton('Sign in');

  await signIn();

  expect(screen.getByRole('button', { name: /^Harbour Rovers.*Switch team/ })).toBeOnTheScreen();
});

it('leads from an account without teams to the team search', async () => {
  await renderApp({ teams: [] });
  await pressButton('Sign in');
  await signIn();
  await pressButton(/Manage account/);

  await pressButton('Connect a team');

  expect(screen.getByPlaceholderText('Team name')).toBeOnTheScreen();
});

describe('with more than 5 teams in total', () => {
  async function signInPastLimit() {
    const accountProfile = buildProfile({ teams: buildTeams(5) });
    const app = await openSignIn({ watchItems: [buildWatchItem()], apiState: { accountProfile } });
    await signIn();
    return app;
  }

  it('does not accept 6 teams', async () => {
    await signInPastLimit();

    await pressControl('checkbox', /^Harbour Rovers/);

    expect(screen.getByRole('button', { name: 'Keep these teams' })).toBeDisabled();
  });

  it('keeps the chosen teams with their watched players', async () => {
    const { api, getTeamNames } = await signInPastLimit();

    await pressControl('checkbox', /^Harbour Rovers/);
    await pressControl('checkbox', /^Team 1/);
    await pressButton('Keep these teams');

    expect(getTeamNames()).toEqual(['Team 2', 'Team 3', 'Team 4', 'Team 5', 'Harbour Rovers']);
    expect(api.state.profile.watchItems).toMatchObject([buildWatchItem()]);
  });

  it('offers the choice again after a restart', async () => {
    const { api } = await signInPastLimit();

    await relaunchApp(api);
    await openTab('Alerts');
    await pressButton('Choose your teams');

    expect(screen.getAllByRole('checkbox')).toHaveLength(6);
  });
});
