import { partition } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { indexByEntryId } from '../ingestion/lineups.js';
import type { LeagueGameweek } from '../league.js';
import type { GameweekProgress } from '../scoring/gameweekProgress.js';
import { listAutoSubAlerts } from './autoSubAlerts.js';
import { listCleanSheetAlerts, listCleanSheets } from './cleanSheetAlerts.js';
import type { AlertDetector } from './detector.js';
import { listFullTimeAlerts } from './fullTimeAlerts.js';
import { listIncidentAlerts } from './incidentAlerts.js';
import { canChangeAutoSubs } from './liveScope.js';
import { createChangeLookup, type LiveUpdate, type MatchupChange } from './matchupChange.js';
import type { TeamAlert } from './teamAlert.js';
import { listLeftOutAlerts } from './teamNewsAlerts.js';

/** After a gap this long, a team's late scoring alerts beyond the first few go to the inbox only. */
const SHORT_OUTAGE_MS = 15 * MINUTE_MS;
const MAX_CATCH_UP_PUSH_COUNT = 3;
/** After a gap this long, nothing but the result is reported of the fixtures that have finished. */
const LONG_OUTAGE_MS = 3 * HOUR_MS;

function removeOfficialSubs(league: LeagueGameweek): LeagueGameweek {
  const lineups = [...league.lineups.values()].map(lineup => ({ ...lineup, officialSubs: null }));
  return { ...league, lineups: indexByEntryId(lineups) };
}

/** However long the gap, a live fixture's change is no older than the play that its clock shows. */
function isFresh({ previousProgress, progress }: LiveUpdate, fixtureId: number): boolean {
  const fixture = progress.fixtures.find(({ id }) => id === fixtureId);
  const previous = previousProgress.fixtures.find(({ id }) => id === fixtureId);
  const unobservedPlayMs = ((fixture?.minute ?? 0) - (previous?.minute ?? 0)) * MINUTE_MS;
  return fixture?.state === 'live' && unobservedPlayMs <= SHORT_OUTAGE_MS;
}

/** What of the poll is still worth reporting. It is the same for every league. */
function selectReportedChanges(update: LiveUpdate) {
  const { event, progress } = update;
  const isAfterLongOutage = event.observationGapMs > LONG_OUTAGE_MS;
  const isLive = (fixtureId: number) =>
    progress.fixtures.some(fixture => fixture.id === fixtureId && fixture.state === 'live');
  const isRecent = (fixtureId: number) => !isAfterLongOutage || isLive(fixtureId);
  const [freshIncidents, otherIncidents] = partition(
    event.incidents.filter(
      ({ change, fixtureId }) => change === 'withdrawn' || isRecent(fixtureId),
    ),
    ({ fixtureId }) => isFresh(update, fixtureId),
  );
  return {
    freshIncidents,
    otherIncidents,
    includesAutoSubs: !isAfterLongOutage && canChangeAutoSubs(update),
    maxPushCount: event.observationGapMs > SHORT_OUTAGE_MS ? MAX_CATCH_UP_PUSH_COUNT : Infinity,
    confirmedFixtureIds: event.lineupsConfirmedFixtureIds.filter(isLive),
    cleanSheets: progress.fixtures
      .filter(({ id }) => event.finishedFixtureIds.includes(id) && isRecent(id))
      .flatMap(fixture => listCleanSheets(fixture, progress)),
  };
}

export function createLiveDetector(update: LiveUpdate): AlertDetector {
  const { season, previousProgress, progress } = update;
  const reported = selectReportedChanges(update);

  function listAlerts(change: MatchupChange): TeamAlert[] {
    const cappedAlerts = [
      ...listIncidentAlerts(change, reported.otherIncidents, season.rules),
      ...listCleanSheetAlerts(change, reported.cleanSheets),
      ...(reported.includesAutoSubs ? listAutoSubAlerts(change) : []),
    ];
    return [
      ...listLeftOutAlerts(change.matchup.team, reported.confirmedFixtureIds),
      ...listIncidentAlerts(change, reported.freshIncidents, season.rules),
      ...cappedAlerts.map((alert, index) =>
        index < reported.maxPushCount || alert.original ? alert : { ...alert, isSilent: true },
      ),
      ...listFullTimeAlerts(change),
    ];
  }

  return storedLeague => {
    // The official subs can be stored before the last poll is handled. Settlement reports them.
    const league = removeOfficialSubs(storedLeague);
    const findChange = createChangeLookup(
      { league, progress: previousProgress },
      { league, progress },
    );
    return entryId => {
      const change = findChange(entryId);
      return change ? listAlerts(change) : [];
    };
  };
}

/** Reports where a league's official subs and results differ from the ones computed during play. */
export function createSettlementDetector(progress: GameweekProgress): AlertDetector {
  return league => {
    const findChange = createChangeLookup(
      { league: removeOfficialSubs(league), progress },
      { league, progress },
    );
    return entryId => {
      const change = findChange(entryId);
      return change ? [...listAutoSubAlerts(change), ...listFullTimeAlerts(change)] : [];
    };
  };
}
