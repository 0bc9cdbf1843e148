import { MAX_TEAM_COUNT } from '@domain/limits';
import { buildProfile, type ApiState } from './apiState';
import { presentTeamLink, presentWatchItem } from './profileRoutes';
import { defineRoute, throwRequestError, type ApiRequest } from './route';

export const DEVICE_ID = '6f1c1c2e-5d0b-4a57-9d55-0c3f6f6b1a10';
export const SIGN_IN_CODE = '246810';

export function checkCredentials(
  state: ApiState,
  { route, deviceSecret, sessionToken }: ApiRequest,
): void {
  if (route === 'PUT /device' && deviceSecret === null) {
    return;
  }
  if (deviceSecret === null || deviceSecret !== state.deviceSecret) {
    throwRequestError(401, 'deviceUnauthorized');
  }
  if (sessionToken !== null && sessionToken !== state.session?.token) {
    throwRequestError(401, 'sessionExpired');
  }
}

function mergeIntoAccount(state: ApiState) {
  const { profile, accountProfile } = state;
  const teams = [...new Set([...accountProfile.teams, ...profile.teams])];
  const overflowTeams = teams.splice(MAX_TEAM_COUNT);
  const allItems = [...accountProfile.watchItems, ...profile.watchItems];
  const watchItems = allItems.filter(item => teams.some(team => team.leagueId === item.leagueId));

  state.profile = { teams, watchItems, prefs: accountProfile.prefs };
  return {
    overflowTeamLinks: overflowTeams.map(team => presentTeamLink(team, state.season)),
    overflowWatchItems: allItems.filter(item => !watchItems.includes(item)).map(presentWatchItem),
  };
}

function endSession({ state }: { state: ApiState }) {
  state.session = null;
  return {};
}

export const DEVICE_ROUTES = [
  defineRoute<'registerDevice'>('PUT /device', ({ state, deviceSecret }) => {
    if (deviceSecret !== null) {
      return { deviceId: DEVICE_ID, accountEmail: state.session?.email ?? null };
    }
    state.deviceSecret = `secret-${Date.now()}`;
    state.session = null;
    state.profile = buildProfile();
    return { deviceId: DEVICE_ID, deviceSecret: state.deviceSecret, accountEmail: null };
  }),

  defineRoute<'listAlerts'>('GET /alerts', ({ state }) => ({ alerts: state.alerts })),

  defineRoute<'listReminders'>('GET /reminders', ({ state }) => ({ reminders: state.reminders })),

  defineRoute<'getLiveCard'>('GET /live-card', ({ state }) => ({
    card: state.liveCard,
    nextWindowStartsAt: state.nextWindowStartsAt,
  })),

  defineRoute<'reportLiveCard'>('PUT /live-card/windows/.+', () => ({})),

  defineRoute<'requestCode'>('POST /auth/code', () => ({ resendAfterSeconds: 60 })),

  defineRoute<'verifyCode'>('POST /auth/verify', ({ state, body }) => {
    if (body.code !== SIGN_IN_CODE) {
      throwRequestError(401, 'codeNotValid');
    }
    state.session = { email: body.email, token: `token-${Date.now()}` };
    return { ...state.session, ...mergeIntoAccount(state) };
  }),

  defineRoute<'deleteSession'>('DELETE /auth/session', endSession),

  defineRoute<'deleteAccount'>('DELETE /account', input =>
    input.sessionToken === null ? throwRequestError(401, 'sessionExpired') : endSession(input),
  ),
];
