import { useContext } from 'react';
import { useCounter } from '@/contexts/counter';
import { ask } from '@/contexts/question';
import { ApproverContext, useSession } from '@/contexts/session';
import { minutesBetween } from '@/domain/calendar';
import { mayActAs, type Role, type Staff } from '@/domain/schemas/staff';
import { now } from '@/services/connection';

export const PIN_FRESH_MINUTES = 5;

export const PIN_TITLES: Record<Role, string> = {
  staff: 'Enter your PIN',
  owner: 'Owner’s PIN',
  clinician: 'Clinician’s or owner’s PIN',
};

export function useRole() {
  const { staff } = useCounter();
  const atTill = useSession((session) => session.atTill);
  const approver = useContext(ApproverContext);
  const me = staff.find(({ id, active }) => active && id === atTill?.staffId);

  /** Whoever may act in this role without a PIN: they opened this screen, or gave theirs at the till a moment ago. */
  function holder(role: Role) {
    const fresh =
      atTill && (role === 'staff' || Math.abs(minutesBetween(atTill.since, now())) < PIN_FRESH_MINUTES);
    return [approver, fresh ? me : undefined].find((person) => person && mayActAs(person.role, role));
  }

  return {
    me,
    holder,
    /** Who approves one action, after their PIN if it must be asked for. The till stays with whoever has it. */
    approve: async (role: Role, body?: string) =>
      holder(role) ?? ask<Staff>({ title: PIN_TITLES[role], body, pinOf: role }),
  };
}
