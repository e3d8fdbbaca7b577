import type { ReactNode } from 'react';
import { useCounter } from '@/contexts/counter';
import { ask, confirm } from '@/contexts/question';
import { showToast } from '@/contexts/toast';
import { changesSince } from '@/domain/changes';
import { formatMoney } from '@/domain/formats';
import { hoursChanges } from '@/domain/hours';
import { decimalsOf } from '@/domain/money';
import type { Hours } from '@/domain/schemas/shop';
import { plural } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeave } from '@/hooks/useLeave';
import { useShopWrites } from '@/hooks/useWrites';
import { useAffectedReview } from '../diary/useAffectedReview';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { logoImage, shopDraft } from './draft';
import type { ShopForm } from './ShopFields';

const MOST_LISTED = 4;

/** Edits part of the shop, asking first about whatever else the change would touch. */
export function ShopEditor({
  title,
  children,
}: {
  title: string;
  children(form: ShopForm['form']): ReactNode;
}) {
  const { shop, services, products, money } = useCounter();
  const writes = useShopWrites();
  const leave = useLeave();
  const form = useAppForm({
    name: 'shopSettings',
    subject: title,
    schema: shopDraft,
    initial: shopDraft.parse(shop),
  });

  const submit = (servicesAtOnce?: number) =>
    form.submit(
      async ({ changes: { logoUrl, hours, ...changes } }) => {
        if (logoUrl !== undefined) await writes.setLogo(logoImage(logoUrl));
        await writes.update({ ...changes, servicesAtOnce, hours: hours && changedHours(hours) });
      },
      () => {
        showToast(`${title} saved.`);
        leave();
      },
    )();
  const changedHours = (hours: Hours) =>
    hoursChanges(
      form.versions.map((version) => version.hours),
      hours,
    );
  const { review, reviewThenSave } = useAffectedReview(() => submit(), form.screen.problem);

  function confirmRounding(currency: string) {
    const factor = 10 ** (decimalsOf(currency) - decimalsOf(shop.currency));
    const rounded = [...services, ...products].filter(
      ({ priceCents }) => factor < 1 && priceCents % Math.round(1 / factor) !== 0,
    );
    const lines = rounded
      .slice(0, MOST_LISTED)
      .map(
        ({ name, priceCents }) =>
          `${name}: ${money(priceCents)} becomes ${formatMoney(Math.round(priceCents * factor), { ...shop, currency })}`,
      );
    if (rounded.length > MOST_LISTED) lines.push(`and ${rounded.length - MOST_LISTED} more`);
    return (
      rounded.length === 0 ||
      confirm(`${plural(rounded.length, 'price')} will be rounded`, lines.join('\n'), `Change to ${currency}`)
    );
  }

  async function save() {
    const { currency, petsAtOnce, hours } = changesSince(form.versions, form.getValues());
    if (currency && !(await confirmRounding(currency))) return;
    if (hours) return reviewThenSave({ hours: changedHours(hours) });
    if (!petsAtOnce || services.every(({ atOnce }) => atOnce === petsAtOnce)) return submit();
    const forAll = await ask({
      title: `${petsAtOnce} at once for every service?`,
      body: 'Each service also has its own limit, which you can change in Services.',
      answers: [
        { label: 'Yes, for every service', value: true },
        { label: 'Leave the services as they are', value: false, look: 'plain' },
      ],
    });
    if (forAll !== undefined) await submit(forAll ? petsAtOnce : undefined);
  }

  return (
    review ?? (
      <Screen title={title} {...form.screen} footer={<Button label="Save" grow={1} commits onPress={save} />}>
        {children(form)}
      </Screen>
    )
  );
}
