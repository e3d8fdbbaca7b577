import { useState } from 'react';
import * as z from 'zod';
import { showToast } from '@/contexts/toast';
import { shopApi } from '@/domain/endpoints/shop';
import { staffInput } from '@/domain/schemas/staff';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { cache } from '@/repositories/cache';
import { signOut, write } from '@/repositories/server';
import { takeTill, useSession } from '@/repositories/session';
import { shopQuery, staffQuery } from '@/repositories/shop';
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
import { firstDraft, saveLogo, type ShopDraft, shopDraft, withoutStrayRecords } from './draft';
import { HoursFields } from './HoursFields';
import { RegionFields } from './RegionFields';
import { DiscountFields, IdentityFields, RecordFields } from './ShopFields';

const TITLES = ['Set up your shop', 'Opening hours', 'Time and money', 'Member discount', 'You, the owner'];

const ownerDraft = z.object({ name: staffInput.shape.name, pin: newPin });

async function openShop({ logoUrl, ...fields }: ShopDraft, { name, pin }: z.infer<typeof ownerDraft>) {
  await write(shopApi.create, { body: { ...fields, owner: { name, pinHash: await hashNewPin(pin, []) } } });
  useSession.setState({ firstRun: true });
  const [owner] = await cache.fetchQuery(staffQuery);
  if (owner) takeTill(owner.id);
  if (logoUrl)
    await saveLogo(logoUrl).catch(() =>
      showToast('The logo wasn’t saved. Add it again in Settings.', { kind: 'problem' }),
    );
  await cache.invalidateQueries(shopQuery);
}

export function Setup() {
  const [step, setStep] = useState(0);
  const form = useCheckedForm(shopDraft, useState(firstDraft)[0]);
  const owner = useCheckedForm(ownerDraft, { name: '', pin: '' });
  const last = step === TITLES.length - 1;
  const next = last
    ? owner.submit((person) => openShop(withoutStrayRecords(form.getValues()), person))
    : form.submit(async () => setStep(step + 1));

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
      problem={last && owner.screen.problem}
      footer={<Button label={last ? 'Create shop' : 'Next'} grow={1} onPress={next} />}
    >
      {step === 0 && <IdentityFields form={form} />}
      {step === 0 && <RecordFields form={form} />}
      {step === 1 && <HoursFields form={form} />}
      {step === 2 && <RegionFields form={form} />}
      {step === 3 && <DiscountFields form={form} />}
      {last && (
        <Split>
          <Card grow style={{ justifyContent: 'center' }}>
            <Field form={owner} name="name" label="Your name" autoCapitalize="words" />
            <Text quiet>
              Your PIN unlocks the counter and opens Settings. You can give each of your staff their own
              later.
            </Text>
          </Card>
          <NewPinField form={owner} label="Choose your PIN" />
        </Split>
      )}
    </Screen>
  );
}
