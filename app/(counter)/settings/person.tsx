import { useState } from 'react';
import * as z from 'zod';
import { newPin, NewPinField } from '@/components/access/NewPinField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice, Field } from '@/components/ui/Field';
import { Column, Split } from '@/components/ui/Flow';
import { Tick } from '@/components/ui/Tick';
import { useCounter } from '@/contexts/counter';
import { withoutId } from '@/domain/lists';
import { keepsRecords } from '@/domain/schemas/shop';
import { ROLES, staffInput } from '@/domain/schemas/staff';
import { ROLE_WORDS } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useEdited } from '@/hooks/useEdited';
import { useLeave } from '@/hooks/useLeave';
import { useRemove } from '@/hooks/useRemove';
import { useStaffWrites } from '@/hooks/useWrites';
import { hashNewPin } from '@/services/pins';

const keptOrNewPin = z.string().regex(/^(\d{4})?$/, 'Choose four digits, or none to keep the PIN');

export default function StaffForm() {
  const { shop, staff } = useCounter();
  const person = useEdited(staff);
  const [bringingBack] = useState(person?.active === false);
  const writes = useStaffWrites();
  const remove = useRemove();
  const keepsPin = person && !bringingBack;
  const schema = staffInput.omit({ pinHash: true }).extend({ pin: keepsPin ? keptOrNewPin : newPin });
  const leave = useLeave();
  const form = useAppForm({
    name: person ? 'staff' : 'newStaff',
    subject: person?.id,
    schema,
    initial: { name: person?.name ?? '', role: person?.role ?? 'staff', pin: '' },
  });
  const roles = ROLES.filter(
    (role) => role !== 'clinician' || keepsRecords(shop.type) || role === person?.role,
  );

  const submit = form.submit(
    async ({ id, values: { pin, ...fields }, changes: { name, role } }) => {
      const hashed = () => hashNewPin(pin, withoutId(staff, person?.id ?? id));
      if (person)
        await writes.update(person.id, {
          name,
          role,
          active: bringingBack || undefined,
          pinHash: pin ? await hashed() : undefined,
        });
      else await writes.add({ id, ...fields, pinHash: await hashed() });
    },
    () => leave(),
  );

  return (
    <Screen
      title={person ? person.name : 'Add staff'}
      {...form.screen}
      actions={
        person?.active && (
          <Button
            look="warning"
            icon="trash-outline"
            label="Delete"
            onPress={async () => (await remove.person(person)) && leave()}
          />
        )
      }
      footer={<Button label={bringingBack ? 'Bring back' : 'Save'} grow={1} commits onPress={submit} />}
    >
      <Split>
        <Card grow>
          <Field form={form} name="name" label="Name" autoCapitalize="words" />
          <Choice form={form} name="role" label="Role">
            {({ value, onChange }) => (
              <Column gap={8} role="radiogroup">
                {roles.map((role) => (
                  <Tick
                    key={role}
                    role="radio"
                    {...ROLE_WORDS[role]}
                    value={role === value}
                    onChange={() => onChange(role)}
                  />
                ))}
              </Column>
            )}
          </Choice>
        </Card>
        <NewPinField form={form} label={keepsPin ? 'New PIN (optional)' : 'Their PIN'} />
      </Split>
    </Screen>
  );
}
