import { useWatch } from 'react-hook-form';
import { RoleGate } from '@/components/access/RoleGate';
import { Screen } from '@/components/layout/Screen';
import { WithMember } from '@/components/members/WithMember';
import { StampPanel } from '@/components/stamps/StampPanel';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Choice, Field } from '@/components/ui/Field';
import { Split } from '@/components/ui/Flow';
import { Stepper } from '@/components/ui/Stepper';
import { type Member, stampAdjustment } from '@/domain/schemas/member';
import { addStamps, stampsOn } from '@/domain/stamps';
import { firstName } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeave } from '@/hooks/useLeave';
import { useMemberWrites } from '@/hooks/useWrites';

const REASONS = ['Paper card', 'Mistake', 'Goodwill'].map((value) => ({ value, label: value }));

function Adjustment({ member: { id, name, stampCard } }: { member: Member }) {
  const leave = useLeave();
  const { adjustStamps } = useMemberWrites();
  const form = useAppForm({
    name: 'stamps',
    subject: id,
    schema: stampAdjustment,
    initial: { stamps: 0, reason: '' },
  });
  const stamps = useWatch({ control: form.control, name: 'stamps' });
  const submit = form.submit(
    (entry) => adjustStamps(id, { id: entry.id, ...entry.values }),
    () => leave(),
  );
  return (
    <Screen
      title={`Adjust ${firstName(name)}’s stamps`}
      {...form.screen}
      footer={<Button label="Save" grow={1} commits onPress={submit} />}
    >
      <Split>
        <Card grow style={{ justifyContent: 'center', gap: 24 }}>
          <Choice form={form} name="stamps" label="Add or remove">
            {(field) => (
              <Stepper
                {...field}
                label="Stamps"
                min={-Math.min(100, stampsOn(stampCard))}
                max={100}
                show={(count) => (count > 0 ? `+${count}` : String(count))}
              />
            )}
          </Choice>
          <Field form={form} name="reason" label="Reason" />
          <Chips
            fill
            options={REASONS}
            value={undefined}
            onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
          />
        </Card>
        <StampPanel card={addStamps(stampCard, stamps)} />
      </Split>
    </Screen>
  );
}

export default function AdjustStamps() {
  return (
    <RoleGate role="owner">
      <WithMember>{(member) => <Adjustment member={member} />}</WithMember>
    </RoleGate>
  );
}
