import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';
import {
  computeExpectedScore,
  findRequired,
  getNextSubstitute,
  getOpponent,
  listStarters,
} from '../support/gameQueries.js';
import { getScoreCard, launchWithTeam, matchLabel } from '../support/journeys.js';
import { expectSinglePush } from '../support/pushes.js';
import { CLASSIC_TEAM, USER_TEAM } from '../support/teams.js';

const RESULT_BADGE = /^(Win|Draw|Loss)$/;

function getExpectedResult(score: number, opponentScore: number) {
  if (score === opponentScore) {
    return { badge: 'Draw', pushVerb: 'drew with', headline: 'You drew' };
  }
  return score > opponentScore
    ? { badge: 'Win', pushVerb: 'beat', headline: 'You won' }
    : { badge: 'Loss', pushVerb: 'lost to', headline: 'You lost' };
}

test('acceptance check 3: an absent starter is auto-subbed, with a new score and one push', async ({
  phone,
  backend,
}) => {
  const { feed, clock } = backend;
  const starter = findRequired(
    listStarters(backend),
    pick => pick.fixtureState === 'live' && pick.minutes === 0,
  );
  const { finalWhistleAt } = findRequired(
    feed.getGameweek().fixtures,
    fixture => fixture.finalWhistleAt > clock.getTime(),
  );
  const substitute = getNextSubstitute(backend);
  feed.scoreGoal({ scorerId: substitute.id });
  await backend.advanceClockTo(finalWhistleAt - 1);
  await launchWithTeam(phone, USER_TEAM);
  const previousScore = computeExpectedScore(backend);
  await expect(getScoreCard(phone, previousScore)).toBeVisible();

  await backend.pollFeed();

  const expectedScore = computeExpectedScore(backend);
  expect(expectedScore).toBeGreaterThan(previousScore);
  await expect(getScoreCard(phone, expectedScore)).toBeVisible();
  await expect(phone.getButton(matchLabel(substitute.name))).toContainText(
    `On for ${starter.name}`,
  );
  await expect(phone.getButton(matchLabel(starter.name))).toContainText(
    `Replaced by ${substitute.name}`,
  );
  await expectSinglePush(phone, backend, `Auto-sub: ${substitute.name} on for ${starter.name}`);
});

test('acceptance check 4: a starter who is yet to play shows his provisional replacement', async ({
  phone,
  backend,
}) => {
  const starter = findRequired(
    listStarters(backend),
    pick => pick.fixtureState === 'scheduled' && pick.position !== 'GK',
  );

  await launchWithTeam(phone, USER_TEAM);

  await expect(phone.getButton(matchLabel(starter.name))).toContainText(
    `${getNextSubstitute(backend).name} comes in if`,
  );
  await expect(getScoreCard(phone, computeExpectedScore(backend))).toBeVisible();
});

test('acceptance check 6: a finished matchup has its result badge, a push and a review', async ({
  phone,
  backend,
}) => {
  const opponent = getOpponent(backend);
  const { score } = backend.feed.getOfficialResult(USER_TEAM.entryId);
  const { score: opponentScore } = backend.feed.getOfficialResult(opponent.entryId);
  const { badge, pushVerb, headline } = getExpectedResult(score, opponentScore);
  await launchWithTeam(phone, USER_TEAM);

  await backend.advanceToPhase('fullTime');

  await expect(getScoreCard(phone, score)).toHaveAccessibleName(
    matchLabel(USER_TEAM.name, `${opponent.teamName} ${opponentScore},`),
  );
  await expect(phone.getElement('img', RESULT_BADGE)).toHaveAccessibleName(badge);
  await expectSinglePush(
    phone,
    backend,
    `Full time: you ${pushVerb} ${opponent.teamName} ${score}–${opponentScore}`,
  );
  await phone.pressButton('Gameweek review');
  await expect(phone.getText(headline)).toBeVisible();
  await expect(phone.getText('Top scorer')).toBeVisible();
});

test('acceptance check 12: a classic team has a rank, and no opponent or result badge', async ({
  phone,
  backend,
}) => {
  const { entries } = backend.feed.getLeague(CLASSIC_TEAM.leagueId);
  const rivals = entries.filter(entry => entry.entryId !== CLASSIC_TEAM.entryId);

  await launchWithTeam(phone, CLASSIC_TEAM);

  await expect(phone.getElement('group', /^Gameweek rank, \d(st|nd|rd|th)$/)).toBeVisible();
  await expect(phone.getElement('group', /^Projected rank, \d(st|nd|rd|th)$/)).toBeVisible();
  await expect(phone.getElement('img', RESULT_BADGE)).toHaveCount(0);
  for (const rival of rivals) {
    await expect(phone.screen).not.toContainText(rival.teamName);
  }
});

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a goal appears without a refresh', async ({ phone, backend }) => {
    await launchWithTeam(phone, USER_TEAM);
    await phone.suspendRequests();
    const scorer = findRequired(listStarters(backend), pick => pick.isOnPitch);

    backend.feed.scoreGoal({ scorerId: scorer.id });
    await backend.pollFeed();

    const expectedScore = computeExpectedScore(backend);
    await expect(phone.getButton(matchLabel(scorer.name, '1 goal,'))).toBeVisible();
    await expect(getScoreCard(phone, expectedScore)).toHaveText(matchLabel(String(expectedScore)));
  });
});
