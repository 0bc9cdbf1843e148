import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import type { z } from 'zod';
import { readRecording } from '../../../dev/replay/recording.js';
import { bootstrapSchema } from '../../../src/feed/schemas/bootstrap.js';
import { scheduleSchema } from '../../../src/feed/schemas/fixture.js';
import { gameSchema } from '../../../src/feed/schemas/game.js';
import { leagueDetailsSchema } from '../../../src/feed/schemas/league.js';
import { liveSchema } from '../../../src/feed/schemas/live.js';
import {
  elementStatusSchema,
  picksSchema,
  publicEntrySchema,
  tradesSchema,
  transactionsSchema,
} from '../../../src/feed/schemas/squads.js';
import { RECORDINGS_DIRECTORY } from '../../support/replayServer.js';

const SCHEMAS_BY_PATH: [RegExp, z.ZodType][] = [
  [/\/game$/, gameSchema],
  [/\/bootstrap-static$/, bootstrapSchema],
  [/\/(classic\/fixtures.*|event\/\d+\/fixtures)$/, scheduleSchema],
  [/\/live$/, liveSchema],
  [/\/details$/, leagueDetailsSchema],
  [/\/element-status$/, elementStatusSchema],
  [/\/transactions$/, transactionsSchema],
  [/\/trades$/, tradesSchema],
  [/\/entry\/\d+\/event\/\d+$/, picksSchema],
  [/\/public$/, publicEntrySchema],
];
const UNUSED_PATHS = /\/(choices|bootstrap-dynamic|event-status|element-summary|errors)\b/;

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'draftside-responses-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function readJson(file: string): unknown {
  return JSON.parse(readFileSync(file, 'utf8'));
}

function isValidResponse([apiPath, file]: [string, string]): boolean {
  const schema = SCHEMAS_BY_PATH.find(([pattern]) => pattern.test(apiPath))?.[1];
  return schema?.safeParse(readJson(file)).success ?? false;
}

describe('the feed schemas', () => {
  const recordingNames = readdirSync(RECORDINGS_DIRECTORY).filter(name => !name.endsWith('.md'));

  it.each(recordingNames)('accept every response of %s', recordingName => {
    const responses = readRecording(
      path.join(RECORDINGS_DIRECTORY, recordingName),
      temporaryDirectory,
    )
      .flatMap(layer => [...layer.filesByApiPath])
      .filter(([apiPath]) => !UNUSED_PATHS.test(apiPath));

    const invalidResponses = responses.filter(response => !isValidResponse(response));

    expect(responses).not.toEqual([]);
    expect(invalidResponses).toEqual([]);
  });

  it.each(['authentication-required', 'no-pick-history', 'not-found'])(
    'reject the error body %s',
    name => {
      const body = readJson(path.join(RECORDINGS_DIRECTORY, 'edge-cases/errors', `${name}.json`));

      const acceptingSchemas = SCHEMAS_BY_PATH.filter(
        ([, schema]) => schema.safeParse(body).success,
      );

      expect(acceptingSchemas).toEqual([]);
    },
  );
});
