import type { TimelineItem } from '@data/api/types';
import { initializeI18n } from '@ui/shared/i18n/initializeI18n';
import { buildTimelineItem } from '../../../../../dev/inMemoryApi/fixtures/timeline';
import { describeTimelineItem } from './timeline';

beforeAll(initializeI18n);

it.each<[string, Partial<TimelineItem>]>([
  ['Okonkwo on the pitch', { kind: 'minutes', value: 1 }],
  ['Okonkwo plays 60\u00A0minutes', { kind: 'minutes', value: 60 }],
  ['Okonkwo makes 3\u00A0saves', { kind: 'saves', value: 3 }],
  ["Okonkwo's bonus rises to\u00A03", { kind: 'bonus', value: 3 }],
  ["Okonkwo's bonus falls to\u00A02", { kind: 'bonus', value: 2, isReversal: true }],
  ['Okonkwo on for Brandt', { kind: 'autoSub', replacedPlayerName: 'Brandt' }],
  ['Okonkwo goal removed', { kind: 'goals', isReversal: true }],
  ['Okonkwo clean sheet lost', { kind: 'cleanSheets', isReversal: true }],
  ['Okonkwo points adjusted', { kind: 'redCards', isReversal: true }],
])('says "%s" for %j', (expectedText, overrides) => {
  expect(describeTimelineItem(buildTimelineItem(overrides))).toBe(expectedText);
});
