import { useCounter } from '@/contexts/counter';
import { isService, type Item } from '@/domain/schemas/catalogue';
import { KIND_WORDS, nameDuration, plural } from '@/domain/wording';
import { Badge } from '../ui/Badge';
import { IconSquare } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const ICONS = {
  bath: { name: 'water-outline', tone: 'blue' },
  grooming: { name: 'cut-outline', tone: 'violet' },
  consultation: { name: 'medkit-outline', tone: 'red' },
  other: { name: 'sparkles-outline', tone: 'teal' },
  food: { name: 'bone', tone: 'green' },
  goods: { name: 'cube-outline', tone: 'gold' },
} as const;

export const ItemIcon = ({ item }: { item: Item }) => (
  <IconSquare {...ICONS[isService(item) ? item.kind : item.isFood ? 'food' : 'goods']} />
);

export function ItemBadge({ item }: { item: Item }) {
  if (item.archived) return <Badge tone="grey" icon="archive-outline" label="Archived" />;
  if (isService(item)) return item.earnsStamp && <Badge tone="gold" icon="paw" label="+1" />;
  return (
    item.isFood &&
    item.defaultPackDays !== null && <Badge tone="grey" label={plural(item.defaultPackDays, 'day')} />
  );
}

export function ItemRow({ item, onPress }: { item: Item; onPress(): unknown }) {
  const price = useCounter().money(item.priceCents);
  return (
    <ListRow
      title={item.name}
      detail={
        isService(item) ? `${price} · ${nameDuration(item.durationMin)} · ${KIND_WORDS[item.kind]}` : price
      }
      lead={<ItemIcon item={item} />}
      chevron
      onPress={onPress}
    >
      <ItemBadge item={item} />
    </ListRow>
  );
}
