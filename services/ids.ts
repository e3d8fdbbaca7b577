import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Members' pages also run over plain HTTP, where a browser has no `randomUUID`. */
export const newId = () => v4({ random: getRandomBytes(16) });

/** A form's id as the secret that recovers a join or a phone link. */
export const attemptOf = (id: string) => id.replace(/-/g, '');
