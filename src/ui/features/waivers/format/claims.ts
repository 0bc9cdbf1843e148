import { t } from 'i18next';
import type { WaiverClaim } from '@data/api/types';
import type { RoundIndex } from './roundIndex';

export type Move = Pick<WaiverClaim, 'inPlayerId' | 'outPlayerId'>;

function getPlayerNames({ inPlayerId, outPlayerId }: Move, { getPlayerName }: RoundIndex) {
  return { inName: getPlayerName(inPlayerId), outName: getPlayerName(outPlayerId) };
}

/** "Okonkwo for Brandt" */
export function describeMove(move: Move, roundIndex: RoundIndex): string {
  return t('waivers:move.label', getPlayerNames(move, roundIndex));
}

/** Why a claim failed; undefined for a successful claim. */
export function describeFailure(claim: WaiverClaim, roundIndex: RoundIndex): string | undefined {
  const { beatenBy, invalidReason } = claim;
  if (invalidReason !== null) {
    return t(`waivers:invalidReason.${invalidReason}`, getPlayerNames(claim, roundIndex));
  }
  if (beatenBy === null) {
    return undefined;
  }
  return roundIndex.isOwnTeam(beatenBy)
    ? t('waivers:beatenByUser')
    : t('waivers:beatenBy', { teamName: roundIndex.getTeamName(beatenBy) });
}
