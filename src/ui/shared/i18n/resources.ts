import { account } from './en/account';
import { alerts } from './en/alerts';
import { common } from './en/common';
import { compare } from './en/compare';
import { connect } from './en/connect';
import { freeAgents } from './en/freeAgents';
import { notifications } from './en/notifications';
import { matchup } from './en/matchup';
import { player } from './en/player';
import { review } from './en/review';
import { teams } from './en/teams';
import { waivers } from './en/waivers';

export const ENGLISH_RESOURCES = {
  common,
  connect,
  teams,
  alerts,
  account,
  notifications,
  matchup,
  review,
  waivers,
  freeAgents,
  compare,
  player,
};
