import { createStore } from 'zustand/vanilla';
import { now } from '@/services/connection';

/** When somebody last pressed, scrolled or typed. */
export const activity = createStore(() => ({ at: '' }));
export const noteActivity = () => activity.setState({ at: now() });
