import { MINUTE_MS } from '../../server/src/domain/durations.js';
import { fetchTopFreeAgents } from '../support/gameQueries.js';
import { addTeam, launchWithTeam, watchPlayer } from '../support/journeys.js';
import { CLASSIC_TEAM, USER_TEAM } from '../support/teams.js';
import { test } from './fixtures.js';

test('alerts and lock screen', async ({ phone, backend, captureScreen }) => {
  const { getButton, getElement } = phone;
  await launchWithTeam(phone, USER_TEAM, { permission: 'denied' });
  await phone.openTab('Alerts');
  await captureScreen('alerts-permission-denied', getButton('Open settings'));

  await phone.pressButton('Recent alerts');
  await captureScreen('recent-alerts-empty', getButton('Choose your alerts'));

  await phone.launchApp();
  for (const player of await fetchTopFreeAgents(backend)) {
    await watchPlayer(phone, player.name);
  }
  // The dev server scripts a goal for each side within this time.
  await backend.advanceClockBy(MINUTE_MS);
  await backend.advanceClockBy(3 * MINUTE_MS);
  await phone.openTab('Alerts');
  await captureScreen('alerts', getElement('switch', 'Scoring'));

  await getElement('switch', 'Quiet hours').click();
  await captureScreen('alerts-quiet-hours', getButton('End later'));

  await phone.pressButton('Recent alerts');
  await captureScreen('recent-alerts', getButton('Back'));

  await phone.pressButton('Back');
  await phone.openTab('Matchup');
  const { liveCard } = await phone.showLockScreen();
  await captureScreen('lock-screen', liveCard);

  await addTeam(phone, CLASSIC_TEAM);
  await captureScreen('lock-screen-classic', liveCard.getByText('Gameweek rank'));
});
