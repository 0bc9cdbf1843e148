import { useTranslation } from 'react-i18next';
import { getTeamId } from '@data/stores/teamLinksStore';
import { MAX_TEAM_COUNT } from '@domain/limits';
import { Button } from '@ui/shared/components/controls/Button';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { Typography } from '@ui/shared/components/display/Typography';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { TeamAvatar } from '@ui/shared/components/football/TeamAvatar';
import { ListCard } from '@ui/shared/components/layout/Card';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { useTeamChoice } from '../hooks/useTeamChoice';

export function TeamChoiceScreen({ navigation }: StackRouteProps<'TeamChoice'>) {
  const { t } = useTranslation('account');
  const { options, selectedCount, setSelected, saveChoice } = useTeamChoice();
  const excessCount = selectedCount - MAX_TEAM_COUNT;

  function submitChoice() {
    saveChoice();
    navigation.goBack();
  }

  return (
    <ScreenFrame>
      <StackHeader title={t('teamChoice.title')} />
      <ScrollBody>
        <Typography variant="bodyLarge" color="textSecondary">
          {t('teamChoice.message', { teamCount: options.length, maxCount: MAX_TEAM_COUNT })}
        </Typography>
        <ListCard
          title={t('teamChoice.usage', { teamCount: selectedCount, maxCount: MAX_TEAM_COUNT })}
        >
          {options.map(({ team, isSelected }) => (
            <ListRow
              key={getTeamId(team)}
              role="checkbox"
              aria-checked={isSelected}
              title={team.teamName}
              subtitle={team.leagueName}
              leading={<TeamAvatar entryId={team.entryId} teamName={team.teamName} />}
              trailing={
                isSelected ? (
                  <Glyph name="check-circle" size={24} color="primary" />
                ) : (
                  <Glyph name="circle-outline" size={24} />
                )
              }
              onPress={() => setSelected(team, !isSelected)}
            />
          ))}
        </ListCard>
        {excessCount > 0 && (
          <Notice
            glyph="alert-circle-outline"
            title={t('teamChoice.overLimit', { count: excessCount })}
          />
        )}
        <Button
          label={t('teamChoice.submit')}
          disabled={selectedCount === 0 || excessCount > 0}
          onPress={submitChoice}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
