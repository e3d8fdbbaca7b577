import * as z from 'zod';
import { ask, confirm } from '@/contexts/question';
import type { Local } from '@/domain/formats';
import { withoutId } from '@/domain/lists';
import { draftOf, petDraft } from '@/domain/pet-draft';
import { petsAtHome } from '@/domain/sales';
import type { Pet, PetChanges, PetInput } from '@/domain/schemas/pet';
import { sameName } from '@/domain/search';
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
  shop: Local;
  memberId: string;
  pets: Pet[];
  pet?: Pet;
  /** On the member's own phone. */
  own?: boolean;
  onAdd(pet: PetInput & { id: string }): Promise<unknown>;
  onChange(id: string, changes: PetChanges): Promise<unknown>;
  onRemove(pet: Pet): Promise<unknown>;
  onClose(): void;
}

export function PetEditor({ shop, memberId, pets, pet, own, onAdd, onChange, onRemove, onClose }: Props) {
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

  async function save() {
    const name = form.getValues('name').trim();
    const twin =
      name !== pet?.name &&
      petsAtHome({ pets: withoutId(pets, pet?.id ?? form.id) }).find((each) => sameName(each, { name }));
    const question = {
      title: `A second ${name}?`,
      body: `There is already a ${name} on this card.`,
      answers: [{ label: 'Yes, it is another pet', value: true }],
    };
    if (!twin || (await ask(question))) await submit();
  }

  async function remove(unused: Pet) {
    if (
      !(await confirm(
        `Delete ${unused.name}?`,
        'This is for a pet that was added by mistake. Its tag stops working.',
        'Delete',
      ))
    )
      return;
    await onRemove(unused);
    form.discard();
    onClose();
  }

  return (
    <Screen
      actions={
        pet && (
          <Button
            look="warning"
            icon="trash-outline"
            iconOnly={own}
            label="Delete"
            onPress={() => remove(pet)}
          />
        )
      }
      title={pet ? `Edit ${pet.name}` : 'Add a pet'}
      onBack={onClose}
      {...form.screen}
      footer={<Button label="Save" grow={1} commits onPress={save} />}
    >
      <Split shares={[5, 3]}>
        <Card>
          <PetFields dateOrder={shop.formats.dateOrder} form={form} />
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
