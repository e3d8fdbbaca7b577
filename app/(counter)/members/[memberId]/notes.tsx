import { Screen } from '@/components/layout/Screen';
import { WithPet } from '@/components/members/WithMember';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useCounter } from '@/contexts/counter';
import { petNotes, type ShopPet } from '@/domain/schemas/pet';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeave } from '@/hooks/useLeave';
import { useMemberWrites } from '@/hooks/useWrites';

function NotesForm({ pet: { id, name, warning, note } }: { pet: ShopPet }) {
  const { shop } = useCounter();
  const { updatePet } = useMemberWrites();
  const leave = useLeave();
  const form = useAppForm({ name: 'petNotes', subject: id, schema: petNotes, initial: { warning, note } });
  return (
    <Screen
      title={`Notes on ${name}`}
      {...form.screen}
      footer={
        <Button
          label="Save"
          grow={1}
          commits
          onPress={form.submit(
            ({ changes }) => updatePet(id, changes),
            () => leave(),
          )}
        />
      }
    >
      <Card>
        <Field
          form={form}
          name="warning"
          label="Warning, shown in the diary and at the till"
          placeholder="Nips near the paws"
          autoComplete="off"
        />
        <Field form={form} name="note" label="Handling and the cut" multiline autoComplete="off" />
        <Text
          quiet
        >{`Only this shop sees these.${shop.clinicalEnabled ? ' Health records belong under Clinical.' : ''}`}</Text>
      </Card>
    </Screen>
  );
}

export default function PetNotesScreen() {
  return <WithPet>{(pet) => <NotesForm pet={pet} />}</WithPet>;
}
