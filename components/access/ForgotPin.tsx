import * as z from 'zod';
import { useCounter } from '@/contexts/counter';
import { takeTill } from '@/contexts/session';
import { withoutId } from '@/domain/lists';
import { password } from '@/domain/schemas/fields';
import { useAppForm } from '@/hooks/useAppForm';
import { useStaffWrites } from '@/hooks/useWrites';
import { hashNewPin, unlockKeypads } from '@/services/pins';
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
  const { resetPin } = useStaffWrites();
  const form = useAppForm({ name: 'forgotPin', schema, initial: { id: '', password: '', pin: '' } });

  const submit = form.submit(
    async ({ values: { id, pin, ...proof } }) => {
      // The password is checked first, or "That PIN is taken" would let anyone guess PINs here.
      await resetPin(id, proof);
      return resetPin(id, { ...proof, pinHash: await hashNewPin(pin, withoutId(staff, id)) });
    },
    (person) => {
      unlockKeypads();
      takeTill(person);
    },
  );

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
