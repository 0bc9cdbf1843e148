import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { SECOND_MS } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { NoMovesMessage } from './NoMovesMessage';
import {
  CountdownCard,
  ProcessedCard,
  ProcessingCard,
  type RoundHeroProps,
} from './RoundHeroCards';
import { SuggestedClaims } from './SuggestedClaims';

export function RoundStatus(heroProps: RoundHeroProps) {
  const { t } = useTranslation('waivers');
  const { state, hasTransactions, claims } = heroProps.round;

  return (
    <>
      {(state === 'open' || state === 'processing') && (
        <UnprocessedRound {...heroProps}>
          <SuggestedClaims />
        </UnprocessedRound>
      )}
      {state === 'processed' && <ProcessedCard {...heroProps} />}
      {state === 'processed' && hasTransactions && claims.length === 0 && (
        <NoMovesMessage reason="noClaims" />
      )}
      {!hasTransactions && (
        <Notice
          glyph="cloud-question-outline"
          tone="info"
          title={t('noTransactions.title')}
          message={t('noTransactions.message')}
        />
      )}
    </>
  );
}

/** Shows `children` until the deadline. The game reports the start of processing some time later. */
function UnprocessedRound({ children, ...heroProps }: RoundHeroProps & { children: ReactNode }) {
  const remainingMs = Date.parse(heroProps.round.waiversAt) - useCurrentTime(SECOND_MS);
  if (heroProps.round.state === 'processing' || remainingMs <= 0) {
    return <ProcessingCard {...heroProps} />;
  }

  return (
    <>
      <CountdownCard {...heroProps} remainingMs={remainingMs} />
      {children}
    </>
  );
}
