import { OPPONENT_TEAM, USER_TEAM } from '../../../../../dev/inMemoryApi/fixtures/teams';
import {
  buildManagerImpact,
  buildWaiverClaim,
  buildWaiverRound,
} from '../../../../../dev/inMemoryApi/fixtures/waivers';
import { buildRoundItems } from './roundItems';

const OPTIONS = { ownEntryId: USER_TEAM.entryId, scope: 'league' as const, expandedSections: [] };

function buildRoundOfClaims(claimCount: number) {
  return buildWaiverRound({
    claims: Array.from({ length: claimCount }, (_, id) => buildWaiverClaim({ id })),
  });
}

it('omits a section that has no rows', () => {
  expect(buildRoundItems(buildWaiverRound(), OPTIONS)).toEqual([]);
});

it('lists every claim of an ordinary round', () => {
  const items = buildRoundItems(buildRoundOfClaims(30), OPTIONS);

  expect(items.filter(item => item.type === 'claim')).toHaveLength(30);
});

it('collapses 150 claims to a few and an expander', () => {
  const items = buildRoundItems(buildRoundOfClaims(150), OPTIONS);

  expect(items.filter(item => item.type === 'claim')).toHaveLength(15);
  expect(items.at(-1)).toMatchObject({ type: 'expander', rowCount: 150 });
});

it('lists every claim of an expanded section', () => {
  const items = buildRoundItems(buildRoundOfClaims(150), {
    ...OPTIONS,
    expandedSections: ['claim'],
  });

  expect(items.filter(item => item.type === 'claim')).toHaveLength(150);
});

it("puts the user's impact first", () => {
  const impacts = [buildManagerImpact({ entryId: OPPONENT_TEAM.entryId }), buildManagerImpact()];

  const [, firstRow] = buildRoundItems(buildWaiverRound({ impacts }), OPTIONS);

  expect(firstRow).toMatchObject({ impact: { entryId: USER_TEAM.entryId } });
});

it('keeps claims in processing order', () => {
  const claims = [buildWaiverClaim({ entryId: OPPONENT_TEAM.entryId }), buildWaiverClaim()];

  const [, firstRow] = buildRoundItems(buildWaiverRound({ claims }), OPTIONS);

  expect(firstRow).toMatchObject({ claim: { entryId: OPPONENT_TEAM.entryId } });
});
