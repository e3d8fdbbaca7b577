import { useQuery } from '@tanstack/react-query';
import { useCounter } from '@/contexts/counter';
import { dueQuery, remindCountQuery, tomorrowQuery } from '@/repositories/reminders';
import { usePages } from './usePages';

export const useDueReminders = () => usePages(dueQuery);

export const useBookedTomorrow = () => useQuery(tomorrowQuery);
export const useRemindCount = () => useQuery(remindCountQuery(useCounter().today));
