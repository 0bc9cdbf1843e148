import { range } from 'es-toolkit';
import { MAX_TEAM_COUNT } from '@domain/limits';
import { buildProfile } from '../../../dev/inMemoryApi/apiState';
import { SIGN_IN_CODE } from '../../../dev/inMemoryApi/deviceRoutes';
import { buildTeam, USER_TEAM } from '../../../dev/inMemoryApi/fixtures/teams';
import { startDataLayer } from '../../../tests/support/testDevice';
import { flushUpdates } from '../../../tests/support/time';

it('keeps the teams that await a choice through a second sign-in', async () => {
  const teams = range(MAX_TEAM_COUNT).map(index => buildTeam({ entryId: 900 + index }));
  const { dataLayer } = await startDataLayer({
    apiState: { accountProfile: buildProfile({ teams }) },
  });
  const signIn = () =>
    dataLayer.account.verifyCode({ email: 'sam@example.com', code: SIGN_IN_CODE });
  await flushUpdates(signIn);
  await flushUpdates(dataLayer.profile.signOut);

  await flushUpdates(signIn);

  const { overflowTeamLinks } = dataLayer.stores.session.getState();
  expect(overflowTeamLinks).toMatchObject([{ entryId: USER_TEAM.entryId }]);
});
