import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import type { z } from 'zod';
import {
  DEMO_ENTRY_ID,
  FIRST_SEASON_YEAR,
  LEAGUE_IDS,
} from '../../../dev/simulator/leagues/leagueCatalog.js';
import type { RouteContract } from '../../../src/http/contract.js';
import { clientMessageSchema } from '../../../src/http/contracts/socket.js';

type Fields = Record<string, unknown>;

/** Each field uses the ones that its schema accepts, so that requests also get past validation. */
const PLAUSIBLE_VALUES = [
  ...[LEAGUE_IDS.headToHead, LEAGUE_IDS.notDrafted, LEAGUE_IDS.mock, 38, DEMO_ENTRY_ID],
  ...[FIRST_SEASON_YEAR, 2 ** 31 - 1, true, null, undefined, [DEMO_ENTRY_ID, DEMO_ENTRY_ID]],
  ...['ios', 'sandbox', 'Europe/London', 'manager@example.com', 'active', 'MID', 'points'],
  ...['authenticate', 'subscribe', 'ping', { isEnabled: true, startMinute: 0, endMinute: 0 }],
];
const TEXT_FRAGMENTS = [
  ...['\0', '\ud800', '\udfff', '\r\n', '\u202e', '\u0301', '⚽', 'İ', 'ﷺ'],
  ...['%', '_', '\\', "'", '"', ' ', '/entry/', '99999999999', 'net'],
];
const NUMBERS = [0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, '1e999', 'NaN', '0x10', '9'.repeat(400)];
const INVALID_PERCENT_ENCODINGS = ['%', '%zz', '%C0%AF', '%ED%A0%80', '%FF'];
const MALFORMED_HEADERS: Record<string, string>[] = [
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/json; charset=latin1' },
  { 'content-type': 'application/json; charset=utf-16' },
  { 'content-type': 'application/json; charset' },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'br' },
  { 'content-encoding': 'unknown' },
  { authorization: 'Bearer ÿ%00' },
];

const textArbitrary = fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS) });
const malformedValueArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(...NUMBERS),
  fc.array(fc.constantFrom(...PLAUSIBLE_VALUES), { minLength: 2, maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Gives `usual` three times in four, so that one malformed part rarely hides behind another. */
function mixArbitraries<Value>(usual: fc.Arbitrary<Value>, malformed: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary: usual, weight: 3 }, { arbitrary: malformed, weight: 1 });
}

function buildFieldsArbitrary(schema: z.ZodObject | undefined): fc.Arbitrary<Fields> {
  const shape: Record<string, z.ZodType> = schema?.shape ?? {};
  return fc.record(
    mapValues(shape, fieldSchema => {
      const validValues = PLAUSIBLE_VALUES.filter(value => fieldSchema.safeParse(value).success);
      return mixArbitraries<unknown>(fc.constantFrom(...validValues), malformedValueArbitrary);
    }),
  );
}

function buildJsonArbitrary(schema: z.ZodObject): fc.Arbitrary<string | Uint8Array> {
  const jsonArbitrary = buildFieldsArbitrary(schema).map(fields => JSON.stringify(fields));
  return mixArbitraries<string | Uint8Array>(
    jsonArbitrary,
    fc.oneof(
      jsonArbitrary.map(json => json.slice(0, -1)),
      fc.json(),
      fc.uint8Array(),
    ),
  );
}

/** URLSearchParams, unlike encodeURIComponent, accepts a lone surrogate. */
function encodeUrlValue(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return new URLSearchParams({ '': text }).toString().slice('='.length);
}

/** An array becomes a repeated parameter. */
function formatQuery(query: Fields): string {
  return Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map(item => `${name}=${encodeUrlValue(item)}`))
    .join('&');
}

function buildUrlArbitrary(contract: RouteContract): fc.Arbitrary<string> {
  const suffixArbitrary = mixArbitraries(
    fc.constant(''),
    fc.constantFrom(...INVALID_PERCENT_ENCODINGS),
  );
  return fc
    .record({
      params: buildFieldsArbitrary(contract.params),
      query: buildFieldsArbitrary(contract.query),
      suffix: suffixArbitrary,
    })
    .map(({ params, query, suffix }) => {
      const path = contract.path.replace(
        /\{(\w+)\}/g,
        (_placeholder, name: string) => encodeUrlValue(params[name]) + suffix,
      );
      return `${path}?${formatQuery(query)}${suffix}`;
    });
}

export function buildRequestArbitrary(contract: RouteContract) {
  return fc.record({
    url: buildUrlArbitrary(contract),
    headers: mixArbitraries(fc.constant({}), fc.constantFrom(...MALFORMED_HEADERS)),
    body: contract.body ? buildJsonArbitrary(contract.body) : fc.constant(undefined),
  });
}

export const socketMessageArbitrary = fc.oneof(
  ...clientMessageSchema.options.map(buildJsonArbitrary),
);
