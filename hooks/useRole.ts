import { useCounter } from '@/contexts/counter';
import { ask } from '@/contexts/question';
import { minutesBetween } from '@/domain/calendar';
import { mayActAs, type Role } from '@/domain/schemas/staff';
import { useSession } from '@/repositories/session';
import { now } from '@/services/connection';

const PIN_FRESH_MINUTES = 5;

export const PIN_TITLES: Record<Role, string> = {
  staff: 'Enter your PIN',
  owner: 'Owner’s PIN',
  clinician: 'Clinician’s or owner’s PIN',
};

export function useRole() {
  const { staff } = useCounter();
  const atTill = useSession((session) => session.atTill);
  const me = staff.find(({ id, active }) => active && id === atTill?.staffId);

  /** Whether whoever is at the till has the role, and gave their PIN recently enough to use it. */
  const holds = (role: Role) =>
    Boolean(
      me &&
      atTill &&
      mayActAs(me.role, role) &&
      (role === 'staff' || Math.abs(minutesBetween(atTill.since, now())) < PIN_FRESH_MINUTES),
    );

  return {
    me,
    holds,
    /** Asks for a PIN if it must. Whoever gives it takes over the till. */
    obtain: async (role: Role) => holds(role) || Boolean(await ask({ title: PIN_TITLES[role], pinOf: role })),
  };
}
