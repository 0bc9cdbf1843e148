import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildClassicMatchup,
  buildMatchup,
  buildMatchupTeam,
  buildMatchupWithPlayers,
} from '../../../../../dev/inMemoryApi/fixtures/matchup';
import {
  CLASSIC_TEAM,
  OPPONENT_TEAM,
  USER_TEAM,
} from '../../../../../dev/inMemoryApi/fixtures/teams';
import { renderApp } from '../../../../../tests/support/renderApp';
import { renderMatchup } from '../../../../../tests/support/renderMatchup';
import { advanceTime, SECOND_MS } from '../../../../../tests/support/time';

describe('a head-to-head score card', () => {
  it('reads both scores and the result as one element', async () => {
    await renderApp();

    expect(
      screen.getByRole('group', { name: 'Harbour Rovers 47, Kestrel Athletic 41, Win' }),
    ).toBeOnTheScreen();
  });

  it('shows the minute while a fixture is live', async () => {
    await renderMatchup(buildMatchup({ liveMinute: 67 }));

    expect(screen.getByText("LIVE 67'")).toBeOnTheScreen();
  });

  it('reads the live minute with the scores', async () => {
    await renderMatchup(buildMatchup({ liveMinute: 67 }));

    expect(screen.getByRole('group', { name: /^Harbour Rovers 47/ })).toHaveAccessibilityValue({
      text: 'Live, minute 67',
    });
  });

  it('shows projections instead of scores before the first kickoff', async () => {
    const team = buildMatchupTeam(USER_TEAM, { score: 0, projectedScore: 48 });
    const opponent = buildMatchupTeam(OPPONENT_TEAM, { score: 0, projectedScore: 41 });

    await renderMatchup(buildMatchup({ state: 'upcoming', result: null, team, opponent }));

    expect(
      screen.getByLabelText('Harbour Rovers projected 48, Kestrel Athletic projected 41'),
    ).toHaveTextContent('48UpcomingProjected score41');
  });

  it('does not say live between fixtures', async () => {
    await renderMatchup(buildMatchup({ liveMinute: null }));

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(screen.queryByText(/LIVE/)).toBeNull();
  });

  it('shows the chance to win', async () => {
    await renderMatchup(buildMatchup({ winChance: { win: 68, draw: 3, loss: 29 } }));

    expect(screen.getByText('68% to win')).toBeOnTheScreen();
  });

  it('shows the projected score', async () => {
    const team = buildMatchupTeam(USER_TEAM, { projectedScore: 61 });
    const opponent = buildMatchupTeam(OPPONENT_TEAM, { projectedScore: 55 });

    await renderMatchup(buildMatchup({ team, opponent }));

    expect(screen.getByText('61 – 55')).toBeOnTheScreen();
  });

  it('reads the projected score after the scores', async () => {
    const team = buildMatchupTeam(USER_TEAM, { projectedScore: 61 });
    const opponent = buildMatchupTeam(OPPONENT_TEAM, { projectedScore: 55 });

    await renderMatchup(buildMatchup({ team, opponent }));

    expect(screen.getByHintText('Projected 61 – 55')).toHaveAccessibleName(/^Harbour Rovers/);
  });

  it.each([
    { isSettled: false, label: 'Provisional' },
    { isSettled: true, label: 'Final' },
  ])('labels the result $label when isSettled is $isSettled', async ({ isSettled, label }) => {
    await renderMatchup(buildMatchup({ state: 'final', isSettled }));

    expect(screen.getByText(label)).toBeOnTheScreen();
  });
});

describe('a classic score card', () => {
  const options = { teams: [CLASSIC_TEAM], apiState: { matchups: [buildClassicMatchup()] } };

  it('shows the gameweek rank and the projected rank', async () => {
    await renderApp(options);

    expect(screen.getByLabelText('Gameweek rank, 2nd')).toBeOnTheScreen();
    expect(screen.getByLabelText('Projected rank, 3rd')).toBeOnTheScreen();
  });

  it('has no result badge', async () => {
    await renderApp(options);

    expect(screen.queryByRole('img', { name: /Win|Draw|Loss/ })).toBeNull();
  });
});

describe('a score change', () => {
  const update = { type: 'matchup', matchup: buildMatchupWithPlayers({}, { score: 53 }) } as const;

  it('counts through the values between the two scores', async () => {
    const app = await renderApp();

    await app.receiveMessage(update);
    await advanceTime(0.45 * SECOND_MS);

    expect(screen.getByText('50')).toBeOnTheScreen();
  });

  it('ends on the new score', async () => {
    const app = await renderApp();

    await app.receiveMessage(update);
    await advanceTime(SECOND_MS);

    expect(screen.getByText('53')).toBeOnTheScreen();
  });

  it('is announced once to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const app = await renderApp();

    await app.receiveMessage(update);
    await app.receiveMessage(update);

    expect(announce.mock.calls).toEqual([['Harbour Rovers 53, Kestrel Athletic 41']]);
  });
});
