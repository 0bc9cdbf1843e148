import Config from 'react-native-config';

/** Returns the build's API_URL without a trailing slash, or null if it is not set. */
export function findApiUrl(): string | null {
  return Config.API_URL?.trim().replace(/\/+$/, '') || null;
}

export function requireApiUrl(): string {
  const apiUrl = findApiUrl();
  if (apiUrl === null) {
    throw new Error('API_URL is not set. Add it to .env.production and rebuild the app.');
  }
  return apiUrl;
}
