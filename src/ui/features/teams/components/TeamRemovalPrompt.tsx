import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { TeamLink } from '@data/stores/teamLinksStore';
import { Typography } from '@ui/shared/components/display/Typography';
import { ConfirmationButtons } from '@ui/shared/components/feedback/ConfirmationButtons';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useTeamLinks } from '@ui/shared/hooks/useTeamLinks';

interface TeamRemovalPromptProps {
  team: TeamLink;
  onConfirm: () => void;
  onCancel: () => void;
}

export function TeamRemovalPrompt({ team, onConfirm, onCancel }: TeamRemovalPromptProps) {
  const { t } = useTranslation('teams');
  const { leagueId, leagueName } = team;
  const isLastInLeague = useTeamLinks().filter(link => link.leagueId === leagueId).length === 1;
  const watchItemCount = useStore(
    useDataLayer().stores.watchlist,
    ({ items }) => items.filter(item => item.leagueId === leagueId).length,
  );

  return (
    <>
      <Typography color="textSecondary">{t('removal.message')}</Typography>
      {isLastInLeague && watchItemCount > 0 && (
        <Notice
          glyph="star-off-outline"
          title={t('removal.watchlistMessage', { count: watchItemCount, leagueName })}
        />
      )}
      <ConfirmationButtons
        confirm={{ label: t('removal.confirm'), onPress: onConfirm }}
        cancel={{ label: t('removal.cancel'), onPress: onCancel }}
      />
    </>
  );
}
