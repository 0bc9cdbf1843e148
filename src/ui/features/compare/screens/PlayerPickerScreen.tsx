import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@ui/shared/components/controls/TextField';
import { FreshnessNotice } from '@ui/shared/components/feedback/FreshnessNotice';
import { MessageView } from '@ui/shared/components/feedback/MessageView';
import { SectionFallback } from '@ui/shared/components/feedback/SectionFallback';
import { CardSegment } from '@ui/shared/components/layout/CardSegment';
import { ListBody } from '@ui/shared/components/layout/ListBody';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { SectionTitle } from '@ui/shared/components/layout/SectionTitle';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useCompareSelection } from '@ui/shared/hooks/useCompareSelection';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { GUTTER, SPACING } from '@ui/shared/theme/tokens';
import { CandidateRow } from '../components/CandidateRow';
import { usePickerItems, type PickerItem } from '../hooks/usePickerItems';

export function PlayerPickerScreen({ route, navigation }: StackRouteProps<'PlayerPicker'>) {
  const { t } = useTranslation('compare', { keyPrefix: 'picker' });
  const { keptPlayer, side } = route.params;
  const { selectPair } = useCompareSelection(useActiveTeam().leagueId);
  const listRef = useRef<FlashListRef<PickerItem>>(null);
  const [searchText, setSearchText] = useState('');
  const { items, freshness } = usePickerItems(keptPlayer, searchText);

  function changeSearchText(text: string) {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function choosePlayer(playerId: number) {
    selectPair(side === 'left' ? [playerId, keptPlayer.id] : [keptPlayer.id, playerId]);
    // Returns to Compare if it is in the stack, and otherwise replaces this screen with it.
    navigation.popTo('Compare');
  }

  function renderItem({ item }: ListRenderItemInfo<PickerItem>) {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionTitle title={t(item.key)} />
          <SectionFallback resource={item.resource} failureTitle={t('unavailable')} />
        </View>
      );
    }
    return (
      <CardSegment {...item.edges}>
        <CandidateRow player={item.player} onPress={() => choosePlayer(item.player.id)} />
      </CardSegment>
    );
  }

  return (
    <ScreenFrame>
      <StackHeader title={t('title', { name: keptPlayer.name })} />
      <View style={styles.search}>
        <SearchField label={t('searchLabel')} value={searchText} onChangeText={changeSearchText} />
        {freshness && <FreshnessNotice freshness={freshness} />}
      </View>
      <ListBody
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListEmptyComponent={
          <MessageView
            glyph="account-search-outline"
            title={t('noMatchesTitle')}
            message={t('noMatchesMessage')}
            action={{ label: t('clearSearch'), onPress: () => changeSearchText('') }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
  heading: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
