export interface SignInService {
  /** A new token, or null for a wrong email or password. */
  signIn(email: string, password: string): Promise<string | null>;
  accountOf(token: string): Promise<string | null>;
  signOut(token: string): Promise<void>;
  isPassword(accountId: string, password: string): Promise<boolean>;
}
