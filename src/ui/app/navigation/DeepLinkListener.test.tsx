import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CLASSIC_TEAM, USER_TEAM } from '../../../../dev/inMemoryApi/fixtures/teams';
import { pressButton, renderApp } from '../../../../tests/support/renderApp';
import { flushUpdates } from '../../../../tests/support/time';

const TEAMS = [USER_TEAM, CLASSIC_TEAM];
const REVIEW_LINK = 'draftside://team/201/review/20';

async function tapNotification(link: string, teams = TEAMS) {
  const { pushService } = await renderApp({ teams });
  await flushUpdates(() => pushService.emit({ type: 'opened', link }));
}

function getReviewTitle() {
  return screen.getByRole('heading', { name: 'Gameweek 20 review' });
}

it("switches to a tapped notification's team", async () => {
  await tapNotification('draftside://team/201/matchup');

  expect(screen.getByRole('button', { name: /^Harbour Lights.*Switch team/ })).toBeOnTheScreen();
});

it('opens the Alerts tab', async () => {
  await tapNotification('draftside://alerts');

  expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
});

it("opens a gameweek's waivers", async () => {
  await tapNotification('draftside://team/101/waivers/21');

  expect(screen.getByRole('heading', { name: 'Waivers' })).toBeOnTheScreen();
});

it('opens a player', async () => {
  await tapNotification('draftside://team/101/player/501');

  expect(screen.getByRole('heading', { name: /Okonkwo/ })).toBeOnTheScreen();
});

it('opens the link of the notification that launched the app', async () => {
  await renderApp({ teams: TEAMS, initialLink: REVIEW_LINK });

  expect(getReviewTitle()).toBeOnTheScreen();
});

it('opens the URL that launched the app', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(REVIEW_LINK);

  await renderApp({ teams: TEAMS });

  expect(getReviewTitle()).toBeOnTheScreen();
});

it('opens a URL received while the app runs', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener').mockClear();
  await renderApp({ teams: TEAMS });

  await flushUpdates(() =>
    addListener.mock.calls.forEach(([, listener]) => listener({ url: REVIEW_LINK })),
  );

  expect(getReviewTitle()).toBeOnTheScreen();
});

it("goes back from a linked screen to that team's matchup", async () => {
  await tapNotification(REVIEW_LINK);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Harbour Lights.*Switch team/ })).toBeOnTheScreen();
});

it.each([
  ['another team is connected', [USER_TEAM]],
  ['no team is connected', []],
])("asks to connect the link's team when %s", async (_description, teams) => {
  await tapNotification(REVIEW_LINK, teams);

  expect(screen.getByText(/^Connect that team first/)).toBeOnTheScreen();
});

it('explains a malformed link', async () => {
  await tapNotification('draftside://team/abc/matchup');

  expect(screen.getByText(/^That link doesn't lead anywhere/)).toBeOnTheScreen();
});
