import { t } from 'i18next';
import type { PlayerSummary, StatLine } from '@data/api/types';
import { joinPhrases } from './text';

/** The name with the spoken form of its badges: "James, Doubtful, New from waivers". */
export function describePlayer(
  player: Pick<PlayerSummary, 'name' | 'status' | 'viaWaiver'>,
): string {
  return joinPhrases(
    player.name,
    player.status !== 'available' && t(`playerStatus.${player.status}`),
    player.viaWaiver && t('badges.waiverLabel'),
  );
}

/** A flag describes the player today, so a past gameweek does not show it. */
export function clearFlag<Player extends Pick<PlayerSummary, 'status'>>(player: Player): Player {
  return { ...player, status: 'available' };
}

/** "2 goals" */
export function describeStat({ stat, value }: Pick<StatLine, 'stat' | 'value'>): string {
  return t(`stats.${stat}`, { count: value });
}
