import { useTranslation } from 'react-i18next';
import type { RequestError } from '@data/api/requestError';
import { Notice } from '@ui/shared/components/feedback/Notice';

const EXPLAINED_CODES = ['rateLimited', 'mailUnavailable', 'sessionExpired'] as const;

export function AccountErrorNotice({ error }: { error: RequestError }) {
  const { t } = useTranslation(['account', 'common']);
  const code = EXPLAINED_CODES.find(explainedCode => explainedCode === error.code);
  const fallbackKey = error.isRetryable
    ? 'common:errors.unreachable'
    : 'common:errors.invalidRequest';
  const key = code ? (`errors.${code}` as const) : fallbackKey;

  return (
    <Notice
      glyph="alert-circle-outline"
      tone="danger"
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
    />
  );
}
