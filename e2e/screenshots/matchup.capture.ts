import { getLeagueEntry } from '../support/gameQueries.js';
import { addTeam, launchWithTeam, matchLabel } from '../support/journeys.js';
import { CLASSIC_TEAM, ODD_LEAGUE_TEAM, UNDRAFTED_TEAM, USER_TEAM } from '../support/teams.js';
import { test } from './fixtures.js';

test('head-to-head matchup', async ({ phone, backend, captureScreen }) => {
  const { getText, getElement } = phone;
  await launchWithTeam(phone, USER_TEAM);
  await captureScreen('matchup-live', getText(/^LIVE/));
  await captureScreen('matchup-live-bench', getElement('heading', 'Bench'));

  await phone.openTab('Timeline');
  await captureScreen('matchup-live-timeline', getElement('img', /^Your chance to win/));

  await phone.openTab('League');
  await captureScreen('matchup-live-league', getText('Projected standings'));

  const rival = getLeagueEntry(backend, USER_TEAM.entryId + 1);
  await phone.pressButton(matchLabel('', `${rival.teamName} `));
  await captureScreen('matchup-other-team', getElement('group', matchLabel(rival.teamName)));

  await phone.pressButton('Back');
  await phone.openTab('Lineups');
  await backend.advanceToPhase('fullTime');
  await captureScreen('matchup-full-time', getText('Full time'));

  await backend.advanceToPhase('final');
  await captureScreen('matchup-final', getText('Final'));

  await phone.pressButton('Gameweek review');
  await captureScreen('review', getText('Top scorer'));

  await phone.pressButton('Back');
  await backend.advanceToPhase('waiversProcessed');
  await captureScreen('matchup-upcoming', getText('Upcoming'));

  await phone.openTab('Timeline');
  await captureScreen('matchup-timeline-empty', getText('No points yet'));
});

test('other kinds of league', async ({ phone, captureScreen }) => {
  const { getText } = phone;
  await launchWithTeam(phone, CLASSIC_TEAM);
  await captureScreen('matchup-classic', getText('Gameweek rank'));

  await phone.openTab('League');
  await captureScreen('matchup-classic-league', getText('Projected standings'));

  await phone.pressButton('Previous gameweek');
  await phone.pressButton('Gameweek review');
  await captureScreen('review-classic', getText('Top scorer'));

  await phone.pressButton('Back');
  await addTeam(phone, ODD_LEAGUE_TEAM);
  await captureScreen('matchup-league-average', getText('League average'));

  await addTeam(phone, UNDRAFTED_TEAM);
  await captureScreen('matchup-not-drafted', getText("Your league hasn't drafted yet"));

  await phone.openTab('Waivers');
  await captureScreen('waivers-not-drafted', getText('Waivers start after the draft'));
});
