import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { serializeJson, shareRow } from '../../../src/http/jsonSerializer.js';

const plainRow = fc.object({ maxDepth: 1, stringUnit: 'binary' });
const rowList = fc.array(fc.oneof(plainRow, plainRow.map(shareRow)));
const field = fc.oneof(rowList, fc.jsonValue(), fc.constant(undefined));
const responseBody = fc.dictionary(fc.string(), fc.oneof(field, fc.dictionary(fc.string(), field)));

describe('serializeJson', () => {
  it('gives the same value as JSON.stringify, whichever rows are shared', () => {
    fc.assert(
      fc.property(responseBody, body => {
        expect(JSON.parse(serializeJson(body).toString())).toEqual(
          JSON.parse(JSON.stringify(body)),
        );
      }),
      { seed: 1 },
    );
  });

  it('encodes a shared row once for all responses', () => {
    let encodingCount = 0;
    const row = shareRow({ toJSON: () => (encodingCount += 1) });

    serializeJson({ players: [row] });
    serializeJson({ team: { players: [row] } });

    expect(encodingCount).toBe(1);
  });
});
