import * as z from 'zod';
import { draftOf, petDraft } from '@/domain/pet-draft';
import type { Pet, PetChanges, PetInput } from '@/domain/schemas/pet';
import { useAppForm } from '@/hooks/useAppForm';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Choice } from '../ui/Field';
import { Split } from '../ui/Flow';
import { Tick } from '../ui/Tick';
import { PetFields } from './PersonFields';

const schema = petDraft.extend({ gone: z.boolean() });

interface Props {
  memberId: string;
  pet?: Pet;
  /** On the member's own phone. */
  own?: boolean;
  onAdd(pet: PetInput & { id: string }): Promise<unknown>;
  onChange(id: string, changes: PetChanges): Promise<unknown>;
  onClose(): void;
}

export function PetEditor({ memberId, pet, own, onAdd, onChange, onClose }: Props) {
  const form = useAppForm({
    name: pet ? (own ? 'ownPet' : 'pet') : own ? 'ownNewPet' : 'newPet',
    subject: pet?.id ?? memberId,
    schema,
    initial: { ...draftOf(pet), gone: pet?.gone ?? false },
  });
  const submit = form.submit(
    ({ id, values, changes }) => (pet ? onChange(pet.id, changes) : onAdd({ id, ...values })),
    () => onClose(),
  );
  return (
    <Screen
      title={pet ? `Edit ${pet.name}` : 'Add a pet'}
      onBack={onClose}
      {...form.screen}
      footer={<Button label="Save" grow={1} commits onPress={submit} />}
    >
      <Split shares={[5, 3]}>
        <Card>
          <PetFields form={form} />
        </Card>
        {pet && (
          <Choice form={form} name="gone">
            {(field) => (
              <Tick {...field} label="No longer with this owner" hint="Ends reminders and future bookings" />
            )}
          </Choice>
        )}
      </Split>
    </Screen>
  );
}
