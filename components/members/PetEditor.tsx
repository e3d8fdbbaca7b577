import * as z from 'zod';
import { draftOf, petDraft } from '@/domain/pet-draft';
import type { Pet } from '@/domain/schemas/pet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Choice } from '../ui/Field';
import { Split } from '../ui/Flow';
import { Tick } from '../ui/Tick';
import { PetFields } from './PersonFields';

const schema = petDraft.extend({ gone: z.boolean() });

export function PetEditor({
  pet,
  onSave,
  onClose,
}: {
  pet?: Pet;
  onSave(body: z.output<typeof schema>): Promise<unknown>;
  onClose(): void;
}) {
  const form = useCheckedForm(schema, { ...draftOf(pet), gone: pet?.gone ?? false });
  const submit = form.submit((body) => onSave(body).then(() => onClose()));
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
