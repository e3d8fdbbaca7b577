import { ItemEditor } from '@/components/catalogue/ItemEditor';
import { PriceField, typedPrice } from '@/components/catalogue/PriceField';
import { Card } from '@/components/ui/Card';
import { Chips, optionsOf } from '@/components/ui/Chips';
import { Choice, Field } from '@/components/ui/Field';
import { Row, Split } from '@/components/ui/Flow';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { useCounter } from '@/contexts/counter';
import { LIMITS } from '@/domain/limits';
import { withoutId } from '@/domain/lists';
import { moneyText } from '@/domain/money';
import { BATH_KINDS, serviceFields, type ServiceKind } from '@/domain/schemas/catalogue';
import { KIND_WORDS, nameDuration, TENTH_IS_FREE } from '@/domain/wording';
import { useAppForm } from '@/hooks/useAppForm';
import { useEdited } from '@/hooks/useEdited';
import { useLeave } from '@/hooks/useLeave';
import { useCatalogueWrites } from '@/hooks/useWrites';

const KINDS = optionsOf(KIND_WORDS);
const BLANK = { name: '', kind: 'bath', durationMin: 45, priceCents: '', earnsStamp: true } as const;

export default function ServiceForm() {
  const {
    shop: { currency, petsAtOnce },
    services,
  } = useCounter();
  const item = useEdited(services);
  const writes = useCatalogueWrites();
  const leave = useLeave();
  const form = useAppForm({
    name: item ? 'service' : 'newService',
    subject: item?.id,
    schema: serviceFields.extend(typedPrice(currency)),
    initial: item
      ? { ...item, priceCents: moneyText(item.priceCents, currency) }
      : { ...BLANK, atOnce: petsAtOnce ?? 1 },
  });
  const submit = (archived?: boolean) =>
    form.submit(
      ({ id, values, changes }) =>
        item ? writes.update(item, { ...changes, archived }) : writes.addService({ id, ...values }),
      () => leave(),
    )();

  function setKind(kind: ServiceKind) {
    if (kind === form.getValues('kind')) return;
    form.setValue('kind', kind, { shouldDirty: true });
    form.setValue('earnsStamp', BATH_KINDS.includes(kind));
  }

  return (
    <ItemEditor
      itemType="service"
      item={item}
      onSave={submit}
      others={withoutId(services, item?.id ?? form.id)}
      typedName={() => form.getValues('name')}
      {...form.screen}
    >
      <Split>
        <Card grow style={{ gap: 24 }}>
          <Field form={form} name="name" label="Name" />
          <PriceField form={form} />
          <Choice form={form} name="durationMin" label="How long it takes">
            {(field) => (
              <Stepper
                {...field}
                label="Duration"
                min={5}
                max={1440}
                step={field.value < 60 ? 5 : 15}
                stepDown={field.value <= 60 ? 5 : 15}
                width={160}
                show={nameDuration}
              />
            )}
          </Choice>
        </Card>
        <Card grow style={{ gap: 24 }}>
          <Choice form={form} name="kind" label="Kind">
            {({ value }) => <Chips fill={2} options={KINDS} value={value} onChange={setKind} />}
          </Choice>
          <Choice form={form} name="earnsStamp">
            {(field) => <Tick {...field} label="Earns a stamp" hint={TENTH_IS_FREE} />}
          </Choice>
          <Choice form={form} name="atOnce">
            {(field) => (
              <Row spread wrap>
                <Text kind="label">Pets at once</Text>
                <Stepper {...field} label="Pets at once" min={1} max={LIMITS.atOnce} width={64} />
              </Row>
            )}
          </Choice>
        </Card>
      </Split>
    </ItemEditor>
  );
}
