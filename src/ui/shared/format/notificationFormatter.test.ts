import type { LiveCard } from '@domain/liveCard';
import { buildLiveCard } from '../../../../dev/inMemoryApi/fixtures/liveCard';
import { initializeI18n } from '../i18n/initializeI18n';
import { notificationFormatter } from './notificationFormatter';

function buildClassicCard(): LiveCard {
  const card = buildLiveCard({
    opponentScore: null,
    opponentPlayersLeft: null,
    winPercent: null,
    rank: 2,
  });
  return { ...card, attributes: { ...card.attributes, opponentName: null } };
}

beforeAll(initializeI18n);

describe('formatScoreCard', () => {
  it('gives both scores, the minute, the players left and the win chance', () => {
    const text = notificationFormatter.formatScoreCard(buildLiveCard(), 'live');

    expect(text).toEqual({
      title: '47–41 · Harbour Rovers v Kestrel Athletic',
      subtitle: 'Live 67′',
      body: '5 v 4 to play · 68% to win',
    });
  });

  it('gives the rank and the projected score in a classic league', () => {
    const text = notificationFormatter.formatScoreCard(buildClassicCard(), 'live');

    expect(text).toMatchObject({
      title: '47 points · Harbour Rovers',
      body: '2nd this gameweek · 5 to play · Projected 61',
    });
  });

  it('omits the minute between fixtures', () => {
    const text = notificationFormatter.formatScoreCard(buildLiveCard({ minute: null }), 'live');

    expect(text.subtitle).toBe('Live');
  });

  it('says paused when a window ends with players left', () => {
    const text = notificationFormatter.formatScoreCard(buildLiveCard(), 'ended');

    expect(text.subtitle).toBe('Paused');
  });

  it('says full time when every player has played', () => {
    const card = buildLiveCard({ teamPlayersLeft: 0, opponentPlayersLeft: 0 });

    const text = notificationFormatter.formatScoreCard(card, 'ended');

    expect(text).toMatchObject({ subtitle: 'Full time', body: 'All played' });
  });
});
