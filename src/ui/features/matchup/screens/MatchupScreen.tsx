import type { TeamLink } from '@data/stores/teamLinksStore';
import { GameweekPicker } from '@ui/shared/components/controls/GameweekPicker';
import { ReconnectView } from '@ui/shared/components/feedback/RequestErrorView';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import type { TabRouteProps } from '@ui/shared/navigation/routes';
import { MatchupBody } from '../components/MatchupBody';
import { TeamSwitcherHeader } from '../components/TeamSwitcherHeader';
import { useGameweekMatchup } from '../hooks/useGameweekMatchup';

export function MatchupScreen({ navigation }: TabRouteProps<'Matchup'>) {
  const team = useActiveTeam();

  return (
    <ActiveTeamMatchup
      key={team.entryId}
      team={team}
      onSwitchTeam={() => navigation.navigate('Teams')}
    />
  );
}

function ActiveTeamMatchup({ team, onSwitchTeam }: { team: TeamLink; onSwitchTeam: () => void }) {
  const { matchup, range, selectGameweek } = useGameweekMatchup(team);

  return (
    <ScreenFrame>
      <TeamSwitcherHeader
        teamName={team.teamName}
        leagueName={team.leagueName}
        trailing={
          range && !team.isExpired && <GameweekPicker {...range} onChange={selectGameweek} />
        }
        onPress={onSwitchTeam}
      />
      {team.isExpired ? <ReconnectView /> : <MatchupBody resource={matchup} />}
    </ScreenFrame>
  );
}
