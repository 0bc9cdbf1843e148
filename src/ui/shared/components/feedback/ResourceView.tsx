import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Freshness } from '@domain/freshness';
import type { Resource } from '@ui/shared/hooks/useResource';
import { FreshnessNotice } from './FreshnessNotice';
import { MessageView } from './MessageView';
import { RequestErrorView } from './RequestErrorView';
import { SkeletonGroup } from './Skeleton';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton: ReactNode;
  /** False for a secondary resource, so that a screen shows one notice. */
  hasFreshnessNotice?: boolean;
  children: (data: Data, freshness: Freshness) => ReactNode;
}

export function ResourceView<Data>({
  resource,
  skeleton,
  hasFreshnessNotice = true,
  children,
}: ResourceViewProps<Data>) {
  if (resource.status !== 'ready') {
    return <ResourceFallback resource={resource} skeleton={skeleton} />;
  }

  return (
    <>
      {hasFreshnessNotice && <FreshnessNotice freshness={resource.freshness} />}
      {children(resource.data, resource.freshness)}
    </>
  );
}

interface ResourceFallbackProps {
  resource: Exclude<Resource<unknown>, { status: 'ready' }>;
  skeleton: ReactNode;
}

/** The states without data, for a screen whose content has its own scroll view or list. */
export function ResourceFallback({ resource, skeleton }: ResourceFallbackProps) {
  const { t } = useTranslation();

  switch (resource.status) {
    case 'loading':
      return <SkeletonGroup>{skeleton}</SkeletonGroup>;
    case 'offline':
      return (
        <MessageView
          glyph="wifi-off"
          tone="warning"
          title={t('resource.offline')}
          message={t('resource.offlineMessage')}
        />
      );
    case 'error':
      return (
        <RequestErrorView
          error={resource.error}
          isRetrying={resource.isRefreshing}
          onRetry={resource.refresh}
        />
      );
  }
}
