import { RoleGate } from '@/components/access/RoleGate';
import { ShopEditor } from '@/components/shop/ShopEditor';
import { DiscountFields } from '@/components/shop/ShopFields';
import { useCounter } from '@/contexts/counter';

export default function MemberDiscount() {
  const sample = useCounter().services.find(({ archived }) => !archived);
  return (
    <RoleGate role="owner">
      <ShopEditor title="Member discount">
        {(form) => <DiscountFields form={form} sample={sample} />}
      </ShopEditor>
    </RoleGate>
  );
}
