import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ContestedPick, PlayerSummary, WaiverClaim } from '@data/api/types';
import { Badge } from '@ui/shared/components/display/Badge';
import { Typography } from '@ui/shared/components/display/Typography';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { RowFrame } from '@ui/shared/components/layout/RowFrame';
import { describePlayer } from '@ui/shared/format/players';
import { joinDetails, joinPhrases } from '@ui/shared/format/text';
import { useOpenPlayer } from '@ui/shared/navigation/useOpenPlayer';
import { SPACING } from '@ui/shared/theme/tokens';
import { describeFailure } from '../format/claims';
import type { RoundIndex } from '../format/roundIndex';
import { ClaimResultBadge } from './ClaimResultBadge';
import type { MoveRowProps } from './TeamMoves';

export function ContestedPickCard({
  pick,
  roundIndex,
  edges,
}: MoveRowProps & { pick: ContestedPick }) {
  const { t } = useTranslation('waivers');
  const player = roundIndex.findPlayer(pick.playerId);
  const claims = [pick.winner, ...pick.rivals];

  return (
    <ListCard style={!edges.isFirst && styles.laterCard}>
      {player ? (
        <ContestedPlayer player={player} managerCount={claims.length} />
      ) : (
        <ListRow title={t('unknownPlayer')} />
      )}
      {claims.map((claim, index) => (
        <ClaimantRow key={index} claim={claim} roundIndex={roundIndex} />
      ))}
    </ListCard>
  );
}

interface ContestedPlayerProps {
  player: PlayerSummary;
  managerCount: number;
}

function ContestedPlayer({ player, managerCount }: ContestedPlayerProps) {
  const { t } = useTranslation('waivers');
  const openPlayer = useOpenPlayer();
  const countLabel = t('managerCount', { count: managerCount });

  return (
    <RowFrame
      aria-label={joinPhrases(describePlayer(player), countLabel)}
      onPress={() => openPlayer(player.id)}
      style={styles.player}
    >
      <ClubShirt clubShortName={player.clubShortName} size={34} />
      <View style={styles.lines}>
        <Typography variant="heading" numberOfLines={1}>
          {player.name}
        </Typography>
        <Inline gap="xs">
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails(player.clubShortName, player.position)}
          </Typography>
          <PlayerBadges player={player} />
        </Inline>
      </View>
      <Badge tone="warning" label={countLabel} />
    </RowFrame>
  );
}

function ClaimantRow({ claim, roundIndex }: { claim: WaiverClaim; roundIndex: RoundIndex }) {
  const { t } = useTranslation('waivers');
  const teamName = roundIndex.getTeamName(claim.entryId);
  const outcome =
    describeFailure(claim, roundIndex) ??
    t('dropped', { name: roundIndex.getPlayerName(claim.outPlayerId) });

  return (
    <ListRow
      aria-label={joinPhrases(teamName, t(`result.${claim.result}`), outcome)}
      title={teamName}
      subtitle={outcome}
      trailing={<ClaimResultBadge result={claim.result} />}
      isHighlighted={roundIndex.isOwnTeam(claim.entryId)}
      style={styles.claimant}
    />
  );
}

const styles = StyleSheet.create({
  laterCard: { marginTop: SPACING.sm },
  player: { gap: SPACING.sm },
  lines: { flex: 1 },
  claimant: { paddingVertical: 6 },
});
