import { router } from 'expo-router';
import { type PropsWithChildren, useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useCounter } from '@/contexts/counter';
import { lockTill, useSession } from '@/contexts/session';
import { showToast } from '@/contexts/toast';
import { useRole } from '@/hooks/useRole';
import { usePreferences } from '@/services/preferences';
import { CounterMode } from '../counter-mode/CounterMode';
import { QuestionHost } from '../layout/QuestionHost';
import { OwnerConsent } from '../records/OwnerConsent';
import { StaffPin } from './StaffPin';

function useRefusalToasts() {
  const { queue } = useCounter();
  useEffect(
    () =>
      queue.state.subscribe(({ items }, before) => {
        const refused = items.find(
          ({ key, refusal }) => refusal && !before.items.some((item) => item.key === key && item.refusal),
        );
        if (refused && !useSession.getState().handedOver)
          showToast(`Not saved: ${refused.label}. ${refused.refusal}`, {
            kind: 'problem',
            action: { label: 'Show', run: () => router.navigate('/sync') },
          });
      }),
    [queue],
  );
}

export function TillGate({ children }: PropsWithChildren) {
  const counterMode = usePreferences((preferences) => preferences.counterMode);
  const handedOver = useSession((session) => session.handedOver);
  const { me } = useRole();
  useRefusalToasts();
  // Bringing someone back gives them a new PIN, so the old one opens no tablet that they had left unlocked.
  const { staff } = useCounter();
  useLayoutEffect(() => {
    if (!staff.some(({ active, pinHash }) => active && pinHash === useSession.getState().atTill?.pinHash))
      lockTill();
  }, [staff]);
  if (counterMode) return <CounterMode />;
  if (!me) return <StaffPin />;

  return (
    <>
      <View style={{ flex: 1, display: handedOver ? 'none' : 'flex' }}>{children}</View>
      {handedOver && <OwnerConsent {...handedOver} />}
      <QuestionHost />
    </>
  );
}
