import type { TeamLink } from '@data/stores/teamLinksStore';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';

/** The round of `gameweek`, or the latest round when it is undefined, with the picker's range. */
export function useWaiverRound(team: TeamLink, gameweek: number | undefined) {
  const { queries } = useDataLayer();
  const round = useResource(queries.getWaiverRound(team, gameweek));
  // Keeps the picker usable while another round loads or fails.
  const latestRound = useResource(queries.getWaiverRound(team));
  const loadedRound = [round, latestRound].find(resource => resource.status === 'ready')?.data;
  const range =
    loadedRound && loadedRound.state !== 'notDrafted'
      ? {
          gameweek: gameweek ?? loadedRound.gameweek,
          firstGameweek: loadedRound.firstGameweek,
          lastGameweek: loadedRound.defaultGameweek,
        }
      : null;

  return { round, range };
}
