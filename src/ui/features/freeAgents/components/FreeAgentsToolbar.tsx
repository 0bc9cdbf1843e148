import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@data/api/types';
import { GlyphButton } from '@ui/shared/components/controls/GlyphButton';
import { SearchField } from '@ui/shared/components/controls/TextField';
import { TabHeader } from '@ui/shared/components/layout/TabHeader';
import { GUTTER, SPACING } from '@ui/shared/theme/tokens';
import type { SelectionMode } from '../hooks/useSelectionMode';
import { PositionChips } from './PositionChips';

export interface FreeAgentFilter {
  position: Position | null;
  /** Null while the search field is closed. */
  searchText: string | null;
}

interface FreeAgentsToolbarProps {
  filter: FreeAgentFilter;
  selection: SelectionMode;
  onChangeFilter: (filter: FreeAgentFilter) => void;
}

export function FreeAgentsToolbar({ filter, selection, onChangeFilter }: FreeAgentsToolbarProps) {
  const { t } = useTranslation(['freeAgents', 'common']);
  const navigation = useNavigation();
  const isSearching = filter.searchText !== null;

  return (
    <>
      <TabHeader
        title={t('common:tabs.freeAgents')}
        actions={
          <>
            <GlyphButton
              glyph={isSearching ? 'magnify-close' : 'magnify'}
              color={isSearching ? 'primary' : 'text'}
              aria-label={t(isSearching ? 'closeSearch' : 'openSearch')}
              onPress={() => onChangeFilter({ ...filter, searchText: isSearching ? null : '' })}
            />
            <GlyphButton
              glyph="scale-balance"
              color={selection.isActive ? 'primary' : 'text'}
              aria-label={t('selection.start')}
              onPress={selection.isActive ? selection.cancelSelection : selection.startSelection}
            />
            <GlyphButton
              glyph="information-outline"
              aria-label={t('estimates.title')}
              onPress={() => navigation.navigate('Estimates')}
            />
          </>
        }
      />
      <View style={styles.filters}>
        {filter.searchText !== null && (
          <SearchField
            autoFocus
            label={t('searchLabel')}
            value={filter.searchText}
            onChangeText={searchText => onChangeFilter({ ...filter, searchText })}
          />
        )}
        <PositionChips
          position={filter.position}
          onChange={position => onChangeFilter({ ...filter, position })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
});
