import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UpcomingFixture, UpcomingGameweek } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { describeUpcomingGameweek, formatVenue } from '@ui/shared/format/fixtures';
import { joinDetails, joinPhrases } from '@ui/shared/format/text';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { getDifficultyColors } from '@ui/shared/theme/palette';
import { RADII } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';

const TILE_GAP = 3;

/** One column for each gameweek. A double gameweek stacks its two fixtures. */
export function FixtureStrip({ upcoming }: { upcoming: UpcomingGameweek[] }) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const { textSecondary } = usePalette();
  if (upcoming.length === 0) {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={joinPhrases(...upcoming.map(describeUpcomingGameweek))}
      style={styles.strip}
    >
      {upcoming.map(({ gameweek, fixtures }) => (
        <View key={gameweek} style={styles.column}>
          {fixtures.length === 0 && (
            <View style={[styles.tile, styles.blank]}>
              <TileLine text={t('recent.blank')} color={textSecondary} />
            </View>
          )}
          {fixtures.map(fixture => (
            <FixtureTile key={fixture.fixtureId} fixture={fixture} />
          ))}
        </View>
      ))}
    </View>
  );
}

function FixtureTile({ fixture }: { fixture: UpcomingFixture }) {
  const styles = useStyles();
  const { background, text } = getDifficultyColors(fixture.difficulty, usePalette());

  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <TileLine text={fixture.opponentShortName} color={text} />
      <TileLine
        text={joinDetails(formatVenue(fixture), fixture.difficulty?.toString())}
        color={text}
      />
    </View>
  );
}

function TileLine({ text, color }: { text: string; color: string }) {
  return (
    <Typography variant="chip" isCompact style={{ color }}>
      {text}
    </Typography>
  );
}

const useStyles = defineStyles(palette => ({
  strip: { flexDirection: 'row', gap: TILE_GAP },
  column: { flex: 1, gap: TILE_GAP },
  tile: { minHeight: 36, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.chip },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.textSecondary },
}));
