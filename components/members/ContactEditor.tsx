import { contact, type ContactInput } from '@/domain/schemas/member';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ContactFields } from './PersonFields';

interface Props {
  member: Required<ContactInput>;
  own?: boolean;
  onSave(body: ContactInput): Promise<unknown>;
  onClose(): void;
}

export function ContactEditor({ member: { name, phone, email }, own, onSave, onClose }: Props) {
  const form = useCheckedForm(contact, { name, phone, email });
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
          onPress={form.submit((body) => onSave(body).then(() => onClose()))}
        />
      }
    >
      <Card>
        <ContactFields form={form} own={own} />
      </Card>
    </Screen>
  );
}
