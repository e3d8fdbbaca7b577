import { create } from 'zustand';
import type { Role } from '@/domain/schemas/staff';

export interface Question<Answer = unknown> {
  title: string;
  body?: string;
  /** Shown very large, to be read out. */
  figure?: string;
  answers?: { label: string; value: Answer; look?: 'main' | 'soft' | 'plain' | 'danger' | 'done' }[];
  /** Asks for the PIN of someone with this role, and answers with that person. */
  pinOf?: Role;
  dismiss?: string;
}

export const useQuestion = create<{ open: (Question & { answer(value?: unknown): void }) | null }>(() => ({
  open: null,
}));

/** Asks in a dialog. The answer is undefined if it is dismissed. */
export function ask<Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  useQuestion.getState().open?.answer();
  return new Promise((resolve) => {
    const answer = (value?: unknown) => {
      useQuestion.setState({ open: null });
      resolve(value as Answer | undefined);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

/** For something that is hard to take back. */
export const confirm = async (title: string, body: string, label: string, dismiss?: string) =>
  Boolean(await ask({ title, body, dismiss, answers: [{ label, value: true, look: 'danger' }] }));
