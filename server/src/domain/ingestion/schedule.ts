import { sortBy } from 'es-toolkit';
import type { Fixture } from '../season.js';

const UNPLAYED = { state: 'scheduled', minute: null, homeGoals: null, awayGoals: null } as const;

interface FixtureSources {
  live: readonly Fixture[];
  upcoming: readonly Fixture[];
  schedule: readonly Fixture[];
  currentGameweek: number | null;
}

/** Fixtures without a kickoff time come last. */
export function sortByKickoff(fixtures: readonly Fixture[]): Fixture[] {
  return sortBy(fixtures, [
    ({ kickoffAt }) => (kickoffAt ? Date.parse(kickoffAt) : Infinity),
    'id',
  ]);
}

/** `overrides` is complete for its gameweeks, so a base fixture that it omits has been postponed. */
function overlayFixtures(base: readonly Fixture[], overrides: readonly Fixture[]): Fixture[] {
  const coveredGameweeks = new Set(overrides.map(fixture => fixture.gameweek));
  const fixturesById = new Map<number, Fixture>();
  for (const fixture of base) {
    const postponed = { ...fixture, ...UNPLAYED, gameweek: null, kickoffAt: null };
    fixturesById.set(fixture.id, coveredGameweeks.has(fixture.gameweek) ? postponed : fixture);
  }
  for (const fixture of overrides) {
    const { homeDifficulty, awayDifficulty } = fixturesById.get(fixture.id) ?? fixture;
    fixturesById.set(fixture.id, { ...fixture, homeDifficulty, awayDifficulty });
  }
  return [...fixturesById.values()];
}

/** The draft game's fixtures take precedence; the classic `schedule` adds difficulty and later gameweeks. */
export function mergeFixtures({ live, upcoming, schedule, currentGameweek }: FixtureSources) {
  const isAheadOfDraftGame = (fixture: Fixture) => (fixture.gameweek ?? 0) > (currentGameweek ?? 0);
  const base = schedule.map(fixture =>
    isAheadOfDraftGame(fixture) ? { ...fixture, ...UNPLAYED } : fixture,
  );
  return sortByKickoff(overlayFixtures(overlayFixtures(base, upcoming), live));
}
