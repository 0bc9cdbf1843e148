import { sortBy } from 'es-toolkit';
import { AVERAGE_ENTRY_ID } from '../league.js';
import {
  getTeamMatchup,
  narrowToMatchup,
  type ScoringInput,
  type TeamMatchup,
} from '../matchup/leagueScores.js';
import type { IsoInstant } from '../season.js';
import { listScoringFrames, scoreFrame, type GameweekHistory } from './gameweekFrames.js';
import { findReplacedPlayer, listPointsChanges, type PointsChange } from './pointsChanges.js';

export interface TimelineItem extends PointsChange {
  /** Null for points scored before the first observation. */
  seenAt: IsoInstant | null;
  teamScore: number;
  opponentScore: number | null;
}

interface MatchupFrame extends Pick<TeamMatchup, 'team' | 'opponent'> {
  seenAt: IsoInstant | null;
}

/** One poll gives no order, so: earlier fixtures first, auto-subs last, and a reversal before its replacement. */
function sortChanges(changes: PointsChange[]): PointsChange[] {
  return sortBy(changes, [
    change => change.kind === 'autoSub',
    change => change.fixture?.kickoffAt,
    change => change.kind !== 'minutes',
    change => change.kind === 'bonus',
    change => !change.isReversal,
  ]);
}

function listFrameItems(before: MatchupFrame | undefined, after: MatchupFrame): TimelineItem[] {
  const { team, opponent, seenAt } = after;
  const changes = sortChanges([
    ...listPointsChanges(before?.team ?? null, team),
    ...(opponent ? listPointsChanges(before?.opponent ?? null, opponent) : []),
  ]);
  let teamScore = before?.team.score ?? 0;
  // The league average has no changes of its own to accumulate.
  let opponentScore =
    opponent?.entryId === AVERAGE_ENTRY_ID ? opponent.score : (before?.opponent?.score ?? 0);
  return changes.map(change => {
    if (change.entryId === team.entryId) {
      teamScore += change.points;
    } else {
      opponentScore += change.points;
    }
    return { seenAt, teamScore, opponentScore: opponent ? opponentScore : null, ...change };
  });
}

/** A later or official sub can pair the same substitute with another starter, for no points. */
function applyCurrentPairing(item: TimelineItem, { team, opponent }: TeamMatchup): TimelineItem {
  const lineup = item.entryId === team.entryId ? team : opponent;
  if (item.kind !== 'autoSub' || !lineup) {
    return item;
  }
  return {
    ...item,
    replacedPlayer: findReplacedPlayer(lineup, item.player) ?? item.replacedPlayer,
  };
}

/** Each points change that led to `current`, oldest first. */
export function buildTimeline(
  history: GameweekHistory,
  scoringInput: ScoringInput,
  current: TeamMatchup,
): TimelineItem[] {
  const { entryId } = current.team;
  const matchupInput = narrowToMatchup(scoringInput, entryId);
  const observedFrames = listScoringFrames(history, matchupInput).map((frame, index) => ({
    ...getTeamMatchup(scoreFrame(matchupInput, frame), entryId),
    seenAt: index === 0 ? null : frame.observedAt,
  }));
  // No observation holds the official subs, so the current state is the last frame.
  const lastSeenAt = history.observations.at(-1)?.observedAt ?? null;
  const frames = [...observedFrames, { ...current, seenAt: lastSeenAt }];
  return frames
    .flatMap((frame, index) => listFrameItems(frames[index - 1], frame))
    .map(item => applyCurrentPairing(item, current));
}
