import { useTranslation } from 'react-i18next';
import type { Review } from '@data/api/types';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { formatSignedNumber } from '@ui/shared/format/numbers';
import { clearFlag } from '@ui/shared/format/players';
import { joinPhrases } from '@ui/shared/format/text';

interface AutoSubsCardProps {
  autoSubs: Review['autoSubs'];
  onSelectPlayer: (playerId: number) => void;
}

export function AutoSubsCard({ autoSubs, onSelectPlayer }: AutoSubsCardProps) {
  const { t } = useTranslation(['review', 'common']);

  return (
    <ListCard title={t('autoSubs')}>
      {autoSubs.length === 0 && (
        <ListRow
          title={t('noAutoSubs.title')}
          subtitle={t('noAutoSubs.message')}
          leading={<GlyphTile name="check-bold" />}
        />
      )}
      {autoSubs.map(({ inPlayer, outPlayer }) => (
        <ListRow
          key={inPlayer.id}
          aria-label={joinPhrases(
            t('autoSubLabel', { inName: inPlayer.name, outName: outPlayer.name }),
            t('common:points', { count: inPlayer.points }),
          )}
          title={inPlayer.name}
          titleTrailing={
            <>
              <Glyph name="arrow-up-bold" size={14} color="primary" />
              <PlayerBadges player={clearFlag(inPlayer)} />
            </>
          }
          leading={<ClubShirt clubShortName={inPlayer.clubShortName} />}
          trailing={
            <Typography variant="figure" color={inPlayer.points < 0 ? 'danger' : 'primary'}>
              {formatSignedNumber(inPlayer.points)}
            </Typography>
          }
          onPress={() => onSelectPlayer(inPlayer.id)}
        >
          <Inline gap="xxs">
            <Glyph name="arrow-down-bold" size={12} color="danger" />
            <Typography variant="caption" color="textSecondary" numberOfLines={1}>
              {t('didNotPlay', { name: outPlayer.name })}
            </Typography>
          </Inline>
        </ListRow>
      ))}
    </ListCard>
  );
}
