import * as SecureStore from 'expo-secure-store';

const KEY = 'installToken';
// By default iOS refuses to read the keychain once the screen locks, even during a request.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);

export const saveToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);

export const forgetToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
