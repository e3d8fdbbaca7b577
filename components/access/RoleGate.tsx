import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { noteActivity } from '@/contexts/activity';
import { useCounter } from '@/contexts/counter';
import { ApproverContext } from '@/contexts/session';
import { mayActAs, type Role } from '@/domain/schemas/staff';
import { useIdleTimeout } from '@/hooks/useIdleTimeout';
import { PIN_FRESH_MINUTES, PIN_TITLES, useRole } from '@/hooks/useRole';
import { Screen } from '../layout/Screen';
import { Card } from '../ui/Card';
import { PinPad } from './PinPad';

/**
 * Asks for a PIN on the way in, unless someone with the role gave theirs a moment ago, and again after five idle
 * minutes. What is behind it is only hidden then, so nothing typed is lost.
 */
export function RoleGate({ role, onBack, children }: PropsWithChildren<{ role: Role; onBack?(): void }>) {
  const { staff } = useCounter();
  const { holder } = useRole();
  const [approverId, setApproverId] = useState(() => holder(role)?.id);
  const [idle, setIdle] = useState(false);
  const approver = staff.find(
    (person) => person.id === approverId && person.active && mayActAs(person.role, role),
  );
  if (approverId && !approver) setApproverId(undefined);
  const open = approver !== undefined && !idle;
  useIdleTimeout(PIN_FRESH_MINUTES, open, () => setIdle(true));

  return (
    <>
      {approver && (
        <View style={{ flex: 1, display: open ? 'flex' : 'none' }} onTouchStart={noteActivity}>
          <ApproverContext value={approver}>{children}</ApproverContext>
        </View>
      )}
      {!open && (
        <Screen title={PIN_TITLES[role]} onBack={onBack}>
          <Card grow style={{ width: 560, maxWidth: '100%', maxHeight: 760, alignSelf: 'center' }}>
            <PinPad
              role={role}
              onPass={({ id }) => {
                setApproverId(id);
                setIdle(false);
              }}
            />
          </Card>
        </Screen>
      )}
    </>
  );
}
