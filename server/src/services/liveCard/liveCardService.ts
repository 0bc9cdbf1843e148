import type { Database } from '../../db/database.js';
import {
  deleteCardsCreatedBefore,
  deleteExcessCards,
  listDeviceCards,
  saveCardReport,
  saveLiveCardSettings,
  type CardReport,
  type SettingsReport,
} from '../../db/liveCardRepository.js';
import { listTeamLinks } from '../../db/teamLinkRepository.js';
import type { Clock } from '../../domain/clock.js';
import type { Device } from '../../domain/devices/device.js';
import { findActiveLink, type TeamLink } from '../../domain/devices/profile.js';
import { DAY_MS } from '../../domain/durations.js';
import { hideIfDismissed } from '../../domain/liveCard/cardPushes.js';
import type { LeagueReader, SeasonReader } from '../game/gameReader.js';
import type { CardReader } from './cardReader.js';

/** Longer than any window, so a deleted row cannot let a card start again. */
const CARD_RETENTION_MS = DAY_MS;
/** A device chooses the window ids that it reports, so their number needs a limit. */
const MAX_CARDS_PER_DEVICE = 20;

interface Dependencies {
  database: Database;
  clock: Clock;
  seasonReader: SeasonReader;
  leagueReader: LeagueReader;
  cardReader: CardReader;
}

export type LiveCardService = ReturnType<typeof createLiveCardService>;

export function createLiveCardService(dependencies: Dependencies) {
  const { database, clock, seasonReader, leagueReader, cardReader } = dependencies;

  async function findTeamStatus(link: TeamLink, gameweek: number) {
    // The lineups of a team that was linked a moment ago are not stored yet.
    await leagueReader.getLineups(link.leagueId, gameweek);
    const findStatus = await cardReader.createStatusLookup([link.leagueId]);
    return findStatus(link);
  }

  return {
    async getStatus(device: Device) {
      const { snapshot, updatedAt } = await seasonReader.getSeason();
      const { currentGameweek } = snapshot.status;
      const links = await listTeamLinks(database, device.profileId);
      const link = findActiveLink(links, snapshot.season, device.activeEntryId);
      const status =
        link && currentGameweek !== null && (await findTeamStatus(link, currentGameweek));
      if (!status) {
        return { updatedAt, card: null, nextWindowStartsAt: null };
      }
      const card = hideIfDismissed(status.card, await listDeviceCards(database, device.id));
      return { ...status, updatedAt, card };
    },

    updateSettings: (device: Device, settings: SettingsReport) =>
      database.transaction(transaction => saveLiveCardSettings(transaction, device.id, settings)),

    async reportCard(device: Device, report: CardReport): Promise<void> {
      await saveCardReport(database, device.id, report, clock.now());
      await deleteExcessCards(database, device.id, MAX_CARDS_PER_DEVICE);
    },

    pruneCards: () =>
      deleteCardsCreatedBefore(database, new Date(clock.now().getTime() - CARD_RETENTION_MS)),
  };
}
