import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@ui/shared/components/controls/Button';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { ListCard } from '@ui/shared/components/layout/Card';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { TitledSection } from '@ui/shared/components/layout/TitledSection';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import { AlertRow } from './AlertRow';

const PREVIEW_COUNT = 3;

export function RecentAlertsSection() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const inbox = useResource(useDataLayer().queries.listAlerts());

  return (
    <TitledSection title={t('recent.title')}>
      <ResourceView
        resource={inbox}
        skeleton={<SkeletonRows rowCount={1} />}
        hasFreshnessNotice={false}
      >
        {({ alerts }) => (
          <ListCard>
            {alerts.length === 0 && (
              <ListRow
                title={t('recent.emptyTitle')}
                subtitle={t('recent.emptyMessage')}
                leading={<GlyphTile name="bell-sleep-outline" tone="neutral" />}
              />
            )}
            {alerts.slice(0, PREVIEW_COUNT).map(alert => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
            {alerts.length > PREVIEW_COUNT && (
              <Button
                variant="link"
                label={t('recent.seeAll')}
                onPress={() => navigation.navigate('RecentAlerts')}
              />
            )}
          </ListCard>
        )}
      </ResourceView>
    </TitledSection>
  );
}
