import type { SignInService } from '@/api/auth/sign-in-service';
import type { Store } from '@/api/store';
import { query } from './scratch-database';

export const TEST_LOGIN = { email: 'owner@wagtill.test', password: 'good-dog-2027' };
export const FIXED_TOKEN = 'wagtill-dev-token';

const ACCOUNT_ID = '0d06f00d-0000-4000-8000-000000000001';

/** The stand-in for real accounts. Its row has an address that no sign-in form accepts, so a real server cannot open it. */
export async function fixedOwner(store: Store): Promise<SignInService> {
  if (!(await store.accounts.first({ id: ACCOUNT_ID })))
    await store.accounts.insert({ id: ACCOUNT_ID, email: 'development', passwordHash: '' });
  return {
    signIn: async (email, password) =>
      email === TEST_LOGIN.email && password === TEST_LOGIN.password ? FIXED_TOKEN : null,
    accountOf: async (token) => (token === FIXED_TOKEN ? ACCOUNT_ID : null),
    signOut: async () => undefined,
    isPassword: async (_, password) => password === TEST_LOGIN.password,
  };
}

/** Call it before migrating, so that a live database is left exactly as it was. */
export async function refuseLiveDatabase(url: string) {
  const hasAccounts = (await query(url, "select where to_regclass('accounts') is not null")).length > 0;
  if (
    hasAccounts &&
    (await query(url, 'select from accounts where id <> $1 limit 1', [ACCOUNT_ID])).length > 0
  )
    throw new Error(
      'The database at DATABASE_URL has real owners, so "npm run dev" leaves it alone. Unset DATABASE_URL, or give an empty database.',
    );
}
