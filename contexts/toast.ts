import { createContext } from 'react';
import { create } from 'zustand';
import { Refusal } from '@/domain/refusal';
import { Unreachable } from '@/services/http';

export interface Toast {
  message: string;
  kind?: 'done' | 'stamp' | 'problem';
  action?: { label: 'Undo' | 'Show'; run(): unknown };
}

/** A toast that has `faded` still holds its place, so that a late tap on its Undo lands on nothing. */
export const useToast = create<{ toast: (Toast & { faded?: boolean }) | null }>(() => ({ toast: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

export function showToast(message: string, rest?: Omit<Toast, 'message'>) {
  const toast = { message, ...rest };
  useToast.setState({ toast });
  clearTimeout(timer);
  timer = setTimeout(
    () => {
      useToast.setState({ toast: { ...toast, faded: true } });
      timer = setTimeout(hideToast, toast.action ? 1000 : 0);
    },
    rest ? 8000 : 4000,
  );
}

/** Words for an error that staff or members can act on. */
export function explain(error: unknown): string {
  if (error instanceof Refusal || error instanceof Unreachable) return error.message;
  console.error(error);
  return 'That didn’t work. Please try again.';
}

/** Where a failed tap is reported: a toast, unless a dialog shows it inside itself. */
export const ProblemContext = createContext((message: string) => showToast(message, { kind: 'problem' }));
