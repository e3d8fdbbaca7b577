import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { takeTill } from '@/contexts/session';
import {
  counterConsent,
  isWithdrawnOnPhone,
  type Permission,
  type Scope,
  scopesOf,
} from '@/domain/schemas/permission';
import type { Pet } from '@/domain/schemas/pet';
import { recordsPromise, SCOPE_WORDS } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useRecordWrites } from '@/hooks/useWrites';
import { PinPad } from '../access/PinPad';
import { Screen } from '../layout/Screen';
import { SignInLayout } from '../layout/SignInLayout';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Choice, Field } from '../ui/Field';
import { Split } from '../ui/Flow';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Tick';

/** The tablet in the hands of a pet's owner. It shows nobody else's details, and only a staff PIN leads out. */
export function OwnerConsent({ pet, permissions }: { pet: Pet; permissions: Permission[] }) {
  const { shop } = useCounter();
  const { recordConsent } = useRecordWrites();
  const [stage, setStage] = useState<'answering' | 'leaving' | 'saved'>('answering');
  const held = (scope: Scope) => permissions.find((each) => each.scope === scope);
  const form = useAppForm({
    name: 'consent',
    subject: pet.id,
    schema: counterConsent,
    initial: {
      clinical: Boolean(held('clinical')?.granted),
      custody: Boolean(held('custody')?.granted),
      signedBy: '',
    },
  });
  const submit = form.submit(
    ({ values: { signedBy }, changes }) => recordConsent(pet.id, { ...changes, signedBy }),
    () => setStage('saved'),
  );

  if (stage !== 'answering')
    return (
      <SignInLayout
        name={stage === 'saved' ? 'Thank you' : shop.name}
        logoUrl={shop.logoUrl}
        motto="Please hand the tablet back."
      >
        <Text kind="title" role="heading" aria-level={1} center>
          Staff PIN
        </Text>
        <PinPad
          onPass={(person) => {
            form.discard();
            takeTill(person);
          }}
        />
        {stage === 'leaving' && <Button look="quiet" label="Go back" onPress={() => setStage('answering')} />}
      </SignInLayout>
    );

  return (
    <Screen
      title={`${pet.name}’s records`}
      lead={<Logo url={shop.logoUrl} size={72} />}
      problem={form.screen.problem}
      actions={<Button look="quiet" label="Not now" onPress={() => setStage('leaving')} />}
      footer={<Button label="Save my answer" size="large" grow={1} commits onPress={submit} />}
    >
      <Split>
        <Card grow style={{ justifyContent: 'center' }}>
          <Text kind="heading">Tick what you allow</Text>
          {scopesOf(shop).map((scope) =>
            isWithdrawnOnPhone(held(scope)) ? (
              <Notice
                key={scope}
                tone="gold"
                icon="lock-closed-outline"
                text={`You withdrew ${scope} records on your phone, so they can be allowed only there.`}
              />
            ) : (
              <Choice key={scope} form={form} name={scope}>
                {({ value = false, onChange }) => (
                  <Tick {...SCOPE_WORDS[scope]} value={value} onChange={onChange} />
                )}
              </Choice>
            ),
          )}
        </Card>
        <Card grow style={{ justifyContent: 'center' }}>
          <Text>{recordsPromise(shop.name)}</Text>
          <Text quiet>To change your answer later, ask at the counter.</Text>
          <Field form={form} name="signedBy" label="Your name" autoCapitalize="words" autoComplete="off" />
        </Card>
      </Split>
    </Screen>
  );
}
