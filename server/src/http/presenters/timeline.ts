import type { Fixture, SeasonSnapshot } from '../../domain/season.js';
import type { TimelineReport } from '../../services/matchup/timelineService.js';
import type { getTimelineContract } from '../contracts/timeline.js';
import type { RouteResponse } from '../route.js';
import { getClubShortName } from './playerSummary.js';

function formatFixtureLabel(season: SeasonSnapshot, fixture: Fixture): string {
  const homeClub = getClubShortName(season, fixture.homeClubId);
  const awayClub = getClubShortName(season, fixture.awayClubId);
  return `${homeClub} ${fixture.homeGoals ?? 0}–${fixture.awayGoals ?? 0} ${awayClub}`;
}

export function presentTimeline(report: TimelineReport): RouteResponse<typeof getTimelineContract> {
  const { updatedAt, view, forecastSamples } = report;
  const items = report.items.map((item, index) => ({
    // Items are only ever appended, so the index identifies one.
    id: `${view.gameweek}:${index}`,
    seenAt: item.seenAt,
    entryId: item.entryId,
    kind: item.kind,
    playerId: item.player.id,
    playerName: item.player.name,
    replacedPlayerName: item.replacedPlayer?.name ?? null,
    value: item.value,
    isReversal: item.isReversal,
    points: item.points,
    fixtureLabel: item.fixture && formatFixtureLabel(view.season, item.fixture),
    teamScore: item.teamScore,
    opponentScore: item.opponentScore,
  }));
  return { updatedAt, gameweek: view.gameweek, items: items.reverse(), forecastSamples };
}
