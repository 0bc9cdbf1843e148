import { t } from 'i18next';
import type { PlayedGameweek, UpcomingFixture, UpcomingGameweek } from '@data/api/types';
import { joinPhrases } from './text';

type Opponent = Pick<UpcomingFixture, 'opponentShortName' | 'isHome'>;

/** "H" or "A" */
export function formatVenue({ isHome }: Opponent): string {
  return t(isHome ? 'fixture.home' : 'fixture.away');
}

/** "FUL H" */
export function formatOpponent(opponent: Opponent): string {
  return `${opponent.opponentShortName} ${formatVenue(opponent)}`;
}

/** "FUL at home" */
export function describeOpponent({ opponentShortName: opponent, isHome }: Opponent): string {
  return t(isHome ? 'fixture.homeLabel' : 'fixture.awayLabel', { opponent });
}

/** "FUL at home, difficulty 2 of 5" */
function describeFixture(upcomingFixture: UpcomingFixture): string {
  const { difficulty } = upcomingFixture;
  const fixture = describeOpponent(upcomingFixture);
  return difficulty === null ? fixture : t('fixture.ratedLabel', { fixture, difficulty });
}

export function describeUpcomingGameweek({ gameweek, fixtures }: UpcomingGameweek): string {
  return joinPhrases(
    fixtures.length === 0 && t('player:blankLabel', { gameweek }),
    fixtures.length > 1 && t('player:doubleLabel', { gameweek }),
    ...fixtures.map(describeFixture),
  );
}

/** True until the player's first kickoff, so that a chart does not draw that gameweek as zero. */
export function isAwaitingKickoff({ fixtures }: PlayedGameweek): boolean {
  return fixtures.length > 0 && fixtures.every(fixture => fixture.state === 'scheduled');
}
