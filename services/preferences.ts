import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TagSize } from '@/domain/print/tag';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
  tagSize: TagSize;
  cameraOn: boolean;
  cameraFacing: 'front' | 'back';
  counterMode: boolean;
  wrongPins: number;
  wrongPinAt: number;
  /** When the keypads were locked, by the tablet's own clock. */
  lockedAt: number;
  clockOffset: number;
  /** The server's time when it was last heard, to within a minute. */
  heardAt: number;
}

/** What this device remembers across a restart, apart from the shop's data. */
export const usePreferences = create(
  persist<Preferences>(
    () => ({
      appearance: 'system',
      tagSize: 'collar',
      cameraOn: false,
      cameraFacing: 'back',
      counterMode: false,
      wrongPins: 0,
      wrongPinAt: 0,
      lockedAt: 0,
      clockOffset: 0,
      heardAt: 0,
    }),
    { name: 'wagtill.preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
