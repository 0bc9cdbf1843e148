import { useTranslation } from 'react-i18next';
import type { FreeAgentSigning, ManagerImpact, Trade, WaiverClaim } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { formatWeekdayTime } from '@ui/shared/format/dates';
import { formatSignedNumber } from '@ui/shared/format/numbers';
import type { ContentColor } from '@ui/shared/theme/palette';
import { describeFailure } from '../format/claims';
import { ClaimResultBadge } from './ClaimResultBadge';
import { TeamMoves, type MoveRowProps } from './TeamMoves';

export function ClaimRow({ claim, ...rowProps }: MoveRowProps & { claim: WaiverClaim }) {
  const { t } = useTranslation('waivers');

  return (
    <TeamMoves
      {...rowProps}
      entryId={claim.entryId}
      moves={[claim]}
      note={describeFailure(claim, rowProps.roundIndex)}
      trailing={<ClaimResultBadge result={claim.result} />}
      trailingLabel={t(`result.${claim.result}`)}
      isDenied={claim.result !== 'success'}
    />
  );
}

function getImpactColor(points: number | null): ContentColor {
  if (points === null || points === 0) {
    return 'textSecondary';
  }
  return points > 0 ? 'primary' : 'danger';
}

export function ImpactRow({ impact, ...rowProps }: MoveRowProps & { impact: ManagerImpact }) {
  const { t } = useTranslation(['waivers', 'common']);
  const { entryId, impact: points } = impact;
  const figure = points === null ? t('impact.notApplicable') : formatSignedNumber(points);
  const moves = impact.moves.map(move => ({
    ...move,
    inCaption: t('common:points', { count: move.inPoints }),
    outCaption: move.isOutPlayerAbsent
      ? t('impact.didNotPlay')
      : t('common:points', { count: move.outPoints }),
  }));

  return (
    <TeamMoves
      {...rowProps}
      entryId={entryId}
      moves={moves}
      trailing={
        <Typography variant="figure" color={getImpactColor(points)}>
          {figure}
        </Typography>
      }
      trailingLabel={t('impact.label', { impact: figure })}
    />
  );
}

export function SigningRow({ signing, ...rowProps }: MoveRowProps & { signing: FreeAgentSigning }) {
  const time = formatWeekdayTime(signing.submittedAt);

  return (
    <TeamMoves
      {...rowProps}
      entryId={signing.entryId}
      moves={[signing]}
      trailing={
        <Typography variant="caption" color="textSecondary">
          {time}
        </Typography>
      }
      trailingLabel={time}
    />
  );
}

function reverseTrade(trade: Trade): Trade {
  return {
    id: trade.id,
    offeringEntryId: trade.receivingEntryId,
    receivingEntryId: trade.offeringEntryId,
    items: trade.items.map(item => ({
      inPlayerId: item.outPlayerId,
      outPlayerId: item.inPlayerId,
    })),
  };
}

/** Shows a trade from the user's side when the user took part in it. */
export function TradeRow({ trade, ...rowProps }: MoveRowProps & { trade: Trade }) {
  const { t } = useTranslation('waivers');
  const { isOwnTeam, getTeamName } = rowProps.roundIndex;
  const { offeringEntryId, receivingEntryId, items } = isOwnTeam(trade.receivingEntryId)
    ? reverseTrade(trade)
    : trade;

  return (
    <TeamMoves
      {...rowProps}
      entryId={offeringEntryId}
      moves={items}
      note={t('tradeWith', { teamName: getTeamName(receivingEntryId) })}
    />
  );
}
