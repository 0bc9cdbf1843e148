import assert from 'node:assert/strict';
import { z } from 'zod';
import { readJson } from './project';
import { parseSourceFile } from './syntax';

const SWIFT_FILE_PATH = 'ios/Shared/ScoreCardAttributes.swift';

/** Concatenated in order: ["integer", "null"] is Int?. */
const SWIFT_TYPES = { integer: 'Int', string: 'String', boolean: 'Bool', null: '?' };

const jsonTypeSchema = z.enum(['integer', 'string', 'boolean', 'null']);
const payloadSchema = z.object({
  properties: z.record(z.string(), z.object({ type: jsonTypeSchema.or(z.array(jsonTypeSchema)) })),
});
const openApiSchema = z.object({
  components: z.object({
    schemas: z.object({ LiveCardAttributes: payloadSchema, LiveCardContent: payloadSchema }),
  }),
});

function listExpectedDeclarations({ properties }: z.infer<typeof payloadSchema>): string[] {
  return Object.entries(properties)
    .map(([name, { type }]) => {
      const swiftType = [type].flat().map(jsonType => SWIFT_TYPES[jsonType]);
      return `let ${name}: ${swiftType.join('')}`;
    })
    .sort();
}

function listSwiftDeclarations(structName: string): string[] {
  const structBody = parseSourceFile(SWIFT_FILE_PATH)
    .findAll({ rule: { kind: 'class_declaration' } })
    .find(declaration => declaration.field('name')?.text() === structName)
    ?.field('body');
  assert(structBody, `${SWIFT_FILE_PATH} does not declare ${structName}`);
  return structBody
    .children()
    .filter(member => member.kind() === 'property_declaration')
    .map(property => property.text())
    .sort();
}

export function checkScoreCardContract(): void {
  const { schemas } = readJson('server/openapi.json', openApiSchema).components;
  assert.deepEqual(
    listSwiftDeclarations('ScoreCardAttributes'),
    listExpectedDeclarations(schemas.LiveCardAttributes),
  );
  assert.deepEqual(
    listSwiftDeclarations('ContentState'),
    listExpectedDeclarations(schemas.LiveCardContent),
  );
}
