import { type PropsWithChildren, useState } from 'react';
import { mayActAs, type Role } from '@/domain/schemas/staff';
import { PIN_TITLES, useRole } from '@/hooks/useRole';
import { Screen } from '../layout/Screen';
import { Card } from '../ui/Card';
import { PinPad } from './PinPad';

/** Asks for a PIN on the way in, unless someone with the role gave theirs in the last five minutes. */
export function RoleGate({ role, children }: PropsWithChildren<{ role: Role }>) {
  const { me, holds } = useRole();
  const [passed, setPassed] = useState(() => holds(role));
  if (passed && me && mayActAs(me.role, role)) return children;
  return (
    <Screen title={PIN_TITLES[role]}>
      <Card grow style={{ width: 560, maxWidth: '100%', maxHeight: 760, alignSelf: 'center' }}>
        <PinPad role={role} onPass={() => setPassed(true)} />
      </Card>
    </Screen>
  );
}
