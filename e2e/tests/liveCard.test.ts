import { expect } from '@playwright/test';
import { MINUTE_MS } from '../../server/src/domain/durations.js';
import { getMatchupContract } from '../../server/src/http/contracts/matchup.js';
import type { Backend } from '../support/backend.js';
import { test } from '../support/fixtures.js';
import { launchWithTeam, matchLabel } from '../support/journeys.js';
import { flushSocket } from '../support/pushes.js';
import { USER_TEAM } from '../support/teams.js';

const SUNDAY = 0;

function getSundayWindow({ feed }: Backend) {
  const fixtures = feed
    .getGameweek()
    .fixtures.filter(fixture => new Date(fixture.kickoffAt).getUTCDay() === SUNDAY);
  return {
    kickoffAt: Math.min(...fixtures.map(fixture => fixture.kickoffAt)),
    finalWhistleAt: Math.max(...fixtures.map(fixture => fixture.finalWhistleAt)),
  };
}

async function fetchExpectedCardText({ api }: Backend, status: string): Promise<RegExp> {
  const { team, opponent } = await api.call(getMatchupContract, {
    params: { entryId: USER_TEAM.entryId },
  });
  const sides = [team, opponent].flatMap(side =>
    side ? `${side.score}${side.playersLeft} to play` : [],
  );
  return matchLabel(team.teamName, status, ...sides);
}

test('the live card runs from kickoff until 30 minutes after the final whistle', async ({
  phone,
  backend,
}) => {
  const { kickoffAt, finalWhistleAt } = getSundayWindow(backend);
  await backend.advanceClockTo(kickoffAt - MINUTE_MS);
  await launchWithTeam(phone, USER_TEAM);
  const { liveCard } = await phone.showLockScreen();
  await expect(liveCard).toBeHidden();

  await backend.advanceClockTo(kickoffAt + MINUTE_MS);
  await expect(liveCard).toHaveText(await fetchExpectedCardText(backend, "1'"));

  backend.feed.scoreGoalForEntry(USER_TEAM.entryId);
  await backend.advanceClockBy(MINUTE_MS);
  await expect(liveCard).toHaveText(await fetchExpectedCardText(backend, "2'"));

  await backend.advanceClockTo(finalWhistleAt);
  await expect(liveCard).toHaveText(await fetchExpectedCardText(backend, 'FT'));

  await backend.advanceClockBy(30 * MINUTE_MS);
  await expect(liveCard).toBeHidden();
});

test('a dismissed live card stays away after a goal', async ({ phone, backend }) => {
  await launchWithTeam(phone, USER_TEAM);
  const lockScreen = await phone.showLockScreen();

  await lockScreen.dismissLiveCard();
  backend.feed.scoreGoalForEntry(USER_TEAM.entryId);
  await backend.pollFeed();
  await flushSocket(phone, backend);

  await expect(lockScreen.getPush(/^Goal!/).first()).toBeVisible();
  await expect(lockScreen.liveCard).toBeHidden();
});
