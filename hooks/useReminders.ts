import { dueQuery } from '@/repositories/reminders';
import { usePages } from './usePages';

export const useDueReminders = () => usePages(dueQuery);
