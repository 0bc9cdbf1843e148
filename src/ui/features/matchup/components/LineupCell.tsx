import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { PlayerFixture } from '@data/api/types';
import { Touchable } from '@ui/shared/components/controls/Touchable';
import { Typography } from '@ui/shared/components/display/Typography';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { Inline } from '@ui/shared/components/layout/Inline';
import { MISSING_VALUE } from '@ui/shared/format/text';
import { SPACING } from '@ui/shared/theme/tokens';
import {
  describeLineupEntry,
  formatOpponentWithScore,
  hasPoints,
  type LineupEntry,
} from '../format/lineup';
import { ChangeFlash } from './ChangeFlash';
import { FixtureStatusLine } from './FixtureStatusLine';
import { SubstitutionLine } from './SubstitutionLine';

const TWO_LINE_HEIGHT = 33;
const SHIRT_SIZES = { left: 25, right: 25, full: 30 };

export type CellPlacement = 'left' | 'right' | 'full';

interface LineupCellProps extends LineupEntry {
  placement: CellPlacement;
  hasShirt: boolean;
  onSelectPlayer: (playerId: number) => void;
}

/** `substitution` is derived on every render of the list, so it is compared by value. */
function arePropsEqual(
  { substitution: previousSubstitution, ...previous }: LineupCellProps,
  { substitution: nextSubstitution, ...next }: LineupCellProps,
): boolean {
  return shallow(previous, next) && shallow(previousSubstitution, nextSubstitution);
}

export const LineupCell = memo(function LineupCell({
  placement,
  hasShirt,
  onSelectPlayer,
  ...entry
}: LineupCellProps) {
  const { t } = useTranslation();
  const { player, substitution, projection, isCurrent } = entry;
  const isMirrored = placement === 'right';
  const isFullWidth = placement === 'full';
  const isPlaying = isCurrent && player.playStatus === 'playing' && !player.isLeftOut;
  const countedColor = isPlaying ? 'primary' : 'text';

  function getOpponentLabel(fixture: PlayerFixture) {
    if (isFullWidth) {
      return formatOpponentWithScore(fixture);
    }
    return player.fixtures.length > 1 ? fixture.opponentShortName : null;
  }

  return (
    <Touchable
      role="button"
      aria-label={describeLineupEntry(entry)}
      onPress={() => onSelectPlayer(player.id)}
      style={[styles.cell, styles[placement]]}
    >
      <ChangeFlash value={player.points} tone={isMirrored ? 'opponent' : 'primary'} />
      <Inline gap={isFullWidth ? 'md' : 'xs'} isReversed={isMirrored} style={styles.summary}>
        {hasShirt && (
          <View style={styles.shirt}>
            <ClubShirt clubShortName={player.clubShortName} size={SHIRT_SIZES[placement]} />
          </View>
        )}
        <View style={styles.details}>
          <Inline gap="xs" justify={isMirrored ? 'flex-end' : 'flex-start'} canWrap>
            <Typography variant={isFullWidth ? 'label' : 'labelSmall'} numberOfLines={1}>
              {player.name}
            </Typography>
            {isFullWidth && (
              <Typography variant="chip" color="textSecondary">
                {player.position}
              </Typography>
            )}
            <PlayerBadges player={player} />
          </Inline>
          {player.fixtures.map(fixture => (
            <FixtureStatusLine
              key={fixture.fixtureId}
              fixture={fixture}
              opponentLabel={getOpponentLabel(fixture)}
              color={isPlaying && fixture.state === 'live' ? 'primary' : 'textSecondary'}
              isCurrent={isCurrent}
              isMirrored={isMirrored}
            />
          ))}
          {player.fixtures.length === 0 && (
            <Typography
              variant="footnote"
              color="textSecondary"
              align={isMirrored ? 'right' : 'left'}
            >
              {t('fixture.blank')}
            </Typography>
          )}
        </View>
        <Typography
          variant={projection === null ? 'figure' : 'figureSmall'}
          color={player.isCounted && hasPoints(player) ? countedColor : 'textSecondary'}
          align="center"
          style={styles.points}
        >
          {projection ?? (hasPoints(player) ? player.points : MISSING_VALUE)}
        </Typography>
      </Inline>
      {substitution && (
        <View style={isFullWidth && styles.indented}>
          <SubstitutionLine
            substitution={substitution}
            isAtRisk={player.status !== 'available' || player.isLeftOut}
            isMirrored={isMirrored}
            isFullWidth={isFullWidth}
          />
        </View>
      )}
    </Touchable>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  cell: { flexGrow: 1, gap: SPACING.xxs, paddingVertical: SPACING.sm },
  left: { paddingLeft: 10, paddingRight: SPACING.xs },
  right: { paddingLeft: SPACING.xs, paddingRight: 10 },
  full: { paddingHorizontal: SPACING.md },
  details: { flex: 1, marginHorizontal: 1 },
  indented: { marginLeft: SHIRT_SIZES.full + SPACING.md },
  summary: { alignItems: 'flex-start' },
  shirt: { height: TWO_LINE_HEIGHT, justifyContent: 'center' },
  points: { minWidth: 26, paddingHorizontal: SPACING.xxs, lineHeight: TWO_LINE_HEIGHT },
});
