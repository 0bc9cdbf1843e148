import { StyleSheet } from 'react-native';
import type { PlayerFixture, StatName } from '@data/api/types';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { joinDetails } from '@ui/shared/format/text';
import type { ContentColor } from '@ui/shared/theme/palette';
import { describeFixtureStatus, listScoringEvents } from '../format/lineup';
import { EVENT_GLYPHS } from './eventGlyphs';

/** The events that get an icon; "inherit" takes the line's colour. */
const EVENT_COLORS: Partial<Record<StatName, ContentColor | 'inherit'>> = {
  goals: 'inherit',
  assists: 'inherit',
  cleanSheets: 'inherit',
  penaltiesSaved: 'inherit',
  yellowCards: 'warning',
  redCards: 'danger',
  ownGoals: 'danger',
  penaltiesMissed: 'danger',
};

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
  const glyphs = listScoringEvents(fixture).flatMap(({ stat, value }) => {
    const eventColor = EVENT_COLORS[stat];
    if (!eventColor) {
      return [];
    }
    return Array.from({ length: value }, (_, index) => (
      <Glyph
        key={`${stat}:${index}`}
        name={EVENT_GLYPHS[stat]}
        size={12}
        color={eventColor === 'inherit' ? color : eventColor}
      />
    ));
  });

  return (
    <Inline gap="xxs" justify={isMirrored ? 'flex-end' : 'flex-start'} style={styles.line}>
      <Typography
        variant="footnote"
        color={color}
        align={isMirrored ? 'right' : 'left'}
        numberOfLines={2}
      >
        {joinDetails(opponentLabel, describeFixtureStatus(fixture, isCurrent))}
      </Typography>
      {glyphs}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap' },
});
