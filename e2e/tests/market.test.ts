import { expect } from '@playwright/test';
import { getLatestWaiverRoundContract } from '../../server/src/http/contracts/waivers.js';
import { MINUTE_MS } from '../../server/src/domain/durations.js';
import { test } from '../support/fixtures.js';
import {
  fetchTopFreeAgents,
  findRequired,
  getLeagueEntry,
  getOpponent,
} from '../support/gameQueries.js';
import { launchWithTeam, matchLabel, watchPlayer } from '../support/journeys.js';
import { USER_TEAM } from '../support/teams.js';

test('acceptance check 7: a contested pick shows the winner and the beaten manager', async ({
  phone,
  backend,
}) => {
  await backend.advanceToPhase('waiversProcessed');
  await launchWithTeam(phone, USER_TEAM);
  const round = await backend.api.call(getLatestWaiverRoundContract, {
    params: { leagueId: USER_TEAM.leagueId },
  });
  const pick = findRequired(round.contestedPicks, ({ rivals }) =>
    rivals.some(claim => claim.result === 'lost'),
  );
  const player = findRequired(round.players, ({ id }) => id === pick.playerId);
  const winner = getLeagueEntry(backend, pick.winner.entryId);
  const loser = getLeagueEntry(
    backend,
    findRequired(pick.rivals, claim => claim.result === 'lost').entryId,
  );

  await phone.openTab('Waivers');

  // The innermost element that holds both the player and the result of a claim.
  const group = phone.screen
    .locator('div')
    .filter({ has: phone.page.getByRole('button', { name: matchLabel(player.name, 'managers') }) })
    .filter({ has: phone.page.getByRole('group') })
    .last();
  await expect(phone.getElement('heading', 'Contested picks')).toBeVisible();
  await expect(group.getByRole('group', { name: `${winner.teamName}, Won` })).toBeVisible();
  await expect(group.getByRole('group', { name: `${loser.teamName}, Lost` })).toContainText(
    `Beaten by ${winner.teamName}`,
  );
});

test('acceptance check 8: a watched free agent who is picked up sends a push and leaves the list', async ({
  phone,
  backend,
}) => {
  const [player, nextPlayer] = await fetchTopFreeAgents(backend);
  const rival = getOpponent(backend);
  await launchWithTeam(phone, USER_TEAM);
  await watchPlayer(phone, player.name);
  const lockScreen = await phone.showLockScreen();
  await expect(phone.getButton(matchLabel(player.name))).toBeVisible();

  backend.feed.signFreeAgent({ entryId: rival.entryId, inPlayerId: player.id });
  await backend.advanceClockBy(MINUTE_MS);

  await expect(lockScreen.getPush(`${player.name} picked up by ${rival.teamName}`)).toBeVisible();
  await expect(phone.getButton(matchLabel(player.name))).toHaveCount(0);
  await expect(phone.getButton(matchLabel(nextPlayer.name))).toBeVisible();
});

test('acceptance check 9: Compare shows two selected players and a chart, and swaps one', async ({
  phone,
  backend,
}) => {
  const [first, second, replacement] = await fetchTopFreeAgents(backend);

  async function expectComparison(...names: string[]) {
    await expect(
      phone.getElement('img', matchLabel('Points per gameweek', ...names)),
    ).toBeVisible();
    await expect(phone.getButton(/^Swap /)).toHaveCount(2);
    for (const name of names) {
      await expect(phone.getButton(matchLabel(name))).toBeVisible();
    }
  }

  await launchWithTeam(phone, USER_TEAM);
  await phone.openTab('Free Agents');

  await phone.longPressButton(matchLabel(first.name), phone.getText('Tap another player'));
  await phone.longPressButton(matchLabel(second.name), phone.getElement('heading', 'Compare'));
  await expectComparison(first.name, second.name);

  await phone.pressButton(`Swap ${second.name}`);
  await phone.enterText('Search all positions', replacement.name);
  await phone.pressButton(matchLabel(`Choose ${replacement.name}`, replacement.clubShortName));
  await expectComparison(first.name, replacement.name);
});
