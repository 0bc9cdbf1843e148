import { screen } from '@testing-library/react-native';
import type { Matchup, PendingPoints, Timeline } from '@data/api/types';
import { buildMatchup, buildMatchupTeam } from '../../../../../dev/inMemoryApi/fixtures/matchup';
import { USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import { buildTimeline, buildTimelineItem } from '../../../../../dev/inMemoryApi/fixtures/timeline';
import { pressControl, renderApp } from '../../../../../tests/support/renderApp';

const PENDING_BONUS: PendingPoints = {
  kind: 'bonus',
  entryId: USER_TEAM.entryId,
  playerId: 501,
  playerName: 'Okonkwo',
  points: 2,
  actionsNeeded: null,
};

async function openTimeline(timeline: Partial<Timeline>, matchup: Partial<Matchup> = {}) {
  await renderApp({
    apiState: { timeline: buildTimeline(timeline), matchups: [buildMatchup(matchup)] },
  });
  await pressControl('tab', 'Timeline');
}

it('lists a points change with its time and the running score', async () => {
  await openTimeline({ items: [buildTimelineItem()] });

  expect(
    screen.getByRole('button', {
      name: 'Okonkwo goal, 6 points, Harbour Rovers, 16:22, score 47–41',
    }),
  ).toBeOnTheScreen();
});

it('says "Earlier" for points scored before the first poll', async () => {
  await openTimeline({ items: [buildTimelineItem({ seenAt: null })] });

  expect(screen.getByText('Earlier')).toBeOnTheScreen();
});

it('names each day once', async () => {
  const instants = ['2027-01-10T14:30:00Z', '2027-01-09T16:20:00Z', '2027-01-09T15:10:00Z'];

  await openTimeline({ items: instants.map(seenAt => buildTimelineItem({ id: seenAt, seenAt })) });

  expect(screen.getByRole('heading', { name: 'Sun 10 Jan' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sat 9 Jan' })).toBeOnTheScreen();
});

it('explains an empty timeline', async () => {
  await openTimeline({ items: [] });

  expect(screen.getByText('No points yet')).toBeOnTheScreen();
});

it('ends the chart on the current chance to win', async () => {
  const sample = { seenAt: '2027-01-09T12:30:00.000Z', winPercent: 50, projectedScore: 48 };
  const team = buildMatchupTeam(USER_TEAM, { projectedScore: 61 });

  await openTimeline(
    { forecastSamples: [sample] },
    { team, winChance: { win: 68, draw: 3, loss: 29 } },
  );

  expect(
    screen.getByRole('img', { name: 'Your chance to win, %: from 50 to 68' }),
  ).toBeOnTheScreen();
});

it('lists provisional bonus', async () => {
  await openTimeline({}, { pendingPoints: [PENDING_BONUS] });

  expect(screen.getByLabelText('Provisional bonus, already counted, Okonkwo +2')).toBeOnTheScreen();
});

it('lists a player who is close to defensive-contribution points', async () => {
  await openTimeline(
    {},
    { pendingPoints: [{ ...PENDING_BONUS, kind: 'defensiveContribution', actionsNeeded: 1 }] },
  );

  expect(
    screen.getByRole('button', { name: 'Okonkwo, 1 more defensive action earns +2' }),
  ).toBeOnTheScreen();
});
