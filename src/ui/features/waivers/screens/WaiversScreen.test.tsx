import { screen } from '@testing-library/react-native';
import type { WaiverRound } from '@data/api/types';
import type { ApiState } from '../../../../../dev/inMemoryApi/apiState';
import {
  buildPlayerDetail,
  buildPlayerSummary,
} from '../../../../../dev/inMemoryApi/fixtures/players';
import { OPPONENT_TEAM, USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import {
  buildManagerImpact,
  buildWaiverClaim,
  buildWaiverRound,
  buildWaiverSuggestion,
  IN_PLAYER,
  MOVE,
  OUT_PLAYER,
} from '../../../../../dev/inMemoryApi/fixtures/waivers';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../../tests/support/renderApp';
import { advanceTime, flushUpdates, MINUTE_MS } from '../../../../../tests/support/time';

const LOST_CLAIM = buildWaiverClaim({
  id: 2,
  entryId: OPPONENT_TEAM.entryId,
  result: 'lost',
  beatenBy: USER_TEAM.entryId,
});

async function openWaivers(round: Partial<WaiverRound> = {}, apiState: Partial<ApiState> = {}) {
  const app = await renderApp({
    apiState: { waiverRounds: [buildWaiverRound(round)], ...apiState },
  });
  await openTab('Waivers');
  return app;
}

function openResults(round: Partial<WaiverRound>) {
  return openWaivers({ state: 'processed', ...round });
}

describe('before processing', () => {
  it("counts down to the deadline beside the user's waiver order", async () => {
    await openWaivers({ waiversAt: '2027-01-10T22:59:30.000Z' });

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      'Waiver deadline, 1 day, 6 hours, 35 min, Sun 10 Jan, 22:59, You pick 2nd of 2',
    );
  });

  it('gives the gain, reason and fallback of a suggestion', async () => {
    const fallbackPlayer = { ...buildPlayerSummary({ name: 'Silva' }), projectedPoints: 9 };

    await openWaivers({}, { suggestions: [buildWaiverSuggestion({ fallbackPlayer })] });

    expect(screen.getByLabelText(/^Claim Okonkwo for Brandt/)).toHaveAccessibleName(
      /\+4\.8 points over three gameweeks, Okonkwo has started the last 3 matches\. Fallback:\sSilva/,
    );
  });

  it('opens a suggestion in Compare', async () => {
    const players = [buildPlayerDetail(IN_PLAYER), buildPlayerDetail(OUT_PLAYER)];
    await openWaivers({}, { players, suggestions: [buildWaiverSuggestion()] });

    await pressButton(/^Claim Okonkwo for Brandt/);

    expect(screen.getByLabelText('Form, Okonkwo 4.5, Brandt 4.5')).toBeOnTheScreen();
  });

  it('says so when no free agent is an upgrade', async () => {
    await openWaivers({}, { suggestions: [] });

    expect(screen.getByText('Your squad looks set')).toBeOnTheScreen();
  });

  it('keeps the countdown when the suggestions fail to load', async () => {
    const { api } = await renderApp();
    api.setFault({ type: 'unreachable', route: 'GET /teams' });

    await openTab('Waivers');

    expect(screen.getByText("Couldn't load your suggestions")).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

describe('during processing', () => {
  it('starts when the countdown runs out', async () => {
    await openWaivers({ waiversAt: '2027-01-09T16:24:30.000Z' });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Waivers are being processed')).toBeOnTheScreen();
  });

  it('shows the results without a manual refresh', async () => {
    const waiversAt = '2027-01-09T16:20:00.000Z';
    const { api } = await openWaivers({ state: 'processing', waiversAt });
    api.state.waiverRounds = [buildWaiverRound({ state: 'processed', waiversAt })];

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Processed 16:20')).toBeOnTheScreen();
  });
});

describe('after processing', () => {
  it('shows the winner and the beaten manager of a contested pick', async () => {
    const pick = { playerId: IN_PLAYER.id, winner: buildWaiverClaim(), rivals: [LOST_CLAIM] };

    await openResults({ contestedPicks: [pick] });

    expect(screen.getByLabelText('Harbour Rovers, Won, Dropped Brandt')).toBeOnTheScreen();
    expect(screen.getByLabelText('Kestrel Athletic, Lost, Beaten by you')).toBeOnTheScreen();
  });

  it('names the manager who beat the user', async () => {
    await openResults({
      claims: [buildWaiverClaim({ result: 'lost', beatenBy: OPPONENT_TEAM.entryId })],
    });

    expect(
      screen.getByLabelText('Harbour Rovers, Okonkwo for Brandt, Lost, Beaten by Kestrel Athletic'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['alreadyWon', 'Already won Okonkwo with an earlier claim'],
    ['outPlayerAlreadyDropped', 'Had already dropped Brandt'],
    ['playerUnavailable', "Okonkwo wasn't available"],
  ] as const)('explains the invalid reason %s', async (invalidReason, expectedText) => {
    await openResults({ claims: [buildWaiverClaim({ result: 'invalid', invalidReason })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("counts the user's successful claims", async () => {
    await openResults({
      claims: [buildWaiverClaim(), LOST_CLAIM, buildWaiverClaim({ result: 'invalid' })],
    });

    expect(screen.getByLabelText('Yours won, 1 of 2')).toBeOnTheScreen();
  });

  it('marks a gained player as new only on the successful claim', async () => {
    const players = [{ ...IN_PLAYER, viaWaiver: true }, OUT_PLAYER];

    await openResults({ players, claims: [buildWaiverClaim(), LOST_CLAIM] });

    expect(screen.getAllByLabelText('In, Okonkwo, New from waivers')).toHaveLength(1);
  });

  it("hides other managers' claims under My team", async () => {
    await openResults({ claims: [buildWaiverClaim(), LOST_CLAIM] });

    await pressControl('tab', 'My team');

    expect(screen.getByLabelText(/Okonkwo for Brandt/)).toHaveAccessibleName(/^Harbour Rovers/);
  });

  it('opens a dropped player from his claim', async () => {
    const { api } = await openResults({ claims: [buildWaiverClaim()] });
    api.state.players = [buildPlayerDetail({ ...OUT_PLAYER, fullName: 'Jonas Brandt' })];

    await pressButton('Out, Brandt');

    expect(screen.getByRole('heading', { name: 'Jonas Brandt' })).toBeOnTheScreen();
  });

  it('lists a claim for a player who has left the game', async () => {
    await openResults({ players: [OUT_PLAYER], claims: [buildWaiverClaim()] });

    expect(
      screen.getByLabelText('Harbour Rovers, Unknown player for Brandt, Won'),
    ).toBeOnTheScreen();
  });

  it('lists a free-agent signing with its time', async () => {
    const signing = {
      id: 1,
      entryId: USER_TEAM.entryId,
      ...MOVE,
      submittedAt: '2027-01-08T18:00:00.000Z',
    };

    await openResults({ signings: [signing] });

    expect(
      screen.getByLabelText('Harbour Rovers, Okonkwo for Brandt, Fri 18:00'),
    ).toBeOnTheScreen();
  });

  it("shows an accepted trade from the user's side", async () => {
    const trade = {
      id: 1,
      offeringEntryId: OPPONENT_TEAM.entryId,
      receivingEntryId: USER_TEAM.entryId,
      items: [MOVE],
    };

    await openResults({ trades: [trade] });

    expect(
      screen.getByLabelText('Harbour Rovers, Brandt for Okonkwo, Trade with Kestrel Athletic'),
    ).toBeOnTheScreen();
  });
});

describe('Waiver Impact', () => {
  it.each([
    [true, 'Waiver Impact · GW 21'],
    [false, 'Waiver Impact · GW 21 so far'],
  ])('with isImpactFinal %s is headed "%s"', async (isImpactFinal, name) => {
    await openResults({ impactGameweek: 21, isImpactFinal, impacts: [buildManagerImpact()] });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('shows the signed difference in points', async () => {
    await openResults({ impacts: [buildManagerImpact({ impact: 4 })] });

    expect(
      screen.getByLabelText('Harbour Rovers, Okonkwo for Brandt, Waiver Impact +4'),
    ).toBeOnTheScreen();
  });

  it('shows n/a with its cause when a dropped player did not play', async () => {
    const moves = [{ ...MOVE, inPoints: 6, outPoints: 0, isOutPlayerAbsent: true }];

    await openResults({ impacts: [buildManagerImpact({ impact: null, moves })] });

    expect(screen.getByText('n/a')).toBeOnTheScreen();
    expect(screen.getByLabelText("Out, Brandt, Didn't play")).toBeOnTheScreen();
  });
});

it.each([
  [{ state: 'processed' }, 'No claims this gameweek'],
  [{ state: 'notDrafted' }, 'Waivers start after the draft'],
] as const)('explains the empty round %j', async (round, expectedText) => {
  await openWaivers(round);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not report missing transactions as a week without claims', async () => {
  await openResults({ hasTransactions: false });

  expect(screen.getByText("Your league's moves aren't available")).toBeOnTheScreen();
  expect(screen.queryByText('No claims this gameweek')).not.toBeOnTheScreen();
});

it('opens an earlier gameweek', async () => {
  const { api } = await openWaivers();
  api.state.waiverRounds.push(
    buildWaiverRound({ gameweek: 21, state: 'processed', claims: [buildWaiverClaim()] }),
  );

  await pressButton('Previous gameweek');

  expect(screen.getByLabelText('Harbour Rovers, Okonkwo for Brandt, Won')).toBeOnTheScreen();
});

it('returns from a gameweek that fails to load', async () => {
  await openWaivers();
  await pressButton('Previous gameweek');

  await pressButton('Next gameweek');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

it('keeps the last results while offline', async () => {
  const { setOnline } = await openResults({ claims: [buildWaiverClaim()] });

  await flushUpdates(() => setOnline(false));

  expect(screen.getByText('Last updated 16:24')).toBeOnTheScreen();
  expect(screen.getByLabelText('Claims, 1')).toBeOnTheScreen();
});
