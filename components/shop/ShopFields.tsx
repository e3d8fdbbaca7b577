import { useWatch } from 'react-hook-form';
import { useLook } from '@/contexts/look';
import { keepsRecords } from '@/domain/schemas/shop';
import { plural } from '@/domain/wording';
import { pickLogo } from '@/services/logo';
import { DiscountSample } from '../offers/DiscountSample';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips, optionsOf } from '../ui/Chips';
import { Choice, Field, type InForm } from '../ui/Field';
import { Column, Grid, Row, Split } from '../ui/Flow';
import { IconSquare } from '../ui/Icon';
import { Logo } from '../ui/Logo';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Tick';
import { NEW_LOGO, type ShopDraft } from './draft';
import { useDraftFormats } from './useDraftFormats';

// The parts of the shop's form. Setup shows them in turn, and Settings one to a tile.

export type ShopForm = InForm<ShopDraft>;

const TYPES = optionsOf({
  pet_shop: 'Pet shop',
  groomer: 'Groomer',
  clinic: 'Clinic',
  hotel: 'Hotel',
  daycare: 'Daycare',
});

export const IdentityFields = ({ form }: ShopForm) => (
  <Split shares={[2, 1]}>
    <Card grow style={{ gap: 24, justifyContent: 'center' }}>
      <Field form={form} name="name" label="Shop name" autoCapitalize="words" />
      <Choice form={form} name="type" label="Type of shop">
        {(field) => <Chips {...field} fill={3} options={TYPES} />}
      </Choice>
    </Card>
    <Card grow center>
      <Choice form={form} name="logoUrl">
        {({ value, onChange }) => (
          <Column center>
            <Logo url={value} size={168} />
            <Text quiet center>
              Members see your logo when they join.
            </Text>
            <Row gap={8} wrap center>
              <Button
                look="soft"
                icon="image-outline"
                label="Choose logo"
                onPress={() => pickLogo().then((png) => png && onChange(NEW_LOGO + png))}
              />
              {value && <Button look="plain" label="Remove" onPress={() => onChange(null)} />}
            </Row>
          </Column>
        )}
      </Choice>
    </Card>
  </Split>
);

export const ReachFields = ({ form }: ShopForm) => (
  <Card>
    <Split shares={[2, 3]}>
      <Field form={form} name="phone" label="Shop’s phone" inputMode="tel" />
      <Field form={form} name="address" label="Address" autoCapitalize="words" />
    </Split>
    <Text quiet>Members see both on their card. The number goes on every pet tag.</Text>
  </Card>
);

export function RecordFields({ form }: ShopForm) {
  const { wide } = useLook();
  if (!keepsRecords(useWatch({ control: form.control, name: 'type' }))) return null;
  return (
    <Grid columns={wide ? 2 : 1}>
      <Choice form={form} name="clinicalEnabled">
        {(field) => <Tick {...field} label="Clinical records" hint="Notes and weights" />}
      </Choice>
      <Choice form={form} name="custodyEnabled">
        {(field) => <Tick {...field} label="Custody records" hint="Check-ins and check-outs" />}
      </Choice>
    </Grid>
  );
}

export function DiscountFields({
  form,
  sample,
}: ShopForm & { sample?: { name: string; priceCents: number } }) {
  const [pct, currency] = useWatch({ control: form.control, name: ['memberDiscountPct', 'currency'] });
  const formats = useDraftFormats(form);
  return (
    <Split>
      <Card grow center>
        <Choice form={form} name="memberDiscountPct">
          {(field) => (
            <Column center gap={32}>
              <Text kind="heading" center>
                What members always save
              </Text>
              <Stepper {...field} label="Member discount" min={0} max={50} show={(value) => `${value}%`} />
              <Chips
                {...field}
                fill
                options={[0, 5, 10, 20].map((value) => ({ value, label: `${value}%` }))}
              />
              <Text quiet center>
                It comes off every sale by itself. With an offer, the larger discount applies.
              </Text>
            </Column>
          )}
        </Choice>
      </Card>
      <DiscountSample pct={pct} shop={{ currency, formats }} sample={sample} />
    </Split>
  );
}

export const ReminderFields = ({ form }: ShopForm) => (
  <Split>
    <Card grow center>
      <IconSquare name="water-outline" tone="blue" size={112} />
      <Text kind="title">Bath reminder</Text>
      <Choice form={form} name="bathIntervalDays">
        {(field) => (
          <Column center>
            <Stepper
              {...field}
              label="Days between baths"
              min={1}
              max={365}
              width={150}
              show={(days) => plural(days, 'day')}
            />
            <Chips {...field} options={[14, 30, 60, 90].map((value) => ({ value, label: String(value) }))} />
          </Column>
        )}
      </Choice>
      <Text quiet center>
        Counted from a pet’s last bath or groom. A new booking holds it back.
      </Text>
    </Card>
    <Card grow center>
      <IconSquare name="bone" tone="green" size={112} />
      <Text kind="title">Food reminder</Text>
      <Text quiet center>
        Due 5 days before a pack runs out. Each food’s days are set in Services and products.
      </Text>
    </Card>
  </Split>
);
