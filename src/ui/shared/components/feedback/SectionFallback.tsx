import { useTranslation } from 'react-i18next';
import type { Resource } from '@ui/shared/hooks/useResource';
import { Notice } from './Notice';
import { SkeletonGroup, SkeletonRows } from './Skeleton';

interface SectionFallbackProps {
  resource: Resource<unknown>;
  failureTitle: string;
}

/** The states without data, for a resource that fills one section of a screen. */
export function SectionFallback({ resource, failureTitle }: SectionFallbackProps) {
  const { t } = useTranslation();
  const retryAction = {
    label: t('actions.retry'),
    isBusy: resource.isRefreshing,
    onPress: resource.refresh,
  };

  switch (resource.status) {
    case 'ready':
      return null;
    case 'loading':
      return (
        <SkeletonGroup>
          <SkeletonRows rowCount={3} />
        </SkeletonGroup>
      );
    case 'offline':
      return (
        <Notice
          glyph="wifi-off"
          tone="neutral"
          title={failureTitle}
          message={t('resource.offlineMessage')}
        />
      );
    case 'error':
      return (
        <Notice
          glyph="cloud-alert-outline"
          tone="danger"
          title={failureTitle}
          action={resource.error.isRetryable ? retryAction : undefined}
        />
      );
  }
}
