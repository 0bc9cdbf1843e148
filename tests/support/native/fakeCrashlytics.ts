const crashlytics = {};

export const getCrashlytics = jest.fn(() => crashlytics);
export const setUserId = jest.fn(() => Promise.resolve(null));
export const recordError = jest.fn();
