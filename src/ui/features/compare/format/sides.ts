import type { PlayerDetail } from '@data/api/types';

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export type PlayerPair = Record<Side, PlayerDetail>;

export const SIDE_TONES = { left: 'primary', right: 'opponent' } as const;
export const OPPOSITE_SIDES = { left: 'right', right: 'left' } as const;
