import { useWatch } from 'react-hook-form';
import { ItemEditor } from '@/components/catalogue/ItemEditor';
import { PackDays } from '@/components/catalogue/PackDays';
import { PriceField, typedPrice } from '@/components/catalogue/PriceField';
import { Card } from '@/components/ui/Card';
import { Choice, Field } from '@/components/ui/Field';
import { Split } from '@/components/ui/Flow';
import { Tick } from '@/components/ui/Tick';
import { useCounter } from '@/contexts/counter';
import { barcode } from '@/domain/barcode';
import { withoutId } from '@/domain/lists';
import { moneyText } from '@/domain/money';
import { packDays, productFields } from '@/domain/schemas/catalogue';
import { useAppForm } from '@/hooks/useAppForm';
import { useEdited } from '@/hooks/useEdited';
import { useLeave } from '@/hooks/useLeave';
import { useCatalogueWrites } from '@/hooks/useWrites';

export default function ProductForm() {
  const { shop, products } = useCounter();
  const item = useEdited(products);
  const writes = useCatalogueWrites();
  const leave = useLeave();
  const form = useAppForm({
    name: item ? 'product' : 'newProduct',
    subject: item?.id,
    schema: productFields.extend({ ...typedPrice(shop.currency), defaultPackDays: packDays, barcode }),
    initial: {
      name: item?.name ?? '',
      priceCents: item ? moneyText(item.priceCents, shop.currency) : '',
      isFood: item?.isFood ?? false,
      barcode: item?.barcode ?? '',
      defaultPackDays: item?.defaultPackDays ?? 30,
    },
  });
  const isFood = useWatch({ control: form.control, name: 'isFood' });

  const submit = (archived?: boolean) =>
    form.submit(
      ({ id, values, changes }) => {
        const pack = { defaultPackDays: isFood ? values.defaultPackDays : null };
        return item
          ? writes.update(item, { ...changes, archived, ...('isFood' in changes && pack) })
          : writes.addProduct({ id, ...values, ...pack });
      },
      () => leave(),
    )();

  return (
    <ItemEditor
      itemType="product"
      item={item}
      onSave={submit}
      others={withoutId(products, item?.id ?? form.id)}
      typedName={() => form.getValues('name')}
      {...form.screen}
    >
      <Split>
        <Card grow style={{ gap: 24 }}>
          <Field form={form} name="name" label="Name" />
          <PriceField form={form} />
          <Field
            form={form}
            name="barcode"
            label="Barcode (optional)"
            placeholder="Scan it, or type it"
            autoCapitalize="none"
            keepsScans
          />
        </Card>
        <Card grow style={{ gap: 24 }}>
          <Choice form={form} name="isFood">
            {(field) => (
              <Tick {...field} label="This is pet food" hint="Reminds members before it runs out" />
            )}
          </Choice>
          {isFood && (
            <Choice form={form} name="defaultPackDays" label="A pack usually lasts">
              {(field) => <PackDays {...field} />}
            </Choice>
          )}
        </Card>
      </Split>
    </ItemEditor>
  );
}
