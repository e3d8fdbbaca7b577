import { type Scope, scopesOf } from '@/domain/schemas/permission';
import type { ShopFront } from '@/domain/schemas/shop';
import { recordsPromise, SCOPE_WORDS } from '@/domain/wording';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Tick';

/** Asks for each kind of record that the shop keeps. Nothing, in a shop that keeps none. */
export function PermissionTicks({
  shop,
  value,
  onChange,
}: {
  shop: ShopFront;
  value: Scope[];
  onChange(scopes: Scope[]): void;
}) {
  const scopes = scopesOf(shop);
  return (
    scopes.length > 0 && (
      <Section title="Your pets’ records">
        {scopes.map((scope) => (
          <Tick
            key={scope}
            {...SCOPE_WORDS[scope]}
            value={value.includes(scope)}
            onChange={(on) => onChange(scopes.filter((each) => (each === scope ? on : value.includes(each))))}
          />
        ))}
        <Text quiet>{recordsPromise(shop.name)}</Text>
      </Section>
    )
  );
}
