import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlayerSummary } from '@data/api/types';
import { GlyphButton } from '@ui/shared/components/controls/GlyphButton';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { Typography } from '@ui/shared/components/display/Typography';
import { FloatingBar } from '@ui/shared/components/feedback/FloatingBar';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';

interface CompareTrayProps {
  selectedPlayer: PlayerSummary | undefined;
  onCancel: () => void;
}

export function CompareTray({ selectedPlayer, onCancel }: CompareTrayProps) {
  const { t } = useTranslation('freeAgents', { keyPrefix: 'selection' });

  return (
    <FloatingBar>
      {selectedPlayer ? (
        <ClubShirt clubShortName={selectedPlayer.clubShortName} />
      ) : (
        <Glyph name="scale-balance" size={28} color="primary" />
      )}
      <View accessible aria-live="polite" style={styles.lines}>
        <Typography variant="label" numberOfLines={1}>
          {selectedPlayer ? t('title', { name: selectedPlayer.name }) : t('emptyTitle')}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {t(selectedPlayer ? 'hint' : 'emptyHint')}
        </Typography>
      </View>
      <GlyphButton glyph="close" aria-label={t('cancel')} onPress={onCancel} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
});
