export interface Club {
  id: number;
  /** Stable across seasons, unlike `id`. */
  code: number;
  name: string;
  shortName: string;
  /** 1 is the league average. */
  strength: number;
}

export const CLUBS: readonly Club[] = [
  { code: 3, name: 'Arsenal', shortName: 'ARS', strength: 1.36 },
  { code: 7, name: 'Aston Villa', shortName: 'AVL', strength: 1.1 },
  { code: 91, name: 'Bournemouth', shortName: 'BOU', strength: 1 },
  { code: 94, name: 'Brentford', shortName: 'BRE', strength: 0.98 },
  { code: 36, name: 'Brighton', shortName: 'BHA', strength: 1.03 },
  { code: 8, name: 'Chelsea', shortName: 'CHE', strength: 1.18 },
  { code: 9, name: 'Coventry City', shortName: 'COV', strength: 0.78 },
  { code: 31, name: 'Crystal Palace', shortName: 'CRY', strength: 0.98 },
  { code: 11, name: 'Everton', shortName: 'EVE', strength: 0.94 },
  { code: 54, name: 'Fulham', shortName: 'FUL', strength: 0.93 },
  { code: 88, name: 'Hull City', shortName: 'HUL', strength: 0.74 },
  { code: 40, name: 'Ipswich Town', shortName: 'IPS', strength: 0.8 },
  { code: 2, name: 'Leeds', shortName: 'LEE', strength: 0.89 },
  { code: 14, name: 'Liverpool', shortName: 'LIV', strength: 1.26 },
  { code: 43, name: 'Man City', shortName: 'MCI', strength: 1.34 },
  { code: 1, name: 'Man Utd', shortName: 'MUN', strength: 1.14 },
  { code: 4, name: 'Newcastle', shortName: 'NEW', strength: 1.08 },
  { code: 17, name: "Nott'm Forest", shortName: 'NFO', strength: 0.92 },
  { code: 6, name: 'Spurs', shortName: 'TOT', strength: 1.04 },
  { code: 56, name: 'Sunderland', shortName: 'SUN', strength: 0.87 },
].map((club, index) => ({ ...club, id: index + 1 }));

const DIFFICULTY_STRENGTH_THRESHOLDS = [0.76, 0.95, 1.1, 1.3];

/** The difficulty of playing against `opponent`, from 1 to 5. */
export function getDifficulty(opponent: Club): number {
  return 1 + DIFFICULTY_STRENGTH_THRESHOLDS.filter(limit => opponent.strength >= limit).length;
}
