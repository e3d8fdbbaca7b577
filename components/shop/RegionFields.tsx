import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { toTime } from '@/domain/calendar';
import { currencySign } from '@/domain/money';
import { searchByName } from '@/domain/search';
import { type Regions, useRegions } from '@/hooks/useShop';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Dialog } from '../ui/Dialog';
import { Choice } from '../ui/Field';
import { IconSquare } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { SearchBox } from '../ui/TextBox';
import type { ShopForm } from './ShopFields';

const zoneName = (zone: string) => zone.replace(/_/g, ' ').split('/').reverse().join(', ');

const SETTINGS = {
  timeZone: {
    label: 'Time zone',
    icon: 'globe-outline',
    prompt: 'Your capital or a big city',
    common: ['Europe/London', 'Europe/Paris', 'America/New_York', 'America/Los_Angeles', 'Australia/Sydney'],
    show: zoneName,
    all: ({ timeZones }: Regions) => timeZones.map((value) => ({ value, name: zoneName(value) })),
  },
  currency: {
    label: 'Currency',
    icon: 'cash-outline',
    prompt: 'Its name or code',
    common: ['EUR', 'GBP', 'USD', 'CAD', 'AUD'],
    show: (code: string) => [...new Set([currencySign(code), code])].join(' '),
    all: ({ currencies }: Regions) =>
      currencies.map(({ code, name }) => ({ value: code, name: `${name} (${code})` })),
  },
} as const;

type Setting = (typeof SETTINGS)[keyof typeof SETTINGS];

function Finder({ setting, onPick }: { setting: Setting; onPick(value: string): void }) {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchBox label={setting.prompt} value={query} onChangeText={setQuery} />
      <Loaded from={useRegions()}>
        {(regions) => {
          const all = setting.all(regions);
          const shown = query.trim()
            ? searchByName(all, query).slice(0, 5)
            : all.filter(({ value }) => setting.common.some((each) => each === value));
          if (shown.length === 0)
            return (
              <Text quiet center>
                Nothing by that name. Try another.
              </Text>
            );
          return shown.map(({ value, name }) => (
            <Button key={value} look="soft" label={name} onPress={() => onPick(value)} />
          ));
        }}
      </Loaded>
    </>
  );
}

export function RegionFields({ form }: ShopForm) {
  const [open, setOpen] = useState<Setting>();
  const slot = useWatch({ control: form.control, name: 'slotMinutes' });
  return (
    <>
      {(['timeZone', 'currency'] as const).map((name) => {
        const setting = SETTINGS[name];
        return (
          <Choice key={name} form={form} name={name}>
            {({ value, onChange }) => (
              <>
                <ListRow
                  title={setting.show(value)}
                  detail={setting.label}
                  lead={<IconSquare name={setting.icon} tone="teal" />}
                  onPress={() => setOpen(setting)}
                >
                  <Badge tone="blue" icon="create-outline" label="Change" />
                </ListRow>
                {open === setting && (
                  <Dialog title={setting.label} onClose={() => setOpen(undefined)}>
                    <Finder
                      setting={setting}
                      onPick={(picked) => {
                        onChange(picked);
                        setOpen(undefined);
                      }}
                    />
                  </Dialog>
                )}
              </>
            )}
          </Choice>
        );
      })}
      <Card grow style={{ justifyContent: 'center' }}>
        <Choice form={form} name="slotMinutes" label="Slot length">
          {(field) => (
            <Chips
              {...field}
              fill
              options={[10, 15, 20, 30, 45, 60].map((value) => ({ value, label: `${value} min` }))}
            />
          )}
        </Choice>
        <Text quiet>
          Opening at nine, bookings start at{' '}
          {[0, 1, 2].map((step) => toTime(9 * 60 + step * slot)).join(', ')} and so on.
        </Text>
      </Card>
    </>
  );
}
