import { launchWithTeam } from '../support/journeys.js';
import { LONG_NAME_TEAM } from '../support/teams.js';
import { test } from './fixtures.js';

test.use({ viewport: { width: 320, height: 640 } });

test('long names at 320 pt', async ({ phone, captureScreen }) => {
  const { getText, getButton, getElement } = phone;
  await launchWithTeam(phone, LONG_NAME_TEAM);
  await captureScreen('matchup-320pt', getText(/^LIVE/));

  await phone.pressButton(/Switch team$/);
  await captureScreen('teams-sheet-320pt', getButton('Add a team'));

  await phone.pressButton('Add a team');
  await phone.enterText(
    'Team name',
    `https://draft.premierleague.com/api/league/${LONG_NAME_TEAM.leagueId}/details`,
  );
  await captureScreen('connect-results-320pt', getButton(/Connected/));

  await phone.pressButton('Back');
  await phone.openTab('League');
  await captureScreen('matchup-league-320pt', getText('Projected standings'));

  await phone.pressButton('Previous gameweek');
  await phone.pressButton('Gameweek review');
  await captureScreen('review-320pt', getText('Top scorer'));

  await phone.pressButton('Back');
  await phone.openTab('Waivers');
  await captureScreen('waivers-countdown-320pt', getButton(/^Claim /));

  await getButton(/^Claim /)
    .first()
    .click();
  await captureScreen('compare-320pt', getButton(/^Swap /));

  await phone.pressButton('Back');
  await phone.pressButton('Previous gameweek');
  await captureScreen('waivers-processed-320pt', getElement('heading', 'Contested picks'));

  await phone.openTab('Free Agents');
  await captureScreen('free-agents-320pt', getButton(/^Watch /));

  await getButton(/, Form/)
    .first()
    .click();
  await captureScreen('player-320pt', getButton(/^Watch /));

  await phone.pressButton('Back');
  await phone.openTab('Alerts');
  await captureScreen('alerts-320pt', getElement('switch', LONG_NAME_TEAM.name));
});
