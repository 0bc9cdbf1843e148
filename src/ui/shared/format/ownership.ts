import { t } from 'i18next';
import type { PlayerDetail } from '@data/api/types';
import type { Tone } from '../theme/palette';

export function describeOwnership(
  { owner, isLocked }: PlayerDetail,
  ownEntryId: number,
): { label: string; tone: Tone } {
  if (owner?.entryId === ownEntryId) {
    return { label: t('player:ownership.own'), tone: 'primary' };
  }
  if (owner) {
    return { label: t('player:ownership.rival', { teamName: owner.teamName }), tone: 'opponent' };
  }
  return isLocked
    ? { label: t('player:ownership.locked'), tone: 'neutral' }
    : { label: t('player:ownership.free'), tone: 'info' };
}
