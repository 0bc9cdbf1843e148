import { partition } from 'es-toolkit/array';
import type {
  ContestedPick,
  FreeAgentSigning,
  ManagerImpact,
  Trade,
  WaiverClaim,
  WaiverRound,
} from '@data/api/types';
import { getSegmentEdges, type SegmentEdges } from '@ui/shared/components/layout/CardSegment';

type RoundRow =
  | { type: 'contestedPick'; pick: ContestedPick }
  | { type: 'impact'; impact: ManagerImpact }
  | { type: 'claim'; claim: WaiverClaim }
  | { type: 'signing'; signing: FreeAgentSigning }
  | { type: 'trade'; trade: Trade };

export type RoundSection = RoundRow['type'];
export type RoundScope = 'league' | 'own';

export type RoundItem = { key: string } & (
  | { type: 'heading'; section: RoundSection }
  | { type: 'expander'; section: RoundSection; rowCount: number }
  | (RoundRow & { edges: SegmentEdges })
);

interface RoundListOptions {
  ownEntryId: number;
  scope: RoundScope;
  expandedSections: RoundSection[];
}

/** Keeps every section within a short scroll, however large the round is. */
const COLLAPSED_ROW_COUNTS: Record<RoundSection, number> = {
  contestedPick: 3,
  impact: 4,
  claim: 15,
  signing: 6,
  trade: 6,
};

function listEntryIds(row: RoundRow): number[] {
  switch (row.type) {
    case 'contestedPick':
      return [row.pick.winner, ...row.pick.rivals].map(claim => claim.entryId);
    case 'impact':
      return [row.impact.entryId];
    case 'claim':
      return [row.claim.entryId];
    case 'signing':
      return [row.signing.entryId];
    case 'trade':
      return [row.trade.offeringEntryId, row.trade.receivingEntryId];
  }
}

/** The user's rows come first, except among claims, whose order explains their results. */
function selectRows(
  section: RoundSection,
  rows: RoundRow[],
  { ownEntryId, scope }: RoundListOptions,
): RoundRow[] {
  const [ownRows, otherRows] = partition(rows, row => listEntryIds(row).includes(ownEntryId));
  if (scope === 'own') {
    return ownRows;
  }
  return section === 'claim' ? rows : [...ownRows, ...otherRows];
}

/** Returns every row unless collapsing would hide more rows than it shows. */
function collapseRows(rows: RoundRow[], rowCount: number): RoundRow[] {
  return rows.length > 2 * rowCount ? rows.slice(0, rowCount) : rows;
}

function buildSection(
  section: RoundSection,
  allRows: RoundRow[],
  options: RoundListOptions,
): RoundItem[] {
  const rows = selectRows(section, allRows, options);
  if (rows.length === 0) {
    return [];
  }
  const isExpanded = options.scope === 'own' || options.expandedSections.includes(section);
  const visibleRows = isExpanded ? rows : collapseRows(rows, COLLAPSED_ROW_COUNTS[section]);
  const items: RoundItem[] = [
    { type: 'heading', key: `${section}-heading`, section },
    ...visibleRows.map((row, index) => ({
      ...row,
      key: `${section}-${index}`,
      edges: getSegmentEdges(index, visibleRows.length),
    })),
  ];
  if (visibleRows.length < rows.length) {
    items.push({ type: 'expander', key: `${section}-expander`, section, rowCount: rows.length });
  }
  return items;
}

/** Flattens a round's sections into the items of one virtualised list. */
export function buildRoundItems(round: WaiverRound, options: RoundListOptions): RoundItem[] {
  const picks = round.contestedPicks.map((pick): RoundRow => ({ type: 'contestedPick', pick }));
  const impacts = round.impacts.map((impact): RoundRow => ({ type: 'impact', impact }));
  const claims = round.claims.map((claim): RoundRow => ({ type: 'claim', claim }));
  const signings = round.signings.map((signing): RoundRow => ({ type: 'signing', signing }));
  const trades = round.trades.map((trade): RoundRow => ({ type: 'trade', trade }));
  return [
    ...buildSection('contestedPick', picks, options),
    ...buildSection('impact', impacts, options),
    ...buildSection('claim', claims, options),
    ...buildSection('signing', signings, options),
    ...buildSection('trade', trades, options),
  ];
}
