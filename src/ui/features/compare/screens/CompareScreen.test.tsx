import { screen } from '@testing-library/react-native';
import { buildPlayedGameweek } from '../../../../../dev/inMemoryApi/fixtures/playerHistory';
import { buildPlayerDetail } from '../../../../../dev/inMemoryApi/fixtures/players';
import { USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { enterText, pressButton, renderApp } from '../../../../../tests/support/renderApp';

const SQUAD_PLAYER = buildPlayerDetail({ id: 4, name: 'Silva', form: 2, owner: USER_TEAM });
const PLAYERS = [
  buildPlayerDetail({
    id: 1,
    name: 'Okonkwo',
    form: 6,
    history: [buildPlayedGameweek({ points: 9 })],
  }),
  buildPlayerDetail({
    id: 2,
    name: 'Brandt',
    form: 5,
    history: [buildPlayedGameweek({ points: 3 })],
  }),
  buildPlayerDetail({ id: 3, name: 'Muñoz', position: 'FWD' }),
  SQUAD_PLAYER,
];

function openFirstPlayer() {
  return renderApp({
    apiState: { players: PLAYERS, squad: [SQUAD_PLAYER] },
    initialLink: 'draftside://team/101/player/1',
  });
}

async function openPicker() {
  await openFirstPlayer();
  await pressButton('Compare');
}

async function openComparison() {
  await openPicker();
  await pressButton(/^Choose Brandt/);
}

it("charts both players' points", async () => {
  await openComparison();

  expect(
    screen.getByRole('img', {
      name: 'Points per gameweek from gameweek 21, Okonkwo: 9, Brandt: 3',
    }),
  ).toBeOnTheScreen();
});

it.each([
  ['Okonkwo', 'Form, Silva 2.0, Brandt 5.0'],
  ['Brandt', 'Form, Okonkwo 6.0, Silva 2.0'],
])('swaps %s for a squad player in the same column', async (name, expectedLabel) => {
  await openComparison();

  await pressButton(`Swap ${name}`);
  await pressButton(/^Choose Silva/);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('skips the picker on the way back', async () => {
  await openComparison();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Daniel Okonkwo' })).toBeOnTheScreen();
});

describe('the picker', () => {
  it('does not offer the player who stays in the comparison', async () => {
    await openPicker();

    expect(screen.queryByLabelText(/^Choose Okonkwo/)).not.toBeOnTheScreen();
  });

  it('starts without players from other positions', async () => {
    await openPicker();

    expect(screen.queryByLabelText(/^Choose Muñoz/)).not.toBeOnTheScreen();
  });

  it('searches every position', async () => {
    await openPicker();

    await enterText('Search all positions', 'munoz');

    expect(screen.getByLabelText(/^Choose /)).toHaveAccessibleName(/^Choose Muñoz/);
  });

  it('says so when nobody matches', async () => {
    await openPicker();

    await enterText('Search all positions', 'zzz');

    expect(screen.getByText('No players match')).toBeOnTheScreen();
  });

  it('offers free agents when the squad fails to load', async () => {
    const { api } = await openFirstPlayer();
    api.setFault({ type: 'unreachable', route: 'GET /teams' });

    await pressButton('Compare');

    expect(screen.getByText("Couldn't load these players")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Choose Brandt/)).toBeOnTheScreen();
  });
});
