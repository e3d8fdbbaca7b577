import { router } from 'expo-router';
import { useFieldArray } from 'react-hook-form';
import { showToast } from '@/contexts/toast';
import { LIMITS } from '@/domain/limits';
import { draftOf, joinDraft } from '@/domain/pet-draft';
import type { ShopFront } from '@/domain/schemas/shop';
import { useAppForm } from '@/hooks/useAppForm';
import { useJoinWrites } from '@/hooks/useOwnCard';
import { attemptOf } from '@/services/ids';
import { brand } from '@/theme/tokens';
import { BrandScreen } from '../layout/BrandScreen';
import { ContactFields, PetFields } from '../members/PersonFields';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Choice } from '../ui/Field';
import { Text } from '../ui/Text';
import { Perks } from './Perks';
import { PermissionTicks } from './PermissionTicks';

export const JoinPitch = ({ shop }: { shop: ShopFront }) => (
  <>
    <Banner paw={{ size: 150, top: -14, right: -26 }} style={{ padding: 20, gap: 12 }}>
      <Text kind="display" color={brand.white}>
        Join for free
      </Text>
      <Perks discountPct={shop.memberDiscountPct} />
    </Banner>
    <Text
      quiet
    >{`Your contact details and pets go to ${shop.name}, for your bookings, stamps and reminders. Whoever scans your pet’s tag sees its name and the shop’s number, and nothing about you.`}</Text>
  </>
);

export function JoinForm({ shop, joinToken }: { shop: ShopFront; joinToken: string }) {
  const { joinShop } = useJoinWrites();
  const form = useAppForm({
    name: 'join',
    subject: shop.id,
    schema: joinDraft,
    initial: { name: '', phone: '', email: '', pets: [draftOf()], permissions: [] },
  });
  const pets = useFieldArray({ control: form.control, name: 'pets' });
  const submit = form.submit(
    ({ id, values: { pets: own, permissions, ...member } }) =>
      joinShop(null, { joinToken, member, pets: own, permissions, attempt: attemptOf(id) }),
    (open) => {
      if (!open) return;
      showToast('Welcome! Ask at the counter for your free tag.');
      router.replace('/card');
    },
  );
  return (
    <BrandScreen
      shop={shop}
      problem={form.screen.problem}
      footer={<Button label="Join" grow={1} onPress={submit} />}
    >
      <JoinPitch shop={shop} />
      <Card>
        <ContactFields form={form} own />
      </Card>
      {pets.fields.map(({ id }, index) => (
        <Card key={id}>
          <PetFields form={form} at={`pets.${index}.`} />
          {index > 0 && <Button look="quiet" label="Remove this pet" onPress={() => pets.remove(index)} />}
        </Card>
      ))}
      {pets.fields.length < LIMITS.petsPerMember && (
        <Button look="soft" icon="add" label="Another pet" onPress={() => pets.append(draftOf())} />
      )}
      <Choice form={form} name="permissions">
        {(field) => <PermissionTicks shop={shop} {...field} />}
      </Choice>
    </BrandScreen>
  );
}
