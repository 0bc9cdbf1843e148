import { useTranslation } from 'react-i18next';
import { GlyphButton } from '../controls/GlyphButton';

interface WatchToggleProps {
  name: string;
  isWatched: boolean;
  onPress: () => void;
}

export function WatchToggle({ name, isWatched, onPress }: WatchToggleProps) {
  const { t } = useTranslation('player');

  return (
    <GlyphButton
      glyph={isWatched ? 'star' : 'star-outline'}
      color={isWatched ? 'watched' : 'textSecondary'}
      aria-label={t(isWatched ? 'unwatch' : 'watch', { name })}
      onPress={onPress}
    />
  );
}
