import { router, usePathname } from 'expo-router';
import { type PropsWithChildren, useEffect } from 'react';
import { useCounter } from '@/contexts/counter';
import { showToast } from '@/contexts/toast';
import { useRole } from '@/hooks/useRole';
import { forgetUnanswered } from '@/repositories/server';
import { usePreferences } from '@/services/preferences';
import { CounterMode } from '../counter-mode/CounterMode';
import { QuestionHost } from '../layout/QuestionHost';
import { StaffPin } from './StaffPin';

function useRefusalToasts() {
  const { queue } = useCounter();
  useEffect(
    () =>
      queue.state.subscribe(({ items }, before) => {
        const refused = items.find(
          ({ key, refusal }) => refusal && !before.items.some((item) => item.key === key && item.refusal),
        );
        if (refused)
          showToast(`Not saved: ${refused.refusal}`, {
            kind: 'problem',
            action: { label: 'Show', run: () => router.navigate('/sync') },
          });
      }),
    [queue],
  );
}

export function TillGate({ children }: PropsWithChildren) {
  const counterMode = usePreferences((preferences) => preferences.counterMode);
  const { me } = useRole();
  useRefusalToasts();
  const path = usePathname();
  useEffect(() => forgetUnanswered, [path]);
  if (counterMode) return <CounterMode />;
  if (!me) return <StaffPin />;
  return (
    <>
      {children}
      <QuestionHost />
    </>
  );
}
