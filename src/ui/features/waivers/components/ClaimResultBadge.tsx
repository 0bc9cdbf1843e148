import { useTranslation } from 'react-i18next';
import type { WaiverClaim } from '@data/api/types';
import { Badge } from '@ui/shared/components/display/Badge';

const RESULT_TONES = { success: 'primary', lost: 'danger', invalid: 'neutral' } as const;

export function ClaimResultBadge({ result }: Pick<WaiverClaim, 'result'>) {
  const { t } = useTranslation('waivers');

  return <Badge tone={RESULT_TONES[result]} label={t(`result.${result}`)} />;
}
