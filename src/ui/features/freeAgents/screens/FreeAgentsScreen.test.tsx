import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { PlayerDetail } from '@data/api/types';
import { buildPlayerDetail } from '../../../../../dev/inMemoryApi/fixtures/players';
import { OPPONENT_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../../tests/support/renderApp';
import { advanceTime, flushUpdates, MINUTE_MS } from '../../../../../tests/support/time';

const OKONKWO = buildPlayerDetail({ id: 1, name: 'Okonkwo', form: 6 });
const MUNOZ = buildPlayerDetail({ id: 2, name: 'Muñoz', form: 5, position: 'MID' });
const BRANDT = buildPlayerDetail({ id: 3, name: 'Brandt', form: 4 });

async function openFreeAgents(players = [OKONKWO, MUNOZ, BRANDT]) {
  const app = await renderApp({ apiState: { players } });
  await openTab('Free Agents');
  return app;
}

function listRowNames() {
  return screen
    .queryAllByLabelText(/Clean\ssheet/)
    .map(row => String(row.props.accessibilityLabel).split(',')[0]);
}

function getRow({ name }: PlayerDetail) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}

function longPressRow({ id }: PlayerDetail) {
  return flushUpdates(() => fireGestureHandler(getByGestureTestId(`long-press-${id}`)));
}

describe('the list', () => {
  it('starts with the best form', async () => {
    await openFreeAgents([BRANDT, OKONKWO, MUNOZ]);

    expect(listRowNames()).toEqual(['Okonkwo', 'Muñoz', 'Brandt']);
  });

  it('starts with the projections while nobody has form', async () => {
    await openFreeAgents([{ ...OKONKWO, form: 0 }]);

    expect(screen.getByRole('tab', { name: 'Projected' })).toBeSelected();
  });

  it('shows the sorted metric and keeps form in the row', async () => {
    await openFreeAgents();

    await pressControl('tab', 'Projected');

    expect(getRow(OKONKWO)).toHaveAccessibleName(/Projected 11\.2, .*Form\s6\.0/);
  });

  it('filters by position while offline', async () => {
    const { setOnline } = await openFreeAgents();
    await flushUpdates(() => setOnline(false));

    await pressControl('radio', 'MID');

    expect(listRowNames()).toEqual(['Muñoz']);
  });

  it('finds a name typed without its accent', async () => {
    await openFreeAgents();
    await pressButton('Search players');

    await enterText('Player name', 'munoz');

    expect(listRowNames()).toEqual(['Muñoz']);
  });

  it('offers every player when nobody matches', async () => {
    await openFreeAgents();
    await pressControl('radio', 'GK');

    await pressButton('Show all players');

    expect(listRowNames()).toHaveLength(3);
  });

  it('loads on a retry after a failure', async () => {
    const { api } = await renderApp({ fault: { type: 'unreachable', route: 'GET /players' } });
    await openTab('Free Agents');
    api.setFault(null);

    await pressButton('Try again');

    expect(listRowNames()).toEqual(['Okonkwo']);
  });

  it('explains its estimates', async () => {
    await openFreeAgents();

    await pressButton('How these estimates are made');

    expect(screen.getByText('Clean-sheet odds')).toBeOnTheScreen();
  });
});

describe('a row', () => {
  it('gives the reason for a featured pick', async () => {
    await openFreeAgents([{ ...OKONKWO, featured: true, featuredReason: 'Plays twice' }]);

    expect(getRow(OKONKWO)).toHaveTextContent(/FeaturedPlays twice/);
  });

  it('marks a locked player', async () => {
    await openFreeAgents([{ ...OKONKWO, isLocked: true }]);

    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  it('shows a blank gameweek', async () => {
    await openFreeAgents([{ ...OKONKWO, upcoming: [{ gameweek: 23, fixtures: [] }] }]);

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });

  it('marks a double gameweek', async () => {
    const fixtures = OKONKWO.upcoming.slice(0, 2).flatMap(gameweek => gameweek.fixtures);

    await openFreeAgents([{ ...OKONKWO, upcoming: [{ gameweek: 24, fixtures }] }]);

    expect(screen.getByText('×2')).toBeOnTheScreen();
  });

  it('saves a watched player on the server', async () => {
    const { api } = await openFreeAgents();

    await pressButton('Watch Muñoz');

    expect(api.state.profile.watchItems).toMatchObject([{ playerId: MUNOZ.id }]);
  });

  it('opens the player on a tap', async () => {
    await openFreeAgents();

    await pressButton(/^Okonkwo,/);

    expect(screen.getByRole('heading', { name: 'Daniel Okonkwo' })).toBeOnTheScreen();
  });
});

describe('selecting for Compare', () => {
  it('opens Compare after two long presses', async () => {
    await openFreeAgents();

    await longPressRow(OKONKWO);
    await longPressRow(MUNOZ);

    expect(screen.getByLabelText('Form, Okonkwo 6.0, Muñoz 5.0')).toBeOnTheScreen();
  });

  it('selects with taps after the Compare players button', async () => {
    await openFreeAgents();
    await pressButton('Compare players');

    await pressButton(/^Brandt,/);
    await pressButton(/^Muñoz,/);

    expect(screen.getByLabelText('Form, Brandt 4.0, Muñoz 5.0')).toBeOnTheScreen();
  });

  it('selects through the accessibility action', async () => {
    await openFreeAgents();

    await flushUpdates(() =>
      fireEvent(getRow(MUNOZ), 'accessibilityAction', { nativeEvent: { actionName: 'compare' } }),
    );

    expect(screen.getByText('Compare Muñoz with…')).toBeOnTheScreen();
  });

  it('deselects the player on cancel', async () => {
    await openFreeAgents();
    await longPressRow(OKONKWO);

    await pressButton('Cancel comparison');

    expect(getRow(OKONKWO)).not.toBeSelected();
  });

  it('starts a new comparison with a player from the previous one', async () => {
    await openFreeAgents();
    await longPressRow(OKONKWO);
    await longPressRow(MUNOZ);
    await pressButton('Back');

    await longPressRow(OKONKWO);

    expect(screen.getByText('Compare Okonkwo with…')).toBeOnTheScreen();
  });

  it('forgets a selected player whom another manager signs', async () => {
    const { api } = await openFreeAgents();
    await longPressRow(OKONKWO);
    api.state.players = [{ ...OKONKWO, owner: OPPONENT_TEAM }, MUNOZ];
    await advanceTime(3 * MINUTE_MS);

    await longPressRow(MUNOZ);

    expect(screen.getByText('Compare Muñoz with…')).toBeOnTheScreen();
  });
});
