import { contact, type ContactInput, shopContact } from '@/domain/schemas/member';
import { useAppForm } from '@/hooks/useAppForm';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ContactFields } from './PersonFields';

interface Props {
  member: Required<ContactInput> & { id: string };
  own?: boolean;
  onSave(changes: Partial<ContactInput>): Promise<unknown>;
  onClose(): void;
}

export function ContactEditor({ member: { id, name, phone, email }, own, onSave, onClose }: Props) {
  const form = useAppForm({
    name: own ? 'ownContact' : 'contact',
    subject: id,
    schema: own && phone ? contact : shopContact,
    initial: { name, phone, email },
  });
  return (
    <Screen
      title="Edit details"
      onBack={onClose}
      {...form.screen}
      footer={
        <Button
          label="Save"
          grow={1}
          commits
          onPress={form.submit(
            ({ changes }) => onSave(changes),
            () => onClose(),
          )}
        />
      }
    >
      <Card>
        <ContactFields form={form} own={own} />
      </Card>
    </Screen>
  );
}
