import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () =>
  jest.requireActual<object>('../../../tests/support/native/fakeCrashlytics'),
);

describe('Crashlytics reporter', () => {
  it('identifies reports by the device id', () => {
    createCrashlyticsReporter().setDeviceId('device-1');

    expect(setUserId).toHaveBeenCalledWith(getCrashlytics(), 'device-1');
  });

  it('records a caught error', () => {
    const error = new RangeError('slot must be at most 15');

    createCrashlyticsReporter().recordError(error);

    expect(recordError).toHaveBeenLastCalledWith(getCrashlytics(), error);
  });

  it('records only the type of a thrown value that is not an Error', () => {
    createCrashlyticsReporter().recordError({ email: 'sam@example.com' });

    expect(recordError).toHaveBeenLastCalledWith(
      getCrashlytics(),
      new Error('A value of type object was thrown'),
    );
  });
});
