import * as z from 'zod';
import { useCounter } from '@/contexts/counter';
import { staffApi } from '@/domain/endpoints/staff';
import { password } from '@/domain/schemas/fields';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { save, write } from '@/repositories/server';
import { takeTill } from '@/repositories/session';
import { hashNewPin } from '@/services/pins';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Choice } from '../ui/Field';
import { Split } from '../ui/Flow';
import { Text } from '../ui/Text';
import { newPin, NewPinField } from './NewPinField';
import { PasswordField } from './PasswordField';

const schema = z.object({ id: z.string().min(1, 'Choose whose PIN it is'), password, pin: newPin });

export function ForgotPin({ onBack }: { onBack(): void }) {
  const staff = useCounter().staff.filter(({ active }) => active);
  const form = useCheckedForm(schema, { id: '', password: '', pin: '' });

  const submit = form.submit(async ({ id, pin, ...proof }) => {
    // The password is tried first, with the PIN as it is. Otherwise "That PIN is taken" would let anyone guess PINs here.
    await write(staffApi.resetPin, {
      params: { id },
      body: { ...proof, pinHash: staff.find((each) => each.id === id)?.pinHash ?? '' },
    });
    await save(staffApi.resetPin, {
      params: { id },
      body: {
        ...proof,
        pinHash: await hashNewPin(
          pin,
          staff.filter((each) => each.id !== id),
        ),
      },
    });
    takeTill(id);
  });

  return (
    <Screen
      title="Forgot PIN"
      onBack={onBack}
      problem={form.screen.problem}
      footer={<Button label="Save new PIN" grow={1} onPress={submit} />}
    >
      <Split>
        <Card grow>
          <Choice form={form} name="id" label="Whose PIN?">
            {(field) => (
              <Chips {...field} options={staff.map(({ id, name }) => ({ value: id, label: name }))} />
            )}
          </Choice>
          <PasswordField form={form} label="Owner’s password" />
          <Text quiet>Ask the owner to type the password that they sign in with.</Text>
        </Card>
        <NewPinField form={form} label="New PIN" />
      </Split>
    </Screen>
  );
}
