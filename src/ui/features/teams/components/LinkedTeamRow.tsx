import { useTranslation } from 'react-i18next';
import type { TeamLink } from '@data/stores/teamLinksStore';
import { GlyphButton } from '@ui/shared/components/controls/GlyphButton';
import { TeamAvatar } from '@ui/shared/components/football/TeamAvatar';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { joinDetails, joinPhrases } from '@ui/shared/format/text';

interface LinkedTeamRowProps {
  team: TeamLink;
  isActive: boolean;
  onSelect: () => void;
  onRemove: () => void;
}

export function LinkedTeamRow({ team, isActive, onSelect, onRemove }: LinkedTeamRowProps) {
  const { t } = useTranslation(['teams', 'common']);
  const { entryId, teamName } = team;
  const subtitle = team.isExpired
    ? t('expired')
    : joinDetails(team.leagueName, t(`common:scoring.${team.scoring}`));

  return (
    <ListRow
      title={teamName}
      titleLineCount={2}
      subtitle={subtitle}
      aria-label={joinPhrases(teamName, subtitle, isActive && t('active'))}
      leading={<TeamAvatar entryId={entryId} teamName={teamName} />}
      isHighlighted={isActive}
      onPress={onSelect}
      action={
        <GlyphButton
          glyph="trash-can-outline"
          size={22}
          color="textSecondary"
          aria-label={t('removeLabel', { teamName })}
          onPress={onRemove}
        />
      }
    />
  );
}
