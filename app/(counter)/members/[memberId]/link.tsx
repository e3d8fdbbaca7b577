import { Screen } from '@/components/layout/Screen';
import { PhoneLink } from '@/components/members/PhoneLink';
import { WithMember } from '@/components/members/WithMember';

export default function LinkPhone() {
  return (
    <WithMember>
      {(member) => (
        <Screen title="Link phone">
          <PhoneLink member={member} />
        </Screen>
      )}
    </WithMember>
  );
}
