import { clearCacheIfOnline, signIn, signOut } from '@/repositories/sign-in';

const ACTIONS = { signIn, signOut, clearCacheIfOnline };
export const useSessionActions = () => ACTIONS;
