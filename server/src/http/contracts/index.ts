import type { RouteContract } from '../contract.js';
import { listAlertsContract } from './alerts.js';
import {
  deleteAccountContract,
  deleteSessionContract,
  requestCodeContract,
  verifyCodeContract,
} from './auth.js';
import { registerDeviceContract } from './device.js';
import { getLivenessContract, getReadinessContract } from './health.js';
import {
  getLiveCardContract,
  reportLiveCardContract,
  updateLiveCardSettingsContract,
} from './liveCard.js';
import { getMatchupContract } from './matchup.js';
import {
  getPlayerContract,
  getSquadContract,
  listPlayersContract,
  listSuggestionsContract,
} from './players.js';
import { getPrefsContract, updatePrefsContract } from './prefs.js';
import { listRemindersContract } from './reminders.js';
import { getReviewContract } from './review.js';
import { addTeamLinkContract, listTeamLinksContract, removeTeamLinkContract } from './teamLinks.js';
import { searchTeamsContract } from './teams.js';
import { getTimelineContract } from './timeline.js';
import { getLatestWaiverRoundContract, getWaiverRoundContract } from './waivers.js';
import {
  addWatchItemContract,
  getWatchlistContract,
  removeWatchItemContract,
} from './watchlist.js';

export const ROUTE_CONTRACTS: RouteContract[] = [
  searchTeamsContract,
  getMatchupContract,
  getTimelineContract,
  getReviewContract,
  getLatestWaiverRoundContract,
  getWaiverRoundContract,
  listPlayersContract,
  getPlayerContract,
  getSquadContract,
  listSuggestionsContract,
  registerDeviceContract,
  listTeamLinksContract,
  addTeamLinkContract,
  removeTeamLinkContract,
  getPrefsContract,
  updatePrefsContract,
  getWatchlistContract,
  addWatchItemContract,
  removeWatchItemContract,
  listAlertsContract,
  listRemindersContract,
  getLiveCardContract,
  updateLiveCardSettingsContract,
  reportLiveCardContract,
  requestCodeContract,
  verifyCodeContract,
  deleteSessionContract,
  deleteAccountContract,
  getLivenessContract,
  getReadinessContract,
];
