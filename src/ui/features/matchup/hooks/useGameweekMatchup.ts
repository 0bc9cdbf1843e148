import { useState } from 'react';
import type { TeamLink } from '@data/stores/teamLinksStore';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';

interface GameweekRange {
  gameweek: number;
  firstGameweek: number;
  lastGameweek: number;
}

/** The matchup of the selected gameweek. With no selection it follows the server's default. */
export function useGameweekMatchup(team: TeamLink) {
  const { queries } = useDataLayer();
  // Includes the bounds, so that the picker stays usable while a gameweek loads or fails.
  const [selection, setSelection] = useState<GameweekRange | null>(null);
  const matchup = useResource(queries.getMatchup(team, selection?.gameweek));
  const range =
    matchup.status === 'ready' && matchup.data.seasonPhase !== 'notDrafted'
      ? {
          gameweek: matchup.data.gameweek,
          firstGameweek: matchup.data.firstGameweek,
          lastGameweek: matchup.data.defaultGameweek,
        }
      : selection;

  function selectGameweek(gameweek: number) {
    setSelection(range && gameweek !== range.lastGameweek ? { ...range, gameweek } : null);
  }

  return { matchup, range, selectGameweek };
}
