import { GAMEWEEK_COUNT } from '../../server/dev/simulator/football/calendar.js';
import { getPhaseTime } from '../../server/dev/simulator/phases.js';
import { getLeagueEntry } from '../support/gameQueries.js';
import { launchWithTeam } from '../support/journeys.js';
import { USER_TEAM } from '../support/teams.js';
import { test } from './fixtures.js';

test('before the season', async ({ phone, backend, captureScreen }) => {
  const { feed, clock } = backend;
  feed.startNextSeason();
  clock.setTime(getPhaseTime(feed.getGameweek(1), 'beforeWaivers'));
  await backend.pollFeed();
  const { teamName } = getLeagueEntry(backend, USER_TEAM.entryId);
  await launchWithTeam(phone, { ...USER_TEAM, name: teamName });
  await captureScreen('matchup-pre-season', phone.getText("The season hasn't started"));

  await phone.openTab('Free Agents');
  await captureScreen('free-agents-pre-season', phone.getButton(/^Watch /));
});

test('after the season', async ({ phone, backend, captureScreen }) => {
  await backend.advanceClockTo(backend.feed.getGameweek(GAMEWEEK_COUNT).settledAt);
  await launchWithTeam(phone, USER_TEAM);
  await captureScreen('matchup-season-over', phone.getText('The season is over'));

  await phone.openTab('Free Agents');
  await captureScreen('free-agents-season-over', phone.getButton(/^Watch /));
});
