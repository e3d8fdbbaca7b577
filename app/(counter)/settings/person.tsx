import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod';
import { newPin, NewPinField } from '@/components/access/NewPinField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice, Field } from '@/components/ui/Field';
import { Column, Split } from '@/components/ui/Flow';
import { Tick } from '@/components/ui/Tick';
import { useCounter } from '@/contexts/counter';
import { staffApi } from '@/domain/endpoints/staff';
import { keepsRecords } from '@/domain/schemas/shop';
import { ROLES, staffInput } from '@/domain/schemas/staff';
import { ROLE_WORDS } from '@/domain/wording';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useLeave } from '@/hooks/useLeave';
import { useRemove } from '@/hooks/useRemove';
import { save } from '@/repositories/server';
import { hashNewPin } from '@/services/pins';

const keptOrNewPin = z.string().regex(/^(\d{4})?$/, 'Choose four digits, or none to keep the PIN');

export default function StaffForm() {
  const { shop, staff } = useCounter();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const person = staff.find((each) => each.id === id);
  const remove = useRemove(staffApi.remove);
  const schema = staffInput.omit({ pinHash: true }).extend({ pin: person?.active ? keptOrNewPin : newPin });
  const leave = useLeave();
  const form = useCheckedForm(schema, { name: person?.name ?? '', role: person?.role ?? 'staff', pin: '' });
  const roles = ROLES.filter(
    (role) => role !== 'clinician' || keepsRecords(shop.type) || role === person?.role,
  );

  const submit = form.submit(async ({ pin, ...fields }) => {
    const hashed = () =>
      hashNewPin(
        pin,
        staff.filter((each) => each !== person),
      );
    if (person)
      await save(staffApi.update, {
        params: { id: person.id },
        body: { ...fields, active: true, pinHash: pin ? await hashed() : undefined },
      });
    else await save(staffApi.create, { body: { ...fields, pinHash: await hashed() } });
    leave();
  });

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
            onPress={async () => (await remove(person.id, person.name)) && leave()}
          />
        )
      }
      footer={
        <Button label={person?.active === false ? 'Bring back' : 'Save'} grow={1} commits onPress={submit} />
      }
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
        <NewPinField form={form} label={person?.active ? 'New PIN (optional)' : 'Their PIN'} />
      </Split>
    </Screen>
  );
}
