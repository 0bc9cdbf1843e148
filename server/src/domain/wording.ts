import { capitalize } from 'es-toolkit';
import type { Player } from './season.js';

const listFormat = new Intl.ListFormat('en-GB');
const ordinalRules = new Intl.PluralRules('en-GB', { type: 'ordinal' });
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};

type Availability = Pick<Player, 'status' | 'chanceOfPlaying' | 'news'>;

export function formatList(items: readonly string[]): string {
  return listFormat.format(items);
}

export function formatNames(players: readonly Player[]): string {
  return formatList(players.map(player => player.name));
}

export function formatOrdinal(rank: number): string {
  return `${rank}${ORDINAL_SUFFIXES[ordinalRules.select(rank)] ?? 'th'}`;
}

export function formatCount(count: number, unit: string): string {
  return `${count} ${unit}${Math.abs(count) === 1 ? '' : 's'}`;
}

/** The game's own note, such as "Knock - 75% chance of playing", as one sentence. */
export function describeAvailability({ status, chanceOfPlaying, news }: Availability): string {
  const chance = chanceOfPlaying ? ` - ${chanceOfPlaying}% chance of playing` : '';
  const text = news === '' ? `${capitalize(status)}${chance}` : news;
  return `${text.replaceAll(' - ', ' – ').replace(/\.$/, '')}.`;
}
