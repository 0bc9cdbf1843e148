import { buildConfig } from '../../../tests/support/native/fakeNativeModules';
import { requireApiUrl } from './apiUrl';

describe('requireApiUrl', () => {
  it('removes a trailing slash', () => {
    buildConfig.API_URL = 'https://api.draftside.test/';

    expect(requireApiUrl()).toBe('https://api.draftside.test');
  });

  it.each([undefined, ''])('names the variable when its value is %p', value => {
    buildConfig.API_URL = value;

    expect(requireApiUrl).toThrow('API_URL is not set');
  });
});
