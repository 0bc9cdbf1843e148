import type { Fixture } from '../../domain/season.js';
import type { FeedFixture } from '../schemas/fixture.js';

const FULL_TIME_MINUTE = 90;

/** Never returns a live fixture: that state needs player minutes, which only live data has. */
export function mapFixture(fixture: FeedFixture): Fixture {
  const isFinished = fixture.finished_provisional;
  return {
    id: fixture.id,
    gameweek: fixture.event,
    homeClubId: fixture.team_h,
    awayClubId: fixture.team_a,
    kickoffAt: fixture.kickoff_time,
    state: isFinished ? 'finished' : 'scheduled',
    minute: isFinished ? FULL_TIME_MINUTE : null,
    homeGoals: isFinished ? fixture.team_h_score : null,
    awayGoals: isFinished ? fixture.team_a_score : null,
    homeDifficulty: fixture.team_h_difficulty,
    awayDifficulty: fixture.team_a_difficulty,
  };
}
