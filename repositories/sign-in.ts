import { authApi } from '@/domain/endpoints/auth';
import { clearCache } from './persistence';
import { type BodyOf, read } from './server';
import { changeSession } from './session';

export const signIn = async (body: BodyOf<typeof authApi.signIn>) =>
  changeSession((await read(authApi.signIn, { body })).token);

/** Locks at once. If the server cannot be reached the token is not revoked, but this tablet held the only copy. */
export function signOut() {
  read(authApi.signOut).catch(() => undefined);
  return changeSession(null);
}

/** The cache is dropped only when the server is there to refill it. */
export const clearCacheIfOnline = () => read(authApi.health).then(clearCache);
