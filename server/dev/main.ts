import { parseArgs } from 'node:util';
import { invariant } from 'es-toolkit';
import { startDevServer } from './devServer.js';

const PREVIEW_URL = 'http://localhost:8082/';

function parseOptions() {
  const { values } = parseArgs({
    options: { feed: { type: 'string' }, 'clock-rate': { type: 'string', default: '1' } },
  });
  const clockRate = Number(values['clock-rate']);
  invariant(clockRate >= 0, `--clock-rate must be 0 or more, but is ${values['clock-rate']}`);
  return { feedSource: values.feed, clockRate };
}

/** The preview finds the default ports by itself. */
function formatPreviewUrl(apiUrl: string, controlsUrl: string): string {
  return process.env.PORT ? `${PREVIEW_URL}?api=${apiUrl}&controls=${controlsUrl}` : PREVIEW_URL;
}

async function runDevServer() {
  const server = await startDevServer(parseOptions());
  const { apiUrl, controlsUrl, teamNames } = server;
  console.log(`
Draftside is ready.
  Preview     ${formatPreviewUrl(apiUrl, controlsUrl)}
  API         ${apiUrl}
  Controls    ${controlsUrl}
  Search for  ${teamNames.join(', ') || "your team's link or id"}
`);

  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
}

try {
  await runDevServer();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
