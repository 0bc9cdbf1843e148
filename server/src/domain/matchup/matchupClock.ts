import { sortBy } from 'es-toolkit';
import type { ScoredLineup } from '../scoring/scoredLineup.js';
import { listRemainingPicks } from '../scoring/scoreLineup.js';
import type { Fixture, IsoInstant } from '../season.js';

/** The clock of the fixture that kicked off last among those in play for `lineups`. */
export function getLiveMinute(lineups: readonly ScoredLineup[]): number | null {
  const liveFixtures = new Set<Fixture>();
  for (const lineup of lineups) {
    for (const { fixtures } of listRemainingPicks(lineup)) {
      fixtures
        .filter(({ state }) => state === 'live')
        .forEach(fixture => liveFixtures.add(fixture));
    }
  }
  return sortBy([...liveFixtures], ['kickoffAt', 'minute']).at(-1)?.minute ?? null;
}

export function getNextKickoff(fixtures: readonly Fixture[]): IsoInstant | null {
  const kickoffs = fixtures
    .filter(fixture => fixture.state === 'scheduled')
    .flatMap(fixture => fixture.kickoffAt ?? []);
  return kickoffs.sort()[0] ?? null;
}
