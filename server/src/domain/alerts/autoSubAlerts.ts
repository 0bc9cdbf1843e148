import { differenceBy } from 'es-toolkit';
import { getMatchupLink } from '../deepLinks.js';
import { listMatchupLineups } from '../matchup/leagueScores.js';
import type { Replacement } from '../scoring/formation.js';
import type { ScoredLineup, ScoredPick } from '../scoring/scoredLineup.js';
import { listCountedSubs } from '../scoring/scoreLineup.js';
import { formatCount } from '../wording.js';
import type { MatchupChange } from './matchupChange.js';
import { describeScoreBriefly } from './scoreWording.js';
import { identifyCorrection, type AlertIdentity, type TeamAlert } from './teamAlert.js';

type CountedSub = Replacement<ScoredPick>;

interface SubChange extends CountedSub {
  /** The substitute who replaced `outPick` until now. */
  displacedPick?: ScoredPick;
}

/**
 * One change for each player who has entered the eleven. The players are compared and not the
 * pairs, because two absent starters can exchange substitutes without changing the eleven.
 */
function listSubChanges(previousSubs: CountedSub[], subs: CountedSub[]): SubChange[] {
  const getInPlayerId = (sub: CountedSub) => sub.inPick.player.id;
  const enteredPicks = differenceBy(subs, previousSubs, getInPlayerId).map(sub => sub.inPick);
  const newSubs = differenceBy(subs, previousSubs, sub => sub.outPick.player.id);
  const displacedSubs = differenceBy(previousSubs, subs, getInPlayerId).map(sub => ({
    displacedPick: sub.inPick,
    ...sub,
  }));
  const unpairedPicks = enteredPicks.filter(pick => newSubs.every(sub => sub.inPick !== pick));
  return [...newSubs, ...displacedSubs].flatMap(sub => {
    const inPick = enteredPicks.includes(sub.inPick) ? sub.inPick : unpairedPicks.shift();
    return inPick ? { ...sub, inPick } : [];
  });
}

function buildAutoSubAlert(
  change: MatchupChange,
  { entryId }: ScoredLineup,
  { outPick, inPick, displacedPick }: SubChange,
): TeamAlert {
  const { team } = change.matchup;
  const isAboutOpponent = entryId !== team.entryId;
  const owner = isAboutOpponent ? ` for ${change.opponentName}` : '';
  const players = `${inPick.player.name} on for ${outPick.player.name}`;
  const points = formatCount(inPick.points, 'point');
  const identity: AlertIdentity = {
    kind: 'autoSub',
    eventKey: `${change.gameweek}:${entryId}:${outPick.player.id}`,
  };
  const details = {
    playerIds: [inPick.player.id, outPick.player.id],
    link: getMatchupLink(team.entryId),
    isAboutOpponent,
  };
  if (displacedPick) {
    return {
      title: `Auto-sub changed${owner}: ${players}`,
      body: `${inPick.player.name} brings ${points} and ${displacedPick.player.name} drops out. ${describeScoreBriefly(change)}`,
      ...identifyCorrection(identity),
      ...details,
    };
  }
  return {
    title: `Auto-sub${owner}: ${players}`,
    body: `${inPick.player.name} brings ${points}. ${describeScoreBriefly(change)}`,
    ...identity,
    ...details,
  };
}

/** Subs of either lineup that have begun to count, or whose incoming player has changed. */
export function listAutoSubAlerts(change: MatchupChange): TeamAlert[] {
  return listMatchupLineups(change.matchup).flatMap(lineup => {
    const subs = listCountedSubs(lineup);
    if (subs.length === 0) {
      return [];
    }
    const previousSubs = listMatchupLineups(change.getPreviousMatchup())
      .filter(previous => previous.entryId === lineup.entryId)
      .flatMap(listCountedSubs);
    return listSubChanges(previousSubs, subs).map(sub => buildAutoSubAlert(change, lineup, sub));
  });
}
