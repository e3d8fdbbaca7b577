import * as SecureStore from 'expo-secure-store';

export const readSecret = (name: string) => SecureStore.getItemAsync(name);

export const writeSecret = (name: string, value: string | null) =>
  value === null ? SecureStore.deleteItemAsync(name) : SecureStore.setItemAsync(name, value);
