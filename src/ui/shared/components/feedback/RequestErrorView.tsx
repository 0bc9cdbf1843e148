import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '@data/api/requestError';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { MessageView } from './MessageView';

const EXPLAINED_CODES = [
  'feedUnavailable',
  'rateLimited',
  'teamNotFound',
  'leagueNotFound',
  'playerNotFound',
  'gameweekNotFound',
  'reviewNotReady',
] as const;

interface RequestErrorViewProps {
  error: RequestError;
  isRetrying: boolean;
  onRetry: () => void;
}

export function RequestErrorView({ error, isRetrying, onRetry }: RequestErrorViewProps) {
  const { t } = useTranslation();
  if (error.code === 'seasonEnded') {
    return <ReconnectView />;
  }
  const fallbackKey = error.isRetryable ? 'unreachable' : 'invalidRequest';
  const key = EXPLAINED_CODES.find(code => code === error.code) ?? fallbackKey;
  const retryAction = { label: t('actions.retry'), isBusy: isRetrying, onPress: onRetry };

  return (
    <MessageView
      glyph={error.isRetryable ? 'cloud-alert-outline' : 'alert-circle-outline'}
      tone={error.isRetryable ? 'danger' : 'warning'}
      title={t(`errors.${key}.title`)}
      message={t(`errors.${key}.message`)}
      action={error.isRetryable ? retryAction : undefined}
    />
  );
}

/** Shown when the active team's link is from an earlier season. */
export function ReconnectView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entryId } = useActiveTeam();

  return (
    <MessageView
      glyph="calendar-refresh-outline"
      title={t('errors.seasonEnded.title')}
      message={t('errors.seasonEnded.message')}
      action={{
        label: t('actions.reconnect'),
        onPress: () => navigation.navigate('Connect', { replacedEntryId: entryId }),
      }}
    />
  );
}
