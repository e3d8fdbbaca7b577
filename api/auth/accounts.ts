import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { plusDays } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { newToken, sha256 } from '../secrets';
import type { ServerDeps } from '../server-deps';
import type { Rows, Store } from '../store';
import type { SignInService } from './sign-in-service';

const DISUSE_DAYS = 180;
const SHORTEST_PASSWORD = 10;

// Keyboards differ in how they compose an accented letter.
const hashPassword = (password: string) => hash(password.normalize());

async function passwordMatches(account: Rows['accounts'] | undefined, password: string) {
  if (account) return verify(account.passwordHash, password.normalize());
  // An unknown email takes as long as a wrong password.
  await hashPassword(password);
  return false;
}

export const createAccounts = (store: Store, clock: ServerDeps['clock']): SignInService => ({
  async signIn(email, password) {
    const account = await store.accounts.first({ email });
    if (!(await passwordMatches(account, password)) || !account) return null;
    return store.transact(async (db) => {
      // Takes the account's row, so that a reset made while the password was being checked leaves no session behind.
      if (!(await db.accounts.update(account, { email }))) return null;
      const token = newToken();
      await db.sessions.insert({
        id: randomUUID(),
        accountId: account.id,
        tokenHash: sha256(token),
        lastUsedAt: clock(),
      });
      return token;
    });
  },

  async accountOf(token) {
    const now = clock();
    const session = await store.sessions.first({
      tokenHash: sha256(token),
      lastUsedAt: { gt: plusDays(now, -DISUSE_DAYS) },
    });
    if (!session) return null;
    if (session.lastUsedAt < plusDays(now, -1))
      await store.sessions.update({ id: session.id }, { lastUsedAt: now });
    return session.accountId;
  },

  signOut: (token) => store.sessions.remove({ tokenHash: sha256(token) }),

  isPassword: async (id, password) => passwordMatches(await store.accounts.first({ id }), password),
});

/** Creates the account, or resets its password and revokes its tokens. */
export async function setOwnerPassword(
  store: Store,
  email: string,
  password: string,
): Promise<'created' | 'reset'> {
  if (password.length < SHORTEST_PASSWORD || password.length > LIMITS.passwordLength) {
    throw new Error(`A password has ${SHORTEST_PASSWORD} to ${LIMITS.passwordLength} characters.`);
  }
  const passwordHash = await hashPassword(password);
  return store.transact(async (db) => {
    const account = await db.accounts.first({ email });
    if (!account) {
      await db.accounts.insert({ id: randomUUID(), email, passwordHash });
      return 'created';
    }
    await db.accounts.update({ id: account.id }, { passwordHash });
    await db.sessions.remove({ accountId: account.id });
    return 'reset';
  });
}
