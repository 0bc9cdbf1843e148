import { common } from './en/common';
import { notifications } from './en/notifications';
import { matchup } from './en/matchup';
import { review } from './en/review';

export const ENGLISH_RESOURCES = {
  common,
  notifications,
  matchup,
  review,
};
