import { writeFile } from 'node:fs/promises';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import type { RouteContract } from '../src/http/contract.js';
import { errorResponseSchema } from '../src/http/contracts/common.js';
import { ROUTE_CONTRACTS } from '../src/http/contracts/index.js';
import { clientMessageSchema, serverMessageSchema } from '../src/http/contracts/socket.js';

type SecurityRequirement = Record<string, string[]>;

const DEVICE_SECURITY: SecurityRequirement[] = [
  { deviceSecret: [] },
  { deviceSecret: [], session: [] },
];

const SECURITY_BY_CREDENTIAL: Record<RouteContract['credential'], SecurityRequirement[]> = {
  none: [],
  optionalDevice: [{}, ...DEVICE_SECURITY],
  device: DEVICE_SECURITY,
  session: [{ session: [] }],
};

function toJsonContent(schema: z.ZodType) {
  return { 'application/json': { schema } };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'deviceSecret', {
  type: 'apiKey',
  in: 'header',
  name: 'X-Device-Secret',
});
registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });

for (const { credential, params, query, body, response, ...operation } of ROUTE_CONTRACTS) {
  registry.registerPath({
    ...operation,
    security: SECURITY_BY_CREDENTIAL[credential],
    request: { params, query, body: body && { required: true, content: toJsonContent(body) } },
    responses: {
      200: { description: 'Success', content: toJsonContent(response) },
      default: { description: 'Failure', content: toJsonContent(errorResponseSchema) },
    },
  });
}

const generator = new OpenApiGeneratorV31([
  ...registry.definitions,
  clientMessageSchema,
  serverMessageSchema,
]);
const document = generator.generateDocument({
  openapi: '3.1.0',
  info: {
    title: 'Draftside API',
    version: '1.0.0',
    description: 'The WebSocket at /ws/updates exchanges ClientMessage and ServerMessage as JSON.',
  },
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
