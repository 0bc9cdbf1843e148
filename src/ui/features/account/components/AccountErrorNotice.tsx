import { useTranslation } from 'react-i18next';
import type { RequestError } from '@data/api/requestError';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';

const EXPLAINED_CODES = ['rateLimited', 'mailUnavailable', 'sessionExpired'] as const;

export function AccountErrorNotice({ error }: { error: RequestError }) {
  const { t } = useTranslation(['account', 'common']);
  const code = EXPLAINED_CODES.find(explainedCode => explainedCode === error.code);
  const fallbackKey = error.isRetryable
    ? 'common:errors.unreachable'
    : 'common:errors.invalidRequest';
  const key = code ? (`errors.${code}` as const) : fallbackKey;
  const title = t(`${key}.title`);
  useAnnouncement(title);

  return (
    <Notice
      glyph="alert-circle-outline"
      tone="danger"
      title={title}
      message={t(`${key}.message`)}
    />
  );
}
