import { pickBy, range } from 'es-toolkit';
import type { ScoringIncident } from '../feedEvents.js';
import type { GameweekStats, PlayerGameweek } from '../season.js';

type IncidentSubject = Pick<ScoringIncident, 'fixtureId' | 'playerId' | 'stat'>;

interface LedgerEntry {
  subject: IncidentSubject;
  /** Numbers of the incidents that have not been withdrawn, oldest first. */
  activeNumbers: number[];
  lastNumber: number;
  /** A lower count that one poll has reported and the next must confirm. */
  unconfirmedCount: number | null;
}

/** The feed has counts and no goal minutes, so the ledger gives each goal and assist an identity. */
export type IncidentLedger = Record<string, LedgerEntry>;

function getLedgerKey({ fixtureId, playerId, stat }: IncidentSubject): string {
  return `${fixtureId}:${playerId}:${stat}`;
}

function indexCounts(playerStats: Iterable<PlayerGameweek>) {
  const countsByKey = new Map<string, { subject: IncidentSubject; count: number }>();
  for (const { playerId, fixtures } of playerStats) {
    for (const { fixtureId, statLines } of fixtures) {
      for (const { stat, value } of statLines) {
        if (stat === 'goals' || stat === 'assists') {
          const subject = { fixtureId, playerId, stat };
          countsByKey.set(getLedgerKey(subject), { subject, count: value });
        }
      }
    }
  }
  return countsByKey;
}

function addIncidents({ subject, activeNumbers, lastNumber }: LedgerEntry, count: number) {
  const incidents = range(1, count - activeNumbers.length + 1).map((offset): ScoringIncident => ({
    ...subject,
    change: 'added',
    incidentNumber: lastNumber + offset,
    count: activeNumbers.length + offset,
  }));
  const entry: LedgerEntry = {
    subject,
    activeNumbers: [...activeNumbers, ...incidents.map(incident => incident.incidentNumber)],
    lastNumber: lastNumber + incidents.length,
    unconfirmedCount: null,
  };
  return { entry, incidents };
}

function withdrawIncidents(previous: LedgerEntry, count: number, isSettled: boolean) {
  const { subject, activeNumbers, unconfirmedCount } = previous;
  const confirmedCount = isSettled
    ? count
    : Math.max(count, unconfirmedCount ?? activeNumbers.length);
  const incidents = activeNumbers
    .map((incidentNumber, index): ScoringIncident => ({
      ...subject,
      change: 'withdrawn',
      incidentNumber,
      count: index,
    }))
    .slice(confirmedCount)
    .reverse();
  const entry: LedgerEntry = {
    ...previous,
    activeNumbers: activeNumbers.slice(0, confirmedCount),
    unconfirmedCount: count < confirmedCount ? count : null,
  };
  return { entry, incidents };
}

/** A decrease needs two consecutive polls, except at settlement, after which there is no poll. */
export function detectIncidents(
  previousLedger: IncidentLedger,
  { playerStats, isSettled }: GameweekStats,
): { ledger: IncidentLedger; incidents: ScoringIncident[] } {
  // A stat line disappears from the feed when its count falls to 0.
  const zeroCounts = Object.entries(previousLedger).map(
    ([key, { subject }]) => [key, { subject, count: 0 }] as const,
  );
  const ledger: IncidentLedger = {};
  const incidents: ScoringIncident[] = [];
  for (const [key, { subject, count }] of new Map([
    ...zeroCounts,
    ...indexCounts(playerStats.values()),
  ])) {
    const emptyEntry = { subject, activeNumbers: [], lastNumber: 0, unconfirmedCount: null };
    const previous = previousLedger[key] ?? emptyEntry;
    const result =
      count < previous.activeNumbers.length
        ? withdrawIncidents(previous, count, isSettled)
        : addIncidents(previous, count);
    ledger[key] = result.entry;
    incidents.push(...result.incidents);
  }
  return { ledger, incidents };
}

/** Keeps the used numbers of an abandoned fixture, which is replayed in a later gameweek. */
export function carryOverLedger(ledger: IncidentLedger): IncidentLedger {
  return pickBy(ledger, entry => entry.activeNumbers.length === 0) as IncidentLedger;
}
