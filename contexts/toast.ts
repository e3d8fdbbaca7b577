import { createContext } from 'react';
import { create } from 'zustand';
import { Refusal } from '@/domain/refusal';
import { Unreachable } from '@/services/http';

export interface Toast {
  message: string;
  kind?: 'done' | 'stamp' | 'problem';
  action?: { label: 'Undo' | 'Show'; run(): unknown };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export const hideToast = () => useToast.setState({ toast: null });

export function showToast(message: string, rest?: Omit<Toast, 'message'>) {
  useToast.setState({ toast: { message, ...rest } });
  clearTimeout(timer);
  timer = setTimeout(hideToast, rest ? 8000 : 4000);
}

/** Words for an error that staff or members can act on. */
export function explain(error: unknown): string {
  if (error instanceof Refusal || error instanceof Unreachable) return error.message;
  console.error(error);
  return 'That didn’t work. Please try again.';
}

/** Where a failed tap is reported: a toast, unless a dialog shows it inside itself. */
export const ProblemContext = createContext((message: string) => showToast(message, { kind: 'problem' }));
