import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { indexByEntryId } from '../ingestion/lineups.js';
import { AVERAGE_ENTRY_ID, type LeagueGameweek } from '../league.js';
import { createMatchupLookup, type MatchupLookup } from '../matchup/matchupLookup.js';
import { getTeamName } from '../matchup/teamName.js';
import type { GameweekProgress } from '../scoring/gameweekProgress.js';
import { listAutoSubAlerts } from './autoSubAlerts.js';
import { listCleanSheetAlerts, listCleanSheets } from './cleanSheetAlerts.js';
import type { AlertDetector } from './detector.js';
import { listFullTimeAlerts } from './fullTimeAlerts.js';
import { listIncidentAlerts } from './incidentAlerts.js';
import { canChangeAutoSubs } from './liveScope.js';
import type { LiveUpdate, MatchupChange } from './matchupChange.js';
import type { TeamAlert } from './teamAlert.js';
import { listLeftOutAlerts } from './teamNewsAlerts.js';

/** After a gap this long, a team's scoring alerts beyond the first few go to the inbox only. */
const SHORT_OUTAGE_MS = 15 * MINUTE_MS;
const MAX_CATCH_UP_PUSH_COUNT = 3;
/** After a gap this long, nothing but the result is reported of the fixtures that have finished. */
const LONG_OUTAGE_MS = 3 * HOUR_MS;

function createChangeLookup(
  leagueGameweek: LeagueGameweek,
  progress: GameweekProgress,
  findPrevious: MatchupLookup,
) {
  const { entries } = leagueGameweek.league;
  const findCurrent = createMatchupLookup(leagueGameweek, progress);

  return (entryId: number): MatchupChange | undefined => {
    const matchup = findCurrent(entryId)?.matchup;
    const opponentEntryId = matchup?.opponent?.entryId ?? AVERAGE_ENTRY_ID;
    return (
      matchup && {
        gameweek: progress.gameweek,
        matchup,
        getPreviousMatchup: () => findPrevious(entryId)?.matchup ?? matchup,
        opponentName:
          opponentEntryId === AVERAGE_ENTRY_ID
            ? 'the league average'
            : getTeamName(entries, opponentEntryId),
        teamCount: entries.length,
        isSettled: progress.isSettled,
      }
    );
  };
}

function removeOfficialSubs(league: LeagueGameweek): LeagueGameweek {
  const lineups = [...league.lineups.values()].map(lineup => ({ ...lineup, officialSubs: null }));
  return { ...league, lineups: indexByEntryId(lineups) };
}

/** What of the poll is still worth reporting. It is the same for every league. */
function selectReportedChanges(update: LiveUpdate) {
  const { event, progress } = update;
  const isAfterLongOutage = event.observationGapMs > LONG_OUTAGE_MS;
  const isLive = (fixtureId: number) =>
    progress.fixtures.some(fixture => fixture.id === fixtureId && fixture.state === 'live');
  const isRecent = (fixtureId: number) => !isAfterLongOutage || isLive(fixtureId);
  return {
    includesAutoSubs: !isAfterLongOutage && canChangeAutoSubs(update),
    maxPushCount: event.observationGapMs > SHORT_OUTAGE_MS ? MAX_CATCH_UP_PUSH_COUNT : Infinity,
    confirmedFixtureIds: event.lineupsConfirmedFixtureIds.filter(isLive),
    incidents: event.incidents.filter(
      incident => incident.change === 'withdrawn' || isRecent(incident.fixtureId),
    ),
    cleanSheets: progress.fixtures
      .filter(({ id }) => event.finishedFixtureIds.includes(id) && isRecent(id))
      .flatMap(fixture => listCleanSheets(fixture, progress)),
  };
}

export function createLiveDetector(update: LiveUpdate): AlertDetector {
  const { season, previousProgress, progress } = update;
  const reported = selectReportedChanges(update);

  function listAlerts(change: MatchupChange): TeamAlert[] {
    const scoringAlerts = [
      ...listIncidentAlerts(change, reported.incidents, season.rules),
      ...listCleanSheetAlerts(change, reported.cleanSheets),
      ...(reported.includesAutoSubs ? listAutoSubAlerts(change) : []),
    ];
    return [
      ...listLeftOutAlerts(change.matchup.team, reported.confirmedFixtureIds),
      ...scoringAlerts.map((alert, index) =>
        index < reported.maxPushCount || alert.original ? alert : { ...alert, isSilent: true },
      ),
      ...listFullTimeAlerts(change),
    ];
  }

  return storedLeague => {
    // The official subs can be stored before the last poll is handled. Settlement reports them.
    const league = removeOfficialSubs(storedLeague);
    const findPrevious = createMatchupLookup(league, previousProgress);
    const findChange = createChangeLookup(league, progress, findPrevious);
    return entryId => {
      const change = findChange(entryId);
      return change ? listAlerts(change) : [];
    };
  };
}

/** Reports where a league's official subs and results differ from the ones computed during play. */
export function createSettlementDetector(progress: GameweekProgress): AlertDetector {
  return league => {
    const findPrevious = createMatchupLookup(removeOfficialSubs(league), progress);
    const findChange = createChangeLookup(league, progress, findPrevious);
    return entryId => {
      const change = findChange(entryId);
      return change ? [...listAutoSubAlerts(change), ...listFullTimeAlerts(change)] : [];
    };
  };
}
