import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WaiverRound } from '@data/api/types';
import { Button } from '@ui/shared/components/controls/Button';
import { SegmentedControl } from '@ui/shared/components/controls/SegmentedControl';
import { FreshnessNotice } from '@ui/shared/components/feedback/FreshnessNotice';
import { ListBody } from '@ui/shared/components/layout/ListBody';
import { SectionTitle } from '@ui/shared/components/layout/SectionTitle';
import { isOutdated } from '@ui/shared/format/freshness';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import type { Resource } from '@ui/shared/hooks/useResource';
import { SPACING } from '@ui/shared/theme/tokens';
import { createRoundIndex } from '../format/roundIndex';
import {
  buildRoundItems,
  type RoundItem,
  type RoundScope,
  type RoundSection,
} from '../format/roundItems';
import { ContestedPickCard } from './ContestedPickCard';
import { ClaimRow, ImpactRow, SigningRow, TradeRow } from './MoveRows';
import { NoMovesMessage } from './NoMovesMessage';
import { RoundStatus } from './RoundStatus';

const SCOPES: RoundScope[] = ['league', 'own'];

interface RoundListProps {
  resource: Extract<Resource<WaiverRound>, { status: 'ready' }>;
}

export function RoundList({ resource }: RoundListProps) {
  const { t } = useTranslation('waivers');
  const { entryId: ownEntryId } = useActiveTeam();
  const [scope, setScope] = useState<RoundScope>('league');
  const [expandedSections, setExpandedSections] = useState<RoundSection[]>([]);
  const { data: round, freshness } = resource;
  const roundIndex = useMemo(() => createRoundIndex(round, ownEntryId), [round, ownEntryId]);
  const items = useMemo(
    () => buildRoundItems(round, { ownEntryId, scope, expandedSections }),
    [round, ownEntryId, scope, expandedSections],
  );

  function formatHeading(section: RoundSection): string {
    const key = section === 'impact' && !round.isImpactFinal ? 'partialImpact' : section;
    return t(`sections.${key}`, { gameweek: round.impactGameweek ?? round.gameweek });
  }

  function renderItem({ item }: ListRenderItemInfo<RoundItem>) {
    switch (item.type) {
      case 'heading':
        return <SectionTitle title={formatHeading(item.section)} style={styles.heading} />;
      case 'expander':
        return (
          <Button
            variant="surface"
            glyph="chevron-down"
            label={t(`showAll.${item.section}`, { rowCount: item.rowCount })}
            onPress={() => setExpandedSections([...expandedSections, item.section])}
            style={styles.expander}
          />
        );
      case 'contestedPick':
        return <ContestedPickCard pick={item.pick} edges={item.edges} roundIndex={roundIndex} />;
      case 'impact':
        return <ImpactRow impact={item.impact} edges={item.edges} roundIndex={roundIndex} />;
      case 'claim':
        return <ClaimRow claim={item.claim} edges={item.edges} roundIndex={roundIndex} />;
      case 'signing':
        return <SigningRow signing={item.signing} edges={item.edges} roundIndex={roundIndex} />;
      case 'trade':
        return <TradeRow trade={item.trade} edges={item.edges} roundIndex={roundIndex} />;
    }
  }

  return (
    <ListBody
      resource={resource}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          <FreshnessNotice freshness={freshness} />
          <RoundStatus round={round} isStale={isOutdated(freshness.status)} />
          {round.claims.length > 0 && (
            <SegmentedControl
              options={SCOPES.map(value => ({ value, label: t(`scope.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
          )}
        </View>
      }
      ListEmptyComponent={scope === 'own' ? <NoMovesMessage reason="noOwnMoves" /> : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  expander: { marginTop: SPACING.sm },
});
