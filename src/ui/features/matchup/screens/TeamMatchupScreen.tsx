import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { MatchupBody } from '../components/MatchupBody';

/** The matchup of any team in the active team's league. */
export function TeamMatchupScreen({ route }: StackRouteProps<'TeamMatchup'>) {
  const { t } = useTranslation();
  const { queries } = useDataLayer();
  const { season } = useActiveTeam();
  const { entryId, gameweek } = route.params;
  const matchup = useResource(queries.getMatchup({ entryId, season }, gameweek));

  return (
    <ScreenFrame>
      <StackHeader title={t('gameweek.long', { gameweek })} />
      <MatchupBody resource={matchup} />
    </ScreenFrame>
  );
}
