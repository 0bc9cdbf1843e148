import type { Request } from 'express';
import { RESEND_INTERVAL_SECONDS } from '../../domain/accounts/signInLimits.js';
import type { Clock } from '../../domain/clock.js';
import { HOUR_MS } from '../../domain/durations.js';
import type { AccountService } from '../../services/accounts/accountService.js';
import type { SignInCodeService } from '../../services/accounts/signInCodeService.js';
import type { DeviceService } from '../../services/devices/deviceService.js';
import type { TeamLinkService } from '../../services/devices/teamLinkService.js';
import type { WatchlistService } from '../../services/devices/watchlistService.js';
import {
  deleteAccountContract,
  deleteSessionContract,
  requestCodeContract,
  verifyCodeContract,
} from '../contracts/auth.js';
import { readCredentials } from '../credentials.js';
import { presentWatchItem } from '../presenters/watchItem.js';
import { createRoute, type Route } from '../route.js';
import { limitRouteRate } from '../routeRateLimit.js';

interface Dependencies {
  clock: Clock;
  accountService: AccountService;
  deviceService: DeviceService;
  signInCodeService: SignInCodeService;
  teamLinkService: TeamLinkService;
  watchlistService: WatchlistService;
  maxCodesPerHour: number;
}

export function createAuthRoutes({
  clock,
  accountService,
  deviceService,
  signInCodeService,
  teamLinkService,
  watchlistService,
  maxCodesPerHour,
}: Dependencies): Route[] {
  /** Ignores the bearer token, so that an expired session cannot block a new sign-in. */
  async function identifyOptionalDevice(request: Request) {
    const { deviceSecret } = readCredentials(request);
    return deviceSecret === undefined ? undefined : deviceService.identifyDevice(deviceSecret);
  }

  const codeRoute = createRoute(requestCodeContract, async ({ body, request }) => {
    const device = await identifyOptionalDevice(request);
    await signInCodeService.sendCode(body.email, device?.id ?? null);
    return { updatedAt: clock.now().toISOString(), resendAfterSeconds: RESEND_INTERVAL_SECONDS };
  });

  return [
    limitRouteRate(codeRoute, {
      limit: maxCodesPerHour,
      windowMs: HOUR_MS,
      errorMessage: `Code requests exceed ${maxCodesPerHour} per hour`,
    }),
    createRoute(verifyCodeContract, async ({ body, request }) => {
      const device = await identifyOptionalDevice(request);
      const { token, overflow } = await accountService.signIn(body.email, body.code, device);
      const overflowLinks = await teamLinkService.addLinkStatus(overflow.teamLinks, null);
      const overflowPlayers = await watchlistService.loadWatchedPlayers(overflow.watchItems);
      return {
        updatedAt: clock.now().toISOString(),
        token,
        email: body.email,
        overflowTeamLinks: overflowLinks.map(link => ({ ...link, isActive: false })),
        overflowWatchItems: overflowPlayers.map(presentWatchItem),
      };
    }),
    createRoute(deleteSessionContract, async ({ request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      await accountService.signOut(device);
      return { updatedAt: clock.now().toISOString() };
    }),
    createRoute(deleteAccountContract, async ({ request }) => {
      await accountService.deleteAccount(readCredentials(request).sessionToken);
      return { updatedAt: clock.now().toISOString() };
    }),
  ];
}
