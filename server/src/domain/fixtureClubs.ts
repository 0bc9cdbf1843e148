import type { Fixture } from './season.js';

type FixtureClubs = Pick<Fixture, 'homeClubId' | 'awayClubId'>;

export function involvesClub(fixture: FixtureClubs, clubId: number): boolean {
  return fixture.homeClubId === clubId || fixture.awayClubId === clubId;
}

export function getOpponentClubId(fixture: FixtureClubs, clubId: number): number {
  return fixture.homeClubId === clubId ? fixture.awayClubId : fixture.homeClubId;
}
