import { difference, isEqual, sumBy } from 'es-toolkit';
import { involvesClub } from '../fixtureClubs.js';
import type { Fixture, GameStatus, GameweekStats, PlayerGameweek } from '../season.js';

/** Player minutes are sometimes revised down by one. */
const MAX_CLOCK_DECREASE_MINUTES = 2;
const STARTS_PER_CLUB = 11;

/** One live response. */
export type LiveData = Omit<GameweekStats, 'isSettled'>;

export function isOlderLiveData(live: LiveData, stored: LiveData): boolean {
  return stored.fixtures.some(storedFixture => {
    const fixture = live.fixtures.find(({ id }) => id === storedFixture.id);
    // An abandoned fixture leaves the gameweek, whereas an older response would still list it.
    if (!fixture && storedFixture.state === 'live' && live.fixtures.length > 0) {
      return false;
    }
    const hasReopened = storedFixture.state === 'finished' && fixture?.state !== 'finished';
    const clockDecrease = (storedFixture.minute ?? 0) - (fixture?.minute ?? 0);
    return hasReopened || clockDecrease > MAX_CLOCK_DECREASE_MINUTES;
  });
}

/** `status` must have been read before `live`, so that `live` includes the final corrections. */
export function toGameweekStats(live: LiveData, status: GameStatus): GameweekStats {
  const isFinalised =
    live.gameweek < (status.currentGameweek ?? 0) || status.isCurrentGameweekFinished;
  const isSettled = isFinalised && live.fixtures.every(fixture => fixture.state === 'finished');
  return { ...live, isSettled };
}

/** Starts are reported per gameweek, so a club's second fixture needs 22 of them. */
function hasConfirmedLineups(fixture: Fixture, live: LiveData): boolean {
  const fixturesSoFar = live.fixtures.slice(0, live.fixtures.indexOf(fixture) + 1);
  return [fixture.homeClubId, fixture.awayClubId].every(clubId => {
    const clubFixtures = fixturesSoFar.filter(other => involvesClub(other, clubId));
    const clubStats = [...live.playerStats.values()].filter(stats => stats.clubId === clubId);
    return sumBy(clubStats, stats => stats.startCount) >= STARTS_PER_CLUB * clubFixtures.length;
  });
}

function listFixtureIdsEntering(
  previous: LiveData,
  live: LiveData,
  condition: (fixture: Fixture, source: LiveData) => boolean,
): number[] {
  const listMatchingIds = (source: LiveData) =>
    source.fixtures.filter(fixture => condition(fixture, source)).map(fixture => fixture.id);
  return difference(listMatchingIds(live), listMatchingIds(previous));
}

export function detectFixtureChanges(previous: LiveData, live: LiveData) {
  return {
    lineupsConfirmedFixtureIds: listFixtureIdsEntering(previous, live, hasConfirmedLineups),
    finishedFixtureIds: listFixtureIdsEntering(previous, live, ({ state }) => state === 'finished'),
  };
}

export function listChangedPlayerStats(previous: LiveData, live: LiveData): PlayerGameweek[] {
  return [...live.playerStats.values()].filter(
    stats => !isEqual(stats, previous.playerStats.get(stats.playerId)),
  );
}

/** Points change a score directly; first minutes and a postponed fixture do so through auto-subs. */
export function affectsScores(stats: PlayerGameweek, previous: LiveData): boolean {
  const { points = 0, minutes = 0, fixtures = [] } = previous.playerStats.get(stats.playerId) ?? {};
  return (
    stats.points !== points ||
    (stats.minutes === 0) !== (minutes === 0) ||
    stats.fixtures.length < fixtures.length
  );
}
