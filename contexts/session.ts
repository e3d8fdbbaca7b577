import { createContext } from 'react';
import { create } from 'zustand';
import type { Instant } from '@/domain/calendar';
import type { Permission } from '@/domain/schemas/permission';
import type { Pet } from '@/domain/schemas/pet';
import type { Staff } from '@/domain/schemas/staff';
import { now } from '@/services/connection';
import { usePreferences } from '@/services/preferences';

interface Session {
  token: string | null;
  /** Who is at the till, with the PIN that they gave and when. Never stored, so every start asks again. */
  atTill: { staffId: string; pinHash: string; since: Instant } | null;
  /** Shop Setup's last steps: its save is under way, and then the first services are chosen. */
  setup: 'saving' | 'services' | null;
  /** Set while a pet's owner has the tablet, to answer for that pet. Nothing else opens until a PIN takes it back. */
  handedOver?: { pet: Pet; permissions: Permission[] };
  /** Whether the server, and not the owner, ended the last session. */
  expired: boolean;
}

export const useSession = create<Session>(() => ({ token: null, atTill: null, setup: null, expired: false }));

export function takeTill({ id: staffId, pinHash }: Staff) {
  useSession.setState({ atTill: { staffId, pinHash, since: now() }, handedOver: undefined });
  if (usePreferences.getState().counterMode) usePreferences.setState({ counterMode: false });
}

export const handOver = (pet: Pet, permissions: Permission[]) =>
  useSession.setState({ handedOver: { pet, permissions } });
export const lockTill = () => useSession.setState({ atTill: null });

/** Inside a screen that somebody's PIN opened, that person. What is done there is done in their name. */
export const ApproverContext = createContext<Staff | undefined>(undefined);

/** True once this visit has been to the counter, on a device that may also hold a member's card. */
export const useChoseCounter = create(() => false);
export const chooseCounter = () => useChoseCounter.setState(true);
