import { useController } from 'react-hook-form';
import { currencySign } from '@/domain/formats';
import { type Regions, useRegions, useShop } from '@/hooks/useShop';
import { Card } from '../ui/Card';
import { Chips, optionsOf } from '../ui/Chips';
import { Choice, Labelled } from '../ui/Field';
import { Column, Split } from '../ui/Flow';
import { Loaded } from '../ui/States';
import { ChoiceRow } from './ChoiceRow';
import { currencyOfRegion } from './draft';
import type { ShopForm } from './ShopFields';
import { useDraftFormats } from './useDraftFormats';

const zoneName = (zone: string) => zone.replace(/_/g, ' ').split('/').reverse().join(', ');

function RegionRows({ form, regions: { countries, currencies }, settingUp }: Props & { regions: Regions }) {
  const { control } = form;
  const country = useController({ control, name: 'country' }).field;
  const timeZone = useController({ control, name: 'timeZone' }).field;
  const { field: currency, fieldState } = useController({ control, name: 'currency' });
  const formats = useDraftFormats(form);
  const fixed = useShop().data?.hasSales;
  const zonesOf = (code: string | null) => countries.find((each) => each.code === code)?.zones ?? [];
  const zones = zonesOf(country.value);

  function moveTo(code: string) {
    country.onChange(code);
    if (!settingUp) return;
    currency.onChange(currencyOfRegion(code));
    if (!zonesOf(code).some((zone) => zone.timeZone === timeZone.value))
      timeZone.onChange(zonesOf(code)[0]?.timeZone ?? timeZone.value);
  }

  return (
    <Column gap={12}>
      <ChoiceRow
        label="Country"
        icon="flag-outline"
        value={country.value}
        title={countries.find(({ code }) => code === country.value)?.name ?? 'Not chosen'}
        options={countries.map(({ code, name }) => ({ value: code, name }))}
        common={['GB', 'US', 'IE', 'CA', 'AU']}
        onChange={moveTo}
      />
      <ChoiceRow
        label="Time zone"
        icon="globe-outline"
        value={timeZone.value}
        title={zones.find((zone) => zone.timeZone === timeZone.value)?.name ?? zoneName(timeZone.value)}
        options={zones.map((zone) => ({
          value: zone.timeZone,
          name: `${zone.name} (${zoneName(zone.timeZone).split(',')[0]})`,
        }))}
        onChange={timeZone.onChange}
      />
      <Labelled error={fieldState.error?.message}>
        <ChoiceRow
          label={fixed ? 'Currency, fixed since the first sale' : 'Currency'}
          icon="cash-outline"
          value={currency.value}
          title={[...new Set([currencySign(currency.value), currency.value])].join(' ')}
          options={
            fixed ? [] : currencies.map(({ code, name }) => ({ value: code, name: `${name} (${code})` }))
          }
          common={['EUR', 'GBP', 'USD', 'CAD', 'AUD']}
          onChange={currency.onChange}
        />
      </Labelled>
      {!settingUp && (
        <Card>
          <Split>
            <Choice form={form} name="clock" label="Clock">
              {({ onChange }) => (
                <Chips
                  fill
                  value={formats.clock}
                  onChange={onChange}
                  options={[
                    { value: 24, label: '13:30' },
                    { value: 12, label: '1:30 PM' },
                  ]}
                />
              )}
            </Choice>
            <Choice form={form} name="weightUnit" label="Weight">
              {({ onChange }) => (
                <Chips
                  fill
                  value={formats.weightUnit}
                  onChange={onChange}
                  options={optionsOf({ kg: 'Kilograms', lb: 'Pounds' })}
                />
              )}
            </Choice>
          </Split>
        </Card>
      )}
    </Column>
  );
}

/** While `settingUp`, the country brings its time zone and currency with it. */
type Props = ShopForm & { settingUp?: boolean };

export function RegionFields(props: Props) {
  return <Loaded from={useRegions()}>{(regions) => <RegionRows {...props} regions={regions} />}</Loaded>;
}
