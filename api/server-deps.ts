import type { Instant } from '@/domain/calendar';
import type { SignInService } from './auth/sign-in-service';
import type { PushSender } from './reminders/push-sender';
import type { Store } from './store';

/** What the server is handed by its entry point. */
export interface ServerDeps {
  store: Store;
  signIn: SignInService;
  clock: () => Instant;
  /** Four digits to try for a new code. */
  randomDigits: () => string;
  push?: PushSender;
  /** Node's arguments for running api/lists/reader-main.ts. */
  listReader: string[];
  /** Where members' phones reach the web app. */
  publicUrl: string;
}

export const systemClock = (): Instant => new Date().toISOString();
