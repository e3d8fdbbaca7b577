import { useController, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { type Instant, later, plusMinutes, timeOf, toMinutes } from '@/domain/calendar';
import { formatMinutes, formatTime } from '@/domain/formats';
import { lineTotal } from '@/domain/money';
import { offerInput } from '@/domain/schemas/offer';
import { useMinute } from '@/hooks/useClock';
import { Notice } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Chip, Chips } from '../ui/Chips';
import { Choice, Field, type InForm } from '../ui/Field';
import { Column, Grid, Row, Split } from '../ui/Flow';
import { EmptyNotice } from '../ui/States';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

/** `endsAt` is in minutes past midnight, today. */
export const offerDraft = offerInput.omit({ expiresAt: true }).extend({ endsAt: z.number() });

type OfferForm = InForm<z.infer<typeof offerDraft>>;

export function OfferTerms({ form }: OfferForm) {
  const { shop, services, money } = useCounter();
  const [serviceId, pct] = useWatch({ control: form.control, name: ['serviceId', 'discountPct'] });
  const service = services.find(({ id }) => id === serviceId);
  const options = [
    ...services.filter(({ archived }) => !archived).map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'Any service' },
  ];
  return (
    <Split>
      <Card grow style={{ gap: 24, justifyContent: 'center' }}>
        <Field form={form} name="title" label="Title" placeholder="Rainy day bath" />
        <Choice form={form} name="serviceId" label="Service">
          {(field) => <Chips {...field} fill={2} options={options} />}
        </Choice>
      </Card>
      <Card grow style={{ justifyContent: 'center' }}>
        <Choice form={form} name="discountPct">
          {(field) => (
            <Column center gap={24}>
              <Text kind="heading">Discount</Text>
              <Stepper {...field} label="Discount" min={1} max={90} show={(value) => `${value}%`} />
              <Chips
                {...field}
                fill
                options={[15, 20, 30, 50].map((value) => ({ value, label: `${value}%` }))}
              />
              {service && (
                <Row wrap center>
                  <Text kind="figure">{money(lineTotal(service.priceCents, 1, pct))}</Text>
                  <Text kind="button" quiet struck>
                    {money(service.priceCents)}
                  </Text>
                </Row>
              )}
            </Column>
          )}
        </Choice>
        <Notice
          tone="gold"
          text={
            pct <= shop.memberDiscountPct &&
            `Members already save ${shop.memberDiscountPct}%, so this gives them nothing more.`
          }
        />
      </Card>
    </Split>
  );
}

export function OfferTimes({ form, free }: OfferForm & { free: Instant[] }) {
  const { shop } = useCounter();
  const { wide, narrow } = useLook();
  const now = plusMinutes(useMinute(), 1);
  const endsAt = useController({ control: form.control, name: 'endsAt' }).field;
  const endAfter = (slots: Instant[]) =>
    Math.ceil(toMinutes(timeOf(shop, slots.reduce(later, now))) / 15) * 15;
  const soonest = endAfter(useWatch({ control: form.control, name: 'slotTimes' }));
  if (free.length === 0)
    return (
      <EmptyNotice
        icon="time-outline"
        title="No free slots left today"
        body="Go back and try another service, or make the offer on the next open day."
      />
    );
  return (
    <>
      <Card style={{ paddingVertical: 12 }}>
        <Row spread wrap>
          <Text kind="label">The offer and its codes end at</Text>
          <Choice form={form} name="endsAt">
            {(field) => (
              <Stepper
                {...field}
                label="End time"
                min={soonest}
                max={24 * 60}
                step={15}
                width={176}
                show={(minutes) => formatMinutes(shop, minutes)}
              />
            )}
          </Choice>
        </Row>
      </Card>
      <Choice form={form} name="slotTimes" label="Today’s free slots">
        {({ value, onChange }) => (
          <Grid
            gap={8}
            columns={Math.floor((wide ? 8 : narrow ? 3 : 6) * (shop.formats.clock === 12 ? 0.75 : 1))}
          >
            {free.map((time) => (
              <Chip
                key={time}
                role="checkbox"
                tight
                label={formatTime(shop, time)}
                chosen={value.includes(time)}
                onPress={() => {
                  const slots = free.filter((each) => value.includes(each) !== (each === time));
                  onChange(slots);
                  endsAt.onChange(Math.max(endsAt.value, endAfter(slots)));
                }}
              />
            ))}
          </Grid>
        )}
      </Choice>
    </>
  );
}
