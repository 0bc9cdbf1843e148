import { useTranslation } from 'react-i18next';
import type { WaiverRound } from '@data/api/types';
import { GameweekPicker } from '@ui/shared/components/controls/GameweekPicker';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { TabHeader } from '@ui/shared/components/layout/TabHeader';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import type { Resource } from '@ui/shared/hooks/useResource';
import type { TabRouteProps } from '@ui/shared/navigation/routes';
import { NoMovesMessage } from '../components/NoMovesMessage';
import { RoundList } from '../components/RoundList';
import { useWaiverRound } from '../hooks/useWaiverRound';

export function WaiversScreen({ route, navigation }: TabRouteProps<'Waivers'>) {
  const { t } = useTranslation();
  const team = useActiveTeam();
  const { round, range } = useWaiverRound(team, route.params?.gameweek);

  // Without a gameweek parameter the screen follows the season.
  function selectGameweek(gameweek: number) {
    navigation.setParams({ gameweek: gameweek === range?.lastGameweek ? undefined : gameweek });
  }

  return (
    <ScreenFrame>
      <TabHeader
        title={t('tabs.waivers')}
        trailing={range && <GameweekPicker {...range} onChange={selectGameweek} />}
      />
      <WaiversBody key={team.entryId} resource={round} />
    </ScreenFrame>
  );
}

function WaiversBody({ resource }: { resource: Resource<WaiverRound> }) {
  if (resource.status === 'ready' && resource.data.state !== 'notDrafted') {
    return <RoundList key={resource.data.gameweek} resource={resource} />;
  }

  return (
    <ScrollBody resource={resource}>
      <ResourceView resource={resource} skeleton={<WaiversSkeleton />}>
        {() => <NoMovesMessage reason="notDrafted" />}
      </ResourceView>
    </ScrollBody>
  );
}

function WaiversSkeleton() {
  return (
    <>
      <SkeletonBlock height={140} radius="hero" />
      <SkeletonBlock height={12} width="35%" />
      <SkeletonRows rowCount={4} />
      <SkeletonBlock height={12} width="45%" />
      <SkeletonRows rowCount={3} />
    </>
  );
}
