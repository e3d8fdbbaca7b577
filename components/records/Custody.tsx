import { useState } from 'react';
import * as z from 'zod';
import { useCounter } from '@/contexts/counter';
import type { Pet } from '@/domain/schemas/pet';
import { custodyInput, type CustodyKind } from '@/domain/schemas/record';
import { nameMoment } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useCustody } from '@/hooks/useRecord';
import { useRecordWrites } from '@/hooks/useWrites';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { IconSquare } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { EmptyNotice, Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { PetProfile, type Profile } from './PetProfile';

const KINDS = {
  check_in: { label: 'Check in', past: 'Checked in', icon: 'log-in-outline', tone: 'green', look: 'done' },
  check_out: { label: 'Check out', past: 'Checked out', icon: 'log-out-outline', tone: 'blue', look: 'main' },
} as const;

const schema = z.object({ note: custodyInput.shape.note });

function Handover({ pet, kind, onClose }: { pet: Pet; kind: CustodyKind; onClose(): void }) {
  const { addCustody } = useRecordWrites();
  const form = useAppForm({ name: 'custody', subject: `${pet.id} ${kind}`, schema, initial: { note: '' } });
  const submit = form.submit(({ id, values }) => addCustody(pet.id, { id, kind, ...values }), onClose);
  const { label, icon, look } = KINDS[kind];
  return (
    <Dialog
      title={`${label} ${pet.name}`}
      problem={form.screen.problem}
      onClose={() => {
        form.discard();
        onClose();
      }}
    >
      <Field
        form={form}
        name="note"
        label="Note (optional)"
        autoComplete="off"
        placeholder={kind === 'check_in' ? 'What came with them' : 'Who collected them'}
      />

      <Button look={look} icon={icon} label={label} size="large" commits onPress={submit} />
    </Dialog>
  );
}

export function Custody(profile: Profile) {
  const { shop, today } = useCounter();
  const { pet } = profile;
  const custody = useCustody(pet.id);
  const [recording, setRecording] = useState<CustodyKind>();
  const footer = custody.data?.allowed.map((kind, index) => (
    <Button
      key={kind}
      label={KINDS[kind].label}
      icon={KINDS[kind].icon}
      look={index ? 'plain' : KINDS[kind].look}
      size="large"
      grow={index ? 1 : 3}
      onPress={() => setRecording(kind)}
    />
  ));

  return (
    <>
      <PetProfile {...profile} footer={footer}>
        <Loaded from={custody}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyNotice
                icon="home-outline"
                tone="green"
                title="No stays yet"
                body={`Check ${pet.name} in on arrival.`}
              />
            ) : (
              items.map(({ id, kind, at, staffName, note }) => (
                <ListRow
                  key={id}
                  title={KINDS[kind].past}
                  detail={`${nameMoment(shop, at, today)} · ${staffName}`}
                  lead={<IconSquare name={KINDS[kind].icon} tone={KINDS[kind].tone} />}
                  below={note !== null && <Text>{note}</Text>}
                />
              ))
            )
          }
        </Loaded>
      </PetProfile>
      {recording && <Handover pet={pet} kind={recording} onClose={() => setRecording(undefined)} />}
    </>
  );
}
