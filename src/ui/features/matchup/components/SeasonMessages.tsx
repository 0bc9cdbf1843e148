import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { Matchup } from '@data/api/types';
import { MessageView } from '@ui/shared/components/feedback/MessageView';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { formatDateTime } from '@ui/shared/format/dates';

function getSeasonMessage({ seasonPhase, gameweek, deadlineAt }: Matchup) {
  switch (seasonPhase) {
    case 'notDrafted':
      return {
        glyph: 'clipboard-list-outline',
        title: t('matchup:season.notDraftedTitle'),
        message: t('matchup:season.notDraftedMessage'),
      } as const;
    case 'preSeason':
      return {
        glyph: 'calendar-clock-outline',
        title: t('matchup:season.preSeasonTitle'),
        message: t('matchup:season.preSeasonMessage', {
          gameweek,
          time: formatDateTime(deadlineAt),
        }),
      } as const;
    case 'seasonOver':
      return {
        glyph: 'trophy-outline',
        title: t('matchup:season.overTitle'),
        message: t('matchup:season.overMessage'),
      } as const;
    case 'inSeason':
      return null;
  }
}

/** Above the score card, outside the season. */
export function SeasonNotice({ matchup }: { matchup: Matchup }) {
  const message = getSeasonMessage(matchup);

  return message && <Notice tone="info" {...message} />;
}

/** Instead of the score card, while the team has no lineup. */
export function SeasonPlaceholder({ matchup }: { matchup: Matchup }) {
  const navigation = useNavigation();
  const message = getSeasonMessage(matchup);
  const action = {
    label: t('matchup:season.scout'),
    onPress: () => navigation.navigate('Tabs', { screen: 'FreeAgents' }),
  };

  return message && <MessageView action={action} {...message} />;
}
