import { useTranslation } from 'react-i18next';
import { MessageView } from '@ui/shared/components/feedback/MessageView';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { ListCard } from '@ui/shared/components/layout/Card';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { AlertRow } from '../components/AlertRow';

export function RecentAlertsScreen({ navigation }: StackRouteProps<'RecentAlerts'>) {
  const { t } = useTranslation('alerts');
  const inbox = useResource(useDataLayer().queries.listAlerts());

  return (
    <ScreenFrame>
      <StackHeader title={t('recent.title')} />
      <ScrollBody resource={inbox}>
        <ResourceView resource={inbox} skeleton={<SkeletonRows rowCount={6} />}>
          {({ alerts }) =>
            alerts.length === 0 ? (
              <MessageView
                glyph="bell-sleep-outline"
                title={t('recent.emptyTitle')}
                message={t('recent.emptyMessage')}
                action={{ label: t('recent.emptyAction'), onPress: () => navigation.goBack() }}
              />
            ) : (
              <ListCard>
                {alerts.map(alert => (
                  <AlertRow key={alert.id} alert={alert} />
                ))}
              </ListCard>
            )
          }
        </ResourceView>
      </ScrollBody>
    </ScreenFrame>
  );
}
