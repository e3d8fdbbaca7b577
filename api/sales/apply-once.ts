import type { StaffCaller } from '../http/route';
import type { MemberView } from '../members/view';

/** Applies a queued write once. A repeat changes nothing and gets the records as they now stand. */
export async function applyOnce<Outcome extends { member: MemberView }>(
  context: StaffCaller,
  id: string,
  steps: {
    apply(): Promise<Outcome>;
    reread(id: string): Promise<Outcome>;
    /** Set when `apply` itself recognises a repeat, so that the key need not be stored. */
    repeatable?: boolean;
  },
) {
  let applied: Outcome | undefined;
  const apply = async () => {
    applied = await steps.apply();
    return id;
  };
  const recordId = await (steps.repeatable ? apply() : context.once(apply));
  const { member, ...records } = applied ?? (await steps.reread(recordId));
  return { ...records, stampCard: member.stampCard, member: member.active ? member : null };
}
