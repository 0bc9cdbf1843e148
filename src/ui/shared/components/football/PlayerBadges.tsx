import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlayerSummary } from '@data/api/types';
import { Badge } from '../display/Badge';
import { Glyph } from '../display/Glyph';

/** The injury flag and the waiver badge that follow a player's name; either may be absent. */
export function PlayerBadges({ player }: { player: Pick<PlayerSummary, 'status' | 'viaWaiver'> }) {
  const { t } = useTranslation();
  const { status, viaWaiver } = player;

  return (
    <>
      {status !== 'available' && (
        <View role="img" aria-label={t(`playerStatus.${status}`)}>
          {status === 'doubtful' ? (
            <Glyph name="alert" size={14} color="warning" />
          ) : (
            <Glyph name="alert-octagon" size={14} color="danger" />
          )}
        </View>
      )}
      {viaWaiver && <Badge tone="info" label={t('badges.waiver')} />}
    </>
  );
}

export function FeaturedBadge() {
  const { t } = useTranslation();

  return <Badge tone="warning" glyph="star-four-points" label={t('badges.featured')} />;
}
