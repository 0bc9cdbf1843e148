import { createAuthRoutes } from '../http/routes/authRoutes.js';
import { createDeviceRoutes } from '../http/routes/deviceRoutes.js';
import { createPrefsRoutes } from '../http/routes/prefsRoutes.js';
import { createTeamLinkRoutes } from '../http/routes/teamLinkRoutes.js';
import { createWatchlistRoutes } from '../http/routes/watchlistRoutes.js';
import { createSmtpMailer } from '../mail/mailer.js';
import { createAccountService } from '../services/accounts/accountService.js';
import { createSessionService } from '../services/accounts/sessionService.js';
import { createSignInCodeService } from '../services/accounts/signInCodeService.js';
import { createDeviceService } from '../services/devices/deviceService.js';
import { createPrefsService } from '../services/devices/prefsService.js';
import { createTeamLinkService } from '../services/devices/teamLinkService.js';
import { createWatchlistService } from '../services/devices/watchlistService.js';
import type { GameModule } from './gameModule.js';
import type { Infrastructure } from './infrastructure.js';

/** The per-IP limits are RATE_LIMIT_PER_MINUTE divided by these: 60 and 30 by default. */
const DEVICES_PER_MINUTE_DIVISOR = 10;
const CODES_PER_HOUR_DIVISOR = 20;

interface Dependencies {
  infrastructure: Infrastructure;
  game: GameModule;
}

export type DeviceModule = ReturnType<typeof createDeviceModule>;

export function createDeviceModule({ infrastructure, game }: Dependencies) {
  const { config, clock, database } = infrastructure;
  const { seasonReader, leagueReader } = game;
  const authSecret = config.AUTH_SECRET;
  const maxDevicesPerMinute = Math.ceil(config.RATE_LIMIT_PER_MINUTE / DEVICES_PER_MINUTE_DIVISOR);
  const maxCodesPerHour = Math.ceil(config.RATE_LIMIT_PER_MINUTE / CODES_PER_HOUR_DIVISOR);

  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const sessionService = createSessionService({ database, clock, authSecret });
  const signInCodeService = createSignInCodeService({ database, clock, mailer, authSecret });
  const services = {
    clock,
    signInCodeService,
    accountService: createAccountService({ database, clock, sessionService, signInCodeService }),
    deviceService: createDeviceService({ database, clock, sessionService }),
    prefsService: createPrefsService(database),
    teamLinkService: createTeamLinkService({ database, clock, seasonReader, leagueReader }),
    watchlistService: createWatchlistService({ database, clock, seasonReader, leagueReader }),
  };

  return {
    deviceService: services.deviceService,
    routes: [
      ...createDeviceRoutes({ ...services, maxDevicesPerMinute }),
      ...createTeamLinkRoutes(services),
      ...createPrefsRoutes(services),
      ...createWatchlistRoutes(services),
      ...createAuthRoutes({ ...services, maxCodesPerHour }),
    ],
  };
}
