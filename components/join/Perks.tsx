import { memberPerks } from '@/domain/wording';
import { brand } from '@/theme/tokens';
import { Column, Row } from '../ui/Flow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** What members get, for a Banner. */
export const Perks = ({ discountPct }: { discountPct: number }) => (
  <Column gap={8}>
    {memberPerks(discountPct).map((perk) => (
      <Row key={perk} gap={12}>
        <Icon name="checkmark-circle" color={brand.stamp} />
        <Text kind="button" color={brand.white}>
          {perk}
        </Text>
      </Row>
    ))}
  </Column>
);
