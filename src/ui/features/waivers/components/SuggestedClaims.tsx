import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WaiverSuggestion } from '@data/api/types';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { RowFigure } from '@ui/shared/components/display/RowFigure';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { SectionFallback } from '@ui/shared/components/feedback/SectionFallback';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { RowFrame } from '@ui/shared/components/layout/RowFrame';
import { TitledSection } from '@ui/shared/components/layout/TitledSection';
import { formatSignedNumber } from '@ui/shared/format/numbers';
import { describePlayer } from '@ui/shared/format/players';
import { joinPhrases } from '@ui/shared/format/text';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useCompareSelection } from '@ui/shared/hooks/useCompareSelection';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import { SPACING } from '@ui/shared/theme/tokens';

export function SuggestedClaims() {
  const { t } = useTranslation('waivers', { keyPrefix: 'suggestions' });
  const { queries } = useDataLayer();
  const resource = useResource(queries.listSuggestions(useActiveTeam()));

  return (
    <TitledSection title={t('title')}>
      <SectionFallback resource={resource} failureTitle={t('unavailable')} />
      {resource.status === 'ready' && <SuggestionList suggestions={resource.data.suggestions} />}
    </TitledSection>
  );
}

function SuggestionList({ suggestions }: { suggestions: WaiverSuggestion[] }) {
  const { t } = useTranslation('waivers', { keyPrefix: 'suggestions' });
  const navigation = useNavigation();
  const { selectPair } = useCompareSelection(useActiveTeam().leagueId);

  function openCompare({ inPlayer, outPlayer }: WaiverSuggestion) {
    selectPair([inPlayer.id, outPlayer.id]);
    navigation.navigate('Compare');
  }

  if (suggestions.length === 0) {
    return (
      <ListCard>
        <ListRow
          title={t('noneTitle')}
          subtitle={t('noneMessage')}
          leading={<GlyphTile name="check-bold" />}
          trailing={<Glyph name="chevron-right" />}
          onPress={() => navigation.navigate('Tabs', { screen: 'FreeAgents' })}
        />
      </ListCard>
    );
  }

  return (
    <>
      <ListCard>
        {suggestions.map(suggestion => (
          <SuggestionRow
            key={suggestion.outPlayer.id}
            suggestion={suggestion}
            onPress={() => openCompare(suggestion)}
          />
        ))}
      </ListCard>
      <Typography variant="caption" color="textSecondary">
        {t('hint')}
      </Typography>
    </>
  );
}

interface SuggestionRowProps {
  suggestion: WaiverSuggestion;
  onPress: () => void;
}

function SuggestionRow({ suggestion, onPress }: SuggestionRowProps) {
  const { t } = useTranslation('waivers', { keyPrefix: 'suggestions' });
  const { inPlayer, outPlayer, fallbackPlayer, reason } = suggestion;
  const gain = formatSignedNumber(suggestion.projectedGain, 1);
  const advice = fallbackPlayer
    ? `${reason} ${t('fallback', { name: fallbackPlayer.name })}`
    : reason;
  const label = joinPhrases(
    t('label', { inName: inPlayer.name, outName: describePlayer(outPlayer) }),
    t('gainLabel', { gain }),
    advice,
  );

  return (
    <RowFrame aria-label={label} onPress={onPress} style={styles.row}>
      <Inline>
        <ClubShirt clubShortName={inPlayer.clubShortName} size={34} />
        <View style={styles.names}>
          <Inline gap="xs">
            <Glyph name="arrow-up-bold" size={13} color="primary" />
            <Typography variant="labelLarge" numberOfLines={1}>
              {inPlayer.name}
            </Typography>
            <Typography variant="chip" color="textSecondary">
              {inPlayer.position}
            </Typography>
          </Inline>
          <Inline gap="xs">
            <Glyph name="arrow-down-bold" size={13} color="danger" />
            <Typography variant="bodySmall" color="neutral" numberOfLines={1}>
              {outPlayer.name}
            </Typography>
            <PlayerBadges player={outPlayer} />
          </Inline>
        </View>
        <RowFigure value={gain} caption={t('period')} color="primary" />
      </Inline>
      <Typography variant="caption" color="textSecondary">
        {advice}
      </Typography>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xs },
  names: { flex: 1 },
});
