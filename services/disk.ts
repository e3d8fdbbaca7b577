import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueueStorage } from './queue';

/** Where the queue and the cache are kept. */
export const disk: QueueStorage = AsyncStorage;
