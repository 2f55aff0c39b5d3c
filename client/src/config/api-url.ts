import Constants from 'expo-constants';

const DEFAULT_DEVELOPMENT_PORT = '3000';

/** In development the API runs on the machine that serves the bundle. */
function getDevelopmentApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? 'localhost';
  const port = process.env.EXPO_PUBLIC_API_PORT || DEFAULT_DEVELOPMENT_PORT;
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${port}`;
}

export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    return configuredUrl || getDevelopmentApiUrl();
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, received ${configuredUrl}`,
    );
  }
  return configuredUrl;
}

/** Turns a signed media path into a URL. A value that already has a scheme is returned as it is. */
export function resolveApiUrl(path: string): string {
  return path.startsWith('/') ? `${getApiUrl()}${path}` : path;
}
