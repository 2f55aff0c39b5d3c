/** The only key in the secure store. The others are AsyncStorage keys. */
export const SESSION_TOKEN_KEY = 'session-token';
export const SESSION_USER_KEY = 'session-user';
export const PREFERENCES_KEY = 'preferences';
export const CAMERA_PERMISSION_DENIED_KEY = 'camera-refusal';

export function getAccountValuesKey(userId: string): string {
  return `account/${userId}/values`;
}

export function getAddressBookKey(userId: string): string {
  return `account/${userId}/address-book`;
}

export function getQueryCacheKey(userId: string): string {
  return `account/${userId}/query-cache`;
}
