import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Position } from '@data/api/types';
import { ChoiceChip } from '@ui/shared/components/controls/ChoiceChip';
import { Inline } from '@ui/shared/components/layout/Inline';

const OPTIONS = [null, 'GK', 'DEF', 'MID', 'FWD'] as const;

interface PositionChipsProps {
  /** Null selects every position. */
  position: Position | null;
  onChange: (position: Position | null) => void;
}

export function PositionChips({ position, onChange }: PositionChipsProps) {
  const { t } = useTranslation('freeAgents');

  return (
    <Inline role="radiogroup" aria-label={t('positionFilter')}>
      {OPTIONS.map(option => (
        <ChoiceChip
          key={option ?? 'all'}
          label={option ?? t('allPositions')}
          isSelected={option === position}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexShrink: 1 },
});
