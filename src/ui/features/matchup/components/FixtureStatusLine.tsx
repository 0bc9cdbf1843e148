import type { PlayerFixture } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { joinDetails } from '@ui/shared/format/text';
import type { ContentColor } from '@ui/shared/theme/palette';
import { formatFixtureStatus, listScoringEvents } from '../format/lineup';
import { EventMark, MARKED_STATS } from './EventMark';

interface FixtureStatusLineProps {
  fixture: PlayerFixture;
  opponentLabel: string | null;
  color: ContentColor;
  isCurrent: boolean;
  isMirrored: boolean;
}

export function FixtureStatusLine({
  fixture,
  opponentLabel,
  color,
  isCurrent,
  isMirrored,
}: FixtureStatusLineProps) {
  const markedEvents = listScoringEvents(fixture).filter(line => MARKED_STATS.includes(line.stat));

  return (
    <Inline gap="xxs" justify={isMirrored ? 'flex-end' : 'flex-start'} canWrap>
      <Typography
        variant="footnote"
        color={color}
        align={isMirrored ? 'right' : 'left'}
        numberOfLines={2}
      >
        {joinDetails(opponentLabel, formatFixtureStatus(fixture, isCurrent))}
      </Typography>
      {markedEvents.flatMap(({ stat, value, points }) =>
        Array.from({ length: value }, (_, index) => (
          <EventMark key={`${stat}:${index}`} stat={stat} color={points < 0 ? 'danger' : color} />
        )),
      )}
    </Inline>
  );
}
