import { addTeam, launchWithTeam, matchLabel } from '../support/journeys.js';
import { CLASSIC_TEAM, USER_TEAM } from '../support/teams.js';
import { test } from './fixtures.js';

test('connect and teams', async ({ phone, captureScreen }) => {
  const { getText, getButton } = phone;
  await phone.launchApp({ permission: 'undetermined' });
  await captureScreen('connect-welcome', getText('Alerts that matter'));

  await phone.setOffline(true);
  await captureScreen('connect-offline', getText("You're offline"));
  await phone.setOffline(false);

  await phone.enterText('Team name', 'ab');
  await captureScreen('connect-too-short', getText(/^Type at least/));

  await phone.enterText('Team name', 'qqzz');
  await captureScreen('connect-empty', getText(/^No team found/));

  await phone.pressButton('Paste your team link');
  await captureScreen('connect-link-help', getText('Find your team link'));

  await phone.enterText('Team name', 'and');
  await captureScreen('connect-results', getButton(matchLabel(USER_TEAM.name)));

  await phone.pressButton(matchLabel(USER_TEAM.name));
  await captureScreen('notification-prompt-sheet', getButton('Not now'));

  await phone.pressButton('Turn on notifications');
  await addTeam(phone, CLASSIC_TEAM);
  await phone.pressButton(/Switch team$/);
  await captureScreen('teams-sheet', getButton('Add a team'));

  await phone.pressButton(`Remove ${USER_TEAM.name}`);
  await captureScreen('teams-sheet-removal', getButton('Keep team'));

  await phone.pressButton('Keep team');
  await phone.pressButton('Add a team');
  await captureScreen('connect-add-team', phone.getElement('heading', 'Add a team'));

  await phone.failRequests();
  await phone.enterText('Team name', 'Athletic');
  await captureScreen('connect-error', getButton('Try again'));

  await phone.pressButton('Back');
  await captureScreen('matchup-reconnecting', getText('Reconnecting'));
});

test('new season', async ({ phone, backend, captureScreen }) => {
  await launchWithTeam(phone, USER_TEAM);
  backend.feed.startNextSeason();
  await backend.pollFeed();
  await phone.launchApp();
  await captureScreen('matchup-new-season', phone.getButton('Reconnect your team'));

  await phone.pressButton('Reconnect your team');
  await captureScreen('connect-reconnect', phone.getText(/^No team found/));
});
