import { screen } from '@testing-library/react-native';
import { buildMatchup } from '../../../dev/inMemoryApi/fixtures/matchup';
import { pressButton } from '../../../tests/support/renderApp';
import { renderMatchup } from '../../../tests/support/renderMatchup';

describe('an error during rendering', () => {
  const malformedMatchup = buildMatchup();
  Reflect.deleteProperty(malformedMatchup.team, 'players');

  beforeAll(() => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('is sent to the crash reporter', async () => {
    const { crashReporter } = await renderMatchup(malformedMatchup);

    expect(crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  it('is recoverable with the connected team intact', async () => {
    const { api } = await renderMatchup(malformedMatchup);
    api.state.matchups = [buildMatchup()];

    await pressButton('Restart Draftside');

    expect(screen.getByRole('group', { name: /^Harbour Rovers 47/ })).toBeOnTheScreen();
  });
});
