import { useState } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { takeTill, useSession } from '@/contexts/session';
import { isRefusal, Refusal } from '@/domain/refusal';
import { staffInput } from '@/domain/schemas/staff';
import { useAppForm } from '@/hooks/useAppForm';
import { useSessionActions } from '@/hooks/useSignIn';
import { useShopWrites } from '@/hooks/useWrites';
import { hashNewPin } from '@/services/pins';
import { newPin, NewPinField } from '../access/NewPinField';
import { Screen } from '../layout/Screen';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Split } from '../ui/Flow';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { DiaryFields } from './DiaryFields';
import { firstDraft, logoImage, shopDraft, withoutStrayRecords } from './draft';
import { HoursFields } from './HoursFields';
import { RegionFields } from './RegionFields';
import { DiscountFields, IdentityFields, ReachFields, RecordFields, type ShopForm } from './ShopFields';

const TITLES = [
  'Set up your shop',
  'Where you are',
  'Opening hours',
  'The diary',
  'Member discount',
  'You, the owner',
];

const schema = shopDraft.extend({ step: z.number(), ownerName: staffInput.shape.name, pin: newPin });

export function Setup() {
  const { setUp } = useShopWrites();
  const { signOut } = useSessionActions();
  const whole = useAppForm({
    name: 'shopSetup',
    schema,
    initial: { ...useState(firstDraft)[0], step: 0, ownerName: '', pin: '' },
  });
  // Its steps are the same fields that Settings shows, which know nothing of the owner.
  const form = whole as unknown as ShopForm['form'];
  const { value: step, onChange: setStep } = useController({ control: whole.control, name: 'step' }).field;
  const last = step === TITLES.length - 1;

  const createShop = whole.submit(
    async ({ id, values: { ownerName, pin, ...draft } }) => {
      const { logoUrl, ...fields } = withoutStrayRecords(draft);
      useSession.setState({ setup: 'saving' });
      return setUp({
        ...fields,
        id,
        logo: logoImage(logoUrl),
        owner: { name: ownerName, pinHash: await hashNewPin(pin, []) },
      }).catch((error) => {
        if (isRefusal(error, 'shop_exists')) useSession.setState({ setup: null });
        // Its field may be on an earlier step, so the message goes by the button.
        throw error instanceof Refusal ? new Refusal(error.status, error.code, error.message) : error;
      });
    },
    ([owner]) => {
      if (owner) takeTill(owner);
      useSession.setState({ setup: 'services' });
    },
  );
  const next = last
    ? createShop
    : async () => (await whole.trigger(shopDraft.keyof().options)) && setStep(step + 1);

  return (
    <Screen
      key={step}
      title={TITLES[step] ?? ''}
      lead={step === 0 ? <Logo size={72} /> : undefined}
      onBack={() => setStep(step - 1)}
      actions={
        <>
          <Badge tone="blue" label={`Step ${step + 1} of ${TITLES.length}`} />
          {step === 0 && <Button look="quiet" label="Sign out" onPress={signOut} />}
        </>
      }
      problem={last && whole.screen.problem}
      footer={<Button label={last ? 'Create shop' : 'Next'} grow={1} commits onPress={next} />}
    >
      {step === 0 && <IdentityFields form={form} />}
      {step === 0 && <RecordFields form={form} />}
      {step === 1 && <ReachFields form={form} />}
      {step === 1 && <RegionFields form={form} settingUp />}
      {step === 2 && <HoursFields form={form} />}
      {step === 3 && <DiaryFields form={form} />}
      {step === 4 && <DiscountFields form={form} />}
      {last && (
        <Split>
          <Card grow style={{ justifyContent: 'center' }}>
            <Field form={whole} name="ownerName" label="Your name" autoCapitalize="words" />
            <Text quiet>
              Your PIN unlocks the counter and opens Settings. You can give each of your staff their own
              later.
            </Text>
          </Card>
          <NewPinField form={whole} label="Choose your PIN" />
        </Split>
      )}
    </Screen>
  );
}
