import { router } from 'expo-router';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { confirm } from '@/contexts/question';
import { type Day, dayRange, later } from '@/domain/calendar';
import type { Block } from '@/domain/schemas/booking';
import { openingOn } from '@/domain/slots';
import { nameTime } from '@/domain/wording';
import { useDiaryWrites } from '@/hooks/useWrites';
import { radii } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { AtTime } from './DiaryRow';

export function BlockTimeButton({ day }: { day: Day }) {
  const { shop, today } = useCounter();
  return (
    day >= today &&
    openingOn(shop.hours, day).length > 0 && (
      <Button
        look="plain"
        icon="cafe-outline"
        label="Block time"
        commits
        onPress={() => router.push({ pathname: '/booking/block', params: { day } })}
      />
    )
  );
}

export function BlockRow({ block: { id, label, from, until }, day }: { block: Block; day: Day }) {
  const { shop } = useCounter();
  const { colors, narrow } = useLook();
  const { unblock } = useDiaryWrites();
  const remove = async () =>
    (await confirm(
      `Remove ${label}?`,
      'Members will be able to book this time again.',
      'Remove the block',
    )) && unblock(id);
  return (
    <AtTime at={later(from, dayRange(shop, day).gte)}>
      <Press
        commits
        onPress={remove}
        style={{
          minHeight: 98,
          paddingHorizontal: 24,
          gap: 16,
          flexDirection: 'row',
          flexWrap: narrow ? 'wrap' : 'nowrap',
          alignItems: 'center',
          borderRadius: radii.card,
          borderWidth: 2,
          borderStyle: 'dashed',
          borderColor: colors.edge,
        }}
      >
        <Icon name="cafe-outline" size={36} color={colors.quiet} />
        <Text kind="heading" quiet lines={2} style={{ flexGrow: 1 }}>
          {label}
        </Text>
        <Text quiet>{`Blocked until ${nameTime(shop, until, day)}`}</Text>
        {!narrow && <Icon name="chevron-forward" color={colors.quiet} />}
      </Press>
    </AtTime>
  );
}
