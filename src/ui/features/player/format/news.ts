const CHANCE_SUFFIX = /\s*-?\s*\d+% chance of playing\.?$/;

/** The game ends a doubtful player's news with his chance of playing. */
export function stripChanceOfPlaying(news: string): string {
  return news.replace(CHANCE_SUFFIX, '');
}
