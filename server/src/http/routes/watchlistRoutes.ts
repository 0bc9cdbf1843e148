import type { Clock } from '../../domain/clock.js';
import type { DeviceService } from '../../services/devices/deviceService.js';
import type { WatchedPlayer, WatchlistService } from '../../services/devices/watchlistService.js';
import {
  addWatchItemContract,
  getWatchlistContract,
  removeWatchItemContract,
} from '../contracts/watchlist.js';
import { readCredentials } from '../credentials.js';
import { presentWatchItem } from '../presenters/watchItem.js';
import { createRoute, type Route } from '../route.js';

interface Dependencies {
  clock: Clock;
  deviceService: DeviceService;
  watchlistService: WatchlistService;
}

export function createWatchlistRoutes({
  clock,
  deviceService,
  watchlistService,
}: Dependencies): Route[] {
  function presentWatchlist(watchedPlayers: WatchedPlayer[]) {
    return { updatedAt: clock.now().toISOString(), items: watchedPlayers.map(presentWatchItem) };
  }

  return [
    createRoute(getWatchlistContract, async ({ request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      return presentWatchlist(await watchlistService.getWatchlist(device));
    }),
    createRoute(addWatchItemContract, async ({ body, request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      return presentWatchlist(await watchlistService.addWatchItem(device, body));
    }),
    createRoute(removeWatchItemContract, async ({ query, request }) => {
      const device = await deviceService.authenticateDevice(readCredentials(request));
      return presentWatchlist(await watchlistService.removeWatchItem(device, query));
    }),
  ];
}
