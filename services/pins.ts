import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { LOCKOUT_SECONDS, PIN_TRIES, pinHashOf, saltOf } from '@/domain/pin';
import { invalid } from '@/domain/refusal';
import { mayActAs, type Role, type Staff } from '@/domain/schemas/staff';
import { usePreferences } from './preferences';

const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

async function holderOf(pin: string, staff: readonly Staff[]) {
  const hashes = await Promise.all(staff.map(({ pinHash }) => pinHashOf(pin, saltOf(pinHash), sha256)));
  return staff.find(({ active, pinHash }, index) => active && pinHash === hashes[index]);
}

/** The hash for a new PIN, which nobody else on the staff may have. */
export async function hashNewPin(pin: string, others: readonly Staff[]) {
  if (await holderOf(pin, others)) throw invalid('pin', 'That PIN is taken. Choose another.');
  return pinHashOf(pin, randomUUID().replace(/-/g, ''), sha256);
}

export function secondsLocked(): number {
  const passed = (Date.now() - usePreferences.getState().lockedAt) / 1000;
  // A clock that was set back must not lock the counter for hours.
  return passed < 0 ? 0 : Math.max(0, Math.ceil(LOCKOUT_SECONDS - passed));
}

const FORGET_WRONG_TRIES_MS = 5 * 60_000;

/**
 * Every PIN keypad goes through here, so they share one count of wrong tries. Only time forgets those: if a right PIN
 * did, anyone with a PIN of their own could guess for ever.
 */
export async function tryPin(
  pin: string,
  staff: readonly Staff[],
  role: Role,
): Promise<Staff | 'wrong' | 'wrong role'> {
  if (secondsLocked()) return 'wrong';
  const holder = await holderOf(pin, staff);
  if (holder && mayActAs(holder.role, role)) return holder;
  const { wrongPins: before, wrongPinAt } = usePreferences.getState();
  const wrongPins = (Date.now() - wrongPinAt < FORGET_WRONG_TRIES_MS ? before : 0) + 1;
  usePreferences.setState(
    wrongPins < PIN_TRIES ? { wrongPins, wrongPinAt: Date.now() } : { wrongPins: 0, lockedAt: Date.now() },
  );
  return holder ? 'wrong role' : 'wrong';
}

export const unlockKeypads = () => usePreferences.setState({ wrongPins: 0, lockedAt: 0 });
