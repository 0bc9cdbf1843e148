import { account } from './en/account';
import { alerts } from './en/alerts';
import { common } from './en/common';
import { connect } from './en/connect';
import { notifications } from './en/notifications';
import { matchup } from './en/matchup';
import { review } from './en/review';
import { teams } from './en/teams';

export const ENGLISH_RESOURCES = {
  common,
  connect,
  teams,
  alerts,
  account,
  notifications,
  matchup,
  review,
};
