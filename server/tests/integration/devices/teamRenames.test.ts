import { expect, it, onTestFinished } from 'vitest';
import { ENTRY_IDS, LEAGUE_IDS } from '../../../dev/simulator/leagues/leagueCatalog.js';
import { listTeamLinksContract } from '../../../src/http/contracts/teamLinks.js';
import { registerDeviceWithTeams } from '../../support/deviceActions.js';
import { startTestServer } from '../../support/testServer.js';

const DETAILS_PATH = `/league/${LEAGUE_IDS.headToHead}/details`;

it('renames a link when its team and league are renamed in the game', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const device = await registerDeviceWithTeams(server.api, [ENTRY_IDS.headToHead]);
  const renamedJson = JSON.stringify(server.feed.readJson(DETAILS_PATH))
    .replace('Net Six and Chill', 'Fresh Legs')
    .replace('Sunday Roast League', 'Monday Club');
  server.feed.addFault(DETAILS_PATH, { kind: 'body', body: JSON.parse(renamedJson) });

  await server.advanceTo('final');

  const { teamLinks } = await device.call(listTeamLinksContract);
  expect(teamLinks).toMatchObject([{ teamName: 'Fresh Legs', leagueName: 'Monday Club' }]);
});
