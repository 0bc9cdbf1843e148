import { uniqBy } from 'es-toolkit';
import { getWaiversLink } from '../deepLinks.js';
import type { LeagueEntry } from '../league.js';
import { getTeamName } from '../matchup/teamName.js';
import type { SeasonSnapshot } from '../season.js';
import { resolveClaims, type WaiverClaim } from '../waivers/claims.js';
import { formatCount, formatList } from '../wording.js';
import { restrictToGameweek, type AlertDetector } from './detector.js';
import type { TeamAlert } from './teamAlert.js';

const MAX_LISTED_CLAIM_COUNT = 3;

interface WaiverResults {
  gameweek: number;
  /** Every claim of the league's round. */
  claims: readonly WaiverClaim[];
  entries: readonly LeagueEntry[];
  players: SeasonSnapshot['players'];
}

/** One alert per device, however many teams it follows: all leagues share the deadline. */
export function buildWaiverDeadlineAlert(
  gameweek: number,
  entryId: number,
  timeLeft: string,
): TeamAlert {
  return {
    kind: 'waiverDeadline',
    eventKey: `${gameweek}`,
    title: `Waivers close in ${timeLeft}`,
    body: `Get your gameweek ${gameweek} claims in.`,
    playerIds: [],
    link: getWaiversLink(entryId, gameweek),
  };
}

/** For a league whose claims are unknown. It has the key of the alert with the details. */
function buildWaiversProcessedAlert(gameweek: number, entryId: number): TeamAlert {
  return {
    kind: 'waiversProcessed',
    eventKey: `${gameweek}:${entryId}`,
    title: 'Waivers are in',
    body: `Gameweek ${gameweek} claims have been processed.`,
    playerIds: [],
    link: getWaiversLink(entryId, gameweek),
  };
}

function formatClaimSentences(prefix: string, phrases: string[]): string[] {
  const listed = phrases.slice(0, MAX_LISTED_CLAIM_COUNT);
  const remainder =
    phrases.length > listed.length ? [`${phrases.length - listed.length} more`] : [];
  return phrases.length > 0 ? [`${prefix} ${formatList([...listed, ...remainder])}.`] : [];
}

function buildWaiverResultsAlert(results: WaiverResults, entryId: number): TeamAlert {
  const { gameweek, claims, entries, players } = results;
  const alert = buildWaiversProcessedAlert(gameweek, entryId);
  const signings = claims.filter(claim => claim.result === 'success');
  const ownClaims = claims.filter(claim => claim.entryId === entryId);
  const wonClaims = signings.filter(claim => claim.entryId === entryId);
  const lostClaims = uniqBy(
    ownClaims.flatMap(({ inPlayerId, beatenBy }) =>
      beatenBy === null ? [] : { inPlayerId, beatenBy },
    ),
    claim => claim.inPlayerId,
  );
  if (wonClaims.length + lostClaims.length === 0) {
    const ownSummary =
      ownClaims.length > 0 ? 'None of your claims went through.' : 'You made no claims.';
    const signingCount =
      signings.length > 0 ? formatCount(signings.length, 'signing') : 'no signings';
    return { ...alert, body: `${ownSummary} The league made ${signingCount}.` };
  }

  const getName = (playerId: number) => players.get(playerId)?.name ?? 'a new player';
  const wonPhrases = wonClaims.map(
    claim => `${getName(claim.inPlayerId)} for ${getName(claim.outPlayerId)}`,
  );
  const lostPhrases = lostClaims.map(
    claim => `${getName(claim.inPlayerId)} by ${getTeamName(entries, claim.beatenBy)}`,
  );
  return {
    ...alert,
    title: `${alert.title}: ${wonClaims.length > 0 ? `you won ${formatCount(wonClaims.length, 'claim')}` : 'no luck'}`,
    body: [
      ...formatClaimSentences('You got', wonPhrases),
      ...formatClaimSentences('You were beaten to', lostPhrases),
    ].join(' '),
    playerIds: [...wonClaims, ...lostClaims].map(claim => claim.inPlayerId),
  };
}

export function createWaiverResultsDetector(
  gameweek: number,
  players: SeasonSnapshot['players'],
): AlertDetector {
  return restrictToGameweek(gameweek, ({ league: { entries }, moves: { transactions } }) => {
    const claims = transactions && resolveClaims(transactions, gameweek);
    return entryId => [
      claims
        ? buildWaiverResultsAlert({ gameweek, claims, entries, players }, entryId)
        : buildWaiversProcessedAlert(gameweek, entryId),
    ];
  });
}
