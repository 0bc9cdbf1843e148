import { randomUUID } from 'node:crypto';
import { without } from 'es-toolkit';
import type { Database } from '../../db/database.js';
import { getPrefs, updatePrefs } from '../../db/profileRepository.js';
import { deleteTeamLink, insertTeamLinks, listTeamLinks } from '../../db/teamLinkRepository.js';
import { deleteWatchItemsOfUnlinkedLeagues } from '../../db/watchItemRepository.js';
import type { Clock } from '../../domain/clock.js';
import type { Device } from '../../domain/devices/device.js';
import {
  applyTeamLinkLimit,
  findActiveLink,
  MAX_TEAM_LINK_COUNT,
  type TeamLink,
} from '../../domain/devices/profile.js';
import { ApplicationError } from '../../domain/errors.js';
import type { LeagueReader, SeasonReader } from '../game/gameReader.js';
import { changeProfile } from './profileChanges.js';

interface Dependencies {
  database: Database;
  clock: Clock;
  seasonReader: SeasonReader;
  leagueReader: LeagueReader;
}

interface TeamReference {
  entryId: number;
  season?: number;
}

interface TeamLinkWithStatus extends TeamLink {
  isExpired: boolean;
  isActive: boolean;
}

export type TeamLinkService = ReturnType<typeof createTeamLinkService>;

/** Deletes the link with its mute setting and, if it was the league's last, the watch items. */
async function unlinkTeam(transaction: Database, profileId: string, link: TeamLink) {
  await deleteTeamLink(transaction, profileId, link.id);
  await deleteWatchItemsOfUnlinkedLeagues(transaction, profileId);
  const { mutedEntryIds } = await getPrefs(transaction, profileId);
  await updatePrefs(transaction, profileId, {
    mutedEntryIds: without(mutedEntryIds, link.entryId),
  });
}

export function createTeamLinkService({
  database,
  clock,
  seasonReader,
  leagueReader,
}: Dependencies) {
  async function getCurrentSeason() {
    return (await seasonReader.getSeason()).snapshot.season;
  }

  async function addLinkStatus(
    links: TeamLink[],
    activeEntryId: number | null,
  ): Promise<TeamLinkWithStatus[]> {
    // A device can list its links before the first feed read, when there is no season yet.
    if (links.length === 0) {
      return [];
    }
    const season = await getCurrentSeason();
    const activeLink = findActiveLink(links, season, activeEntryId);
    return links.map(link => ({
      ...link,
      isExpired: link.season !== season,
      isActive: link === activeLink,
    }));
  }

  async function buildTeamLink({
    entryId,
    season: expectedSeason,
  }: TeamReference): Promise<TeamLink> {
    await seasonReader.getSeason(expectedSeason);
    const { season, league } = await leagueReader.getLeagueByEntry(entryId);
    const entry = league.entries.find(candidate => candidate.entryId === entryId);
    if (!entry) {
      throw new ApplicationError('teamNotFound', `League ${league.id} has no entry ${entryId}`);
    }
    return {
      id: randomUUID(),
      season,
      entryId,
      teamName: entry.teamName,
      leagueId: league.id,
      leagueName: league.name,
      scoring: league.scoring,
      addedAt: clock.now().toISOString(),
    };
  }

  return {
    addLinkStatus,

    async listTeamLinks(device: Device) {
      return addLinkStatus(await listTeamLinks(database, device.profileId), device.activeEntryId);
    },

    async addTeamLink(device: Device, team: TeamReference) {
      const newLink = await buildTeamLink(team);
      const links = await changeProfile(database, device.id, async (transaction, profileId) => {
        await insertTeamLinks(transaction, profileId, [newLink]);
        const { keptLinks, overflowLinks, displacedLinks } = applyTeamLinkLimit(
          await listTeamLinks(transaction, profileId),
        );
        if (overflowLinks.length > 0) {
          throw new ApplicationError(
            'teamLimitReached',
            `At most ${MAX_TEAM_LINK_COUNT} teams can be connected`,
          );
        }
        for (const link of displacedLinks) {
          await unlinkTeam(transaction, profileId, link);
        }
        return keptLinks;
      });
      return addLinkStatus(links, device.activeEntryId);
    },

    async removeTeamLink(device: Device, team: TeamReference) {
      const season = team.season ?? (await getCurrentSeason());
      const remainingLinks = await changeProfile(
        database,
        device.id,
        async (transaction, profileId) => {
          const links = await listTeamLinks(transaction, profileId);
          const removedLink = links.find(
            link => link.season === season && link.entryId === team.entryId,
          );
          if (removedLink) {
            await unlinkTeam(transaction, profileId, removedLink);
          }
          return links.filter(link => link !== removedLink);
        },
      );
      return addLinkStatus(remainingLinks, device.activeEntryId);
    },
  };
}
