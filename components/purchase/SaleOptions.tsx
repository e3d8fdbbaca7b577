import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import * as z from 'zod';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { LIMITS } from '@/domain/limits';
import type { SaleChoice } from '@/domain/pricing';
import { petsAtHome } from '@/domain/sales';
import type { Member } from '@/domain/schemas/member';
import { plural } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { PackDays } from '../catalogue/PackDays';
import { PriceField, typedPrice } from '../catalogue/PriceField';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chips';
import { Dialog } from '../ui/Dialog';
import { Fill, Row } from '../ui/Flow';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

export type Options = Pick<SaleChoice, 'quantity' | 'packDays' | 'unitPriceCents'> & { petId?: string };

type Setter = { value?: number; onSet(value?: number): void };

function OtherPrice({ value, onSet }: Setter) {
  const form = useAppForm({
    name: 'otherPrice',
    schema: z.object(typedPrice(useCounter().shop.currency)),
    initial: { priceCents: '' },
  });
  const submit = form.submit(async ({ values }) => onSet(values.priceCents));
  return (
    <Dialog title="Other price" onClose={() => onSet(value)}>
      <PriceField form={form} autoFocus onSubmitEditing={submit} />
      <Text quiet>For one item, this sale only. The discount still comes off.</Text>
      <Button label="Use this price" commits onPress={submit} />
      {value !== undefined && (
        <Button look="plain" label="Use the usual price" commits onPress={() => onSet()} />
      )}
    </Dialog>
  );
}

function OtherPack({ value, onSet }: Setter) {
  const [days, setDays] = useState(value ?? 30);
  return (
    <Dialog title="How long will a pack last?" onClose={() => onSet(value)}>
      <PackDays value={days} onChange={setDays} />
      <Button label={`Use ${plural(days, 'day')}`} commits onPress={() => onSet(days)} />
      {value !== undefined && (
        <Button look="plain" label="Use the usual days" commits onPress={() => onSet()} />
      )}
    </Dialog>
  );
}

interface Props {
  member: Member;
  search: ReactNode;
  options: Options;
  onChange(options: Options): void;
}

/** All that is optional about a sale, set before the tile is tapped. */
export function SaleOptions({ member, search, options, onChange, children }: PropsWithChildren<Props>) {
  const { money } = useCounter();
  const { wide } = useLook();
  const [open, setOpen] = useState<'packDays' | 'unitPriceCents'>();
  const { petId, quantity = 1, packDays, unitPriceCents } = options;
  const pets = petsAtHome(member);

  function set(changes: Options) {
    onChange({ ...options, ...changes });
    setOpen(undefined);
  }

  const extra = (label: string, value: string | undefined, onPress: () => void) => (
    <Button
      look={value ? 'soft' : 'plain'}
      label={value ?? label}
      grow={wide ? undefined : 1}
      onPress={onPress}
    />
  );

  return (
    <Row wrap gap={12}>
      <Row wrap grow gap={12} role="radiogroup">
        {pets.length > 0 && <Text kind="label">For</Text>}
        {pets.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}

            chosen={id === petId || pets.length === 1}
            style={{ maxWidth: 280 }}
            onPress={() => set({ petId: id === petId ? undefined : id })}
          />
        ))}
      </Row>
      <Stepper
        label="Quantity"
        value={quantity}
        min={1}
        max={LIMITS.quantity}
        width={56}
        show={(count) => `× ${count}`}
        onChange={(value) => set({ quantity: value })}
      />
      <Row wrap gap={12} grow={!wide}>
        {extra('Pack days', packDays ? plural(packDays, 'day') : undefined, () => setOpen('packDays'))}
        {extra('Code', undefined, () => router.push({ pathname: '/redeem', params: { buyer: member.id } }))}
        {extra(
          'Other price',
          unitPriceCents === undefined ? undefined : `${money(unitPriceCents)} each`,
          () => setOpen('unitPriceCents'),
        )}
        {children}
      </Row>
      {search && <Fill style={{ minWidth: wide ? 380 : '100%' }}>{search}</Fill>}
      {open === 'packDays' && <OtherPack value={packDays} onSet={(days) => set({ packDays: days })} />}
      {open === 'unitPriceCents' && (
        <OtherPrice value={unitPriceCents} onSet={(cents) => set({ unitPriceCents: cents })} />
      )}
    </Row>
  );
}
