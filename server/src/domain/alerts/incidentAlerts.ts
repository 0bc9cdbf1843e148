import { capitalize } from 'es-toolkit';
import { getMatchupLink } from '../deepLinks.js';
import type { ScoringIncident } from '../feedEvents.js';
import { listMatchupLineups } from '../matchup/leagueScores.js';
import type { Player, ScoringRules } from '../season.js';
import type { MatchupChange } from './matchupChange.js';
import { describeScore, describeScoreBriefly } from './scoreWording.js';
import { identifyCorrection, type AlertIdentity, type TeamAlert } from './teamAlert.js';

const HAT_TRICK_COUNT = 3;
const KIND_BY_STAT = { goals: 'goal', assists: 'assist' } as const;

function identifyIncident({ stat, fixtureId, playerId, incidentNumber, change }: ScoringIncident) {
  const identity: AlertIdentity = {
    kind: KIND_BY_STAT[stat],
    eventKey: `${fixtureId}:${playerId}:${incidentNumber}`,
  };
  return change === 'added' ? identity : identifyCorrection(identity);
}

function formatOwnTitle(incident: ScoringIncident, player: Player, rules: ScoringRules): string {
  const { stat, change, count } = incident;
  const label = capitalize(KIND_BY_STAT[stat]);
  const points = stat === 'goals' ? rules.goalPoints[player.position] : rules.assistPoints;
  if (change === 'withdrawn') {
    return `${label} withdrawn: ${player.name} −${points}`;
  }
  if (stat === 'goals' && count === HAT_TRICK_COUNT) {
    return `Hat-trick! ${player.name} +${points}`;
  }
  return `${label}! ${player.name}${count > 1 ? ' again' : ''} +${points}`;
}

function formatOpponentTitle(
  incident: ScoringIncident,
  player: Player,
  opponentName: string,
): string {
  const { stat, change, count } = incident;
  if (change === 'withdrawn') {
    return `${opponentName} lose ${player.name}'s ${KIND_BY_STAT[stat]}`;
  }
  const verb = stat === 'goals' ? 'scores' : 'assists';
  return `${player.name} ${verb}${count > 1 ? ' again' : ''} for ${opponentName}`;
}

/** Goals and assists by players who count in either lineup, and their withdrawals. */
export function listIncidentAlerts(
  change: MatchupChange,
  incidents: readonly ScoringIncident[],
  rules: ScoringRules,
): TeamAlert[] {
  const { matchup, opponentName } = change;
  return listMatchupLineups(matchup).flatMap(lineup =>
    incidents.flatMap(incident => {
      const pick = lineup.picks.find(({ player }) => player.id === incident.playerId);
      // A withdrawal also concerns a substitute who has stopped counting since he scored.
      if (!pick || (!pick.isCounted && incident.change === 'added')) {
        return [];
      }
      const isAboutOpponent = lineup !== matchup.team;
      return {
        title: isAboutOpponent
          ? formatOpponentTitle(incident, pick.player, opponentName)
          : formatOwnTitle(incident, pick.player, rules),
        body: isAboutOpponent ? describeScoreBriefly(change) : describeScore(change),
        playerIds: [incident.playerId],
        link: getMatchupLink(matchup.team.entryId),
        isAboutOpponent,
        // V8 builds an object many times slower when the spread comes first.
        ...identifyIncident(incident),
      };
    }),
  );
}
