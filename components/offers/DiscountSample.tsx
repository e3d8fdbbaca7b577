import type { PropsWithChildren } from 'react';
import { formatMoney } from '@/domain/formats';
import { lineTotal, samplePrice } from '@/domain/money';
import type { Shop } from '@/domain/schemas/shop';
import { brand, radii } from '@/theme/tokens';
import { Banner } from '../ui/Banner';
import { Column, Row } from '../ui/Flow';
import { Text } from '../ui/Text';

interface Props {
  pct: number;
  shop: Pick<Shop, 'currency' | 'formats'>;
  sample?: { name: string; priceCents: number };
}

/** The standing discount, shown on a real price. */
export function DiscountSample({ pct, shop, sample, children }: PropsWithChildren<Props>) {
  const { name, priceCents } = sample ?? {
    name: 'For example',
    priceCents: samplePrice(40, shop.currency),
  };
  return (
    <Banner style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Column gap={0}>
        <Text kind="heading" color={brand.white}>
          Member discount
        </Text>
        <Text kind="total" color={brand.white}>
          {pct ? `${pct}% off` : 'None'}
        </Text>
      </Column>
      <Column gap={0} style={{ padding: 20, borderRadius: radii.card, backgroundColor: brand.glass }}>
        <Text color={brand.white} lines={1}>
          {name}
        </Text>
        <Row wrap style={{ rowGap: 0 }}>
          <Text kind="display" color={brand.white}>
            {formatMoney(lineTotal(priceCents, 1, pct), shop)}
          </Text>
          {pct > 0 && (
            <Text kind="button" struck color={brand.white}>
              {formatMoney(priceCents, shop)}
            </Text>
          )}
        </Row>
      </Column>
      {children}
    </Banner>
  );
}
