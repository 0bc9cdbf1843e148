import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Matchup } from '@data/api/types';
import { Button } from '@ui/shared/components/controls/Button';
import { SegmentedControl } from '@ui/shared/components/controls/SegmentedControl';
import { FreshnessNotice } from '@ui/shared/components/feedback/FreshnessNotice';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import type { Resource } from '@ui/shared/hooks/useResource';
import { useOpenPlayer } from '@ui/shared/navigation/useOpenPlayer';
import { useOpenTeamMatchup } from '@ui/shared/navigation/useOpenTeamMatchup';
import { useScoreAnnouncement } from '../hooks/useScoreAnnouncement';
import { CollapsedScoreCard } from './CollapsedScoreCard';
import { CollapsingLayout } from './CollapsingLayout';
import { LeagueSection } from './LeagueSection';
import { LineupsSection } from './LineupsSection';
import { MatchupScoreCard } from './MatchupScoreCard';
import { SeasonNotice } from './SeasonMessages';
import { TimelineSection } from './TimelineSection';

const SECTIONS = ['lineups', 'timeline', 'league'] as const;
export type MatchupSection = (typeof SECTIONS)[number];

interface MatchupContentProps {
  resource: Extract<Resource<Matchup>, { status: 'ready' }>;
  section: MatchupSection;
  onChangeSection: (section: MatchupSection) => void;
}

export function MatchupContent({ resource, section, onChangeSection }: MatchupContentProps) {
  const { t } = useTranslation('matchup');
  const navigation = useNavigation();
  const { data: matchup, freshness } = resource;
  const { gameweek, team } = matchup;
  const isOwnTeam = useActiveTeam().entryId === team.entryId;
  const openPlayer = useOpenPlayer();
  const openTeamMatchup = useOpenTeamMatchup(gameweek);
  useScoreAnnouncement(matchup);

  const sectionOptions = SECTIONS.map(value => ({ value, label: t(`sections.${value}`) }));
  const sectionProps = {
    matchup,
    isCurrent: freshness.status === 'current',
    onSelectPlayer: openPlayer,
  };

  return (
    <CollapsingLayout
      resource={resource}
      contentKey={section}
      header={
        <>
          <FreshnessNotice freshness={freshness} />
          <SeasonNotice matchup={matchup} />
          <MatchupScoreCard
            matchup={matchup}
            freshnessStatus={freshness.status}
            isOwnTeam={isOwnTeam}
          />
        </>
      }
      collapsedHeader={<CollapsedScoreCard matchup={matchup} freshnessStatus={freshness.status} />}
      toolbar={
        <SegmentedControl options={sectionOptions} value={section} onChange={onChangeSection} />
      }
    >
      {matchup.state === 'final' && (
        <Button
          glyph="whistle"
          label={t('review')}
          onPress={() => navigation.navigate('Review', { entryId: team.entryId, gameweek })}
        />
      )}
      {section === 'lineups' && <LineupsSection {...sectionProps} />}
      {section === 'timeline' && <TimelineSection isOwnTeam={isOwnTeam} {...sectionProps} />}
      {section === 'league' && <LeagueSection matchup={matchup} onSelectTeam={openTeamMatchup} />}
    </CollapsingLayout>
  );
}
