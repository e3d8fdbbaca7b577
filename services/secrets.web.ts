// A browser has no keychain. The content security policy keeps other scripts away from this storage.
export const readSecret = async (name: string) => localStorage.getItem(name);

export const writeSecret = async (name: string, value: string | null) =>
  value === null ? localStorage.removeItem(name) : localStorage.setItem(name, value);
