import { memo } from 'react';
import { useCounter } from '@/contexts/counter';
import { lockTill } from '@/contexts/session';
import { scopesOf } from '@/domain/schemas/permission';
import { useDiary, useUnseenBookings } from '@/hooks/useDiary';
import { useOffers } from '@/hooks/useOffers';
import { useRemindCount } from '@/hooks/useReminders';
import { useRole } from '@/hooks/useRole';
import { usePreferences } from '@/services/preferences';
import { type TileProps, Tiles, tileTo } from '../ui/Tile';

function startCounterMode() {
  usePreferences.setState({ counterMode: true });
  lockTill();
}

export function HomeTiles() {
  const bookings = useDiary(useCounter().today).data;
  return <TileGrid toCome={bookings?.filter(({ status }) => status === 'booked').length} />;
}

// Home stays under every other screen, so it redraws only when one of its figures changes.
const TileGrid = memo(function TileGrid({ toCome }: { toCome?: number }) {
  const { shop } = useCounter();
  const unseen = useUnseenBookings().data?.length;
  const live = useOffers().live.length;
  const counts = useRemindCount().data;
  const toRemind = counts && counts.due + counts.tomorrow;
  const tiles: TileProps[] = [
    tileTo(
      '/today',
      'Today',
      unseen ? `${unseen} new` : toCome ? `${toCome} still to come` : 'The diary',
      'calendar-outline',
      'blue',
    ),
    tileTo('/purchase', 'Purchase', 'Log a sale', 'bag-handle-outline', 'green'),
    tileTo('/redeem', 'Redeem Code', 'Enter 4 digits', 'keypad-outline', 'gold'),
    tileTo('/new-member', 'New Member', 'Show the join QR', 'person-add-outline', 'violet'),
    tileTo('/offers', 'Offers', live ? `${live} live now` : 'Fill free slots', 'flash-outline', 'red'),
    tileTo('/members', 'Members', 'Cards and tags', 'people-outline', 'teal'),
    tileTo(
      '/remind',
      'To remind',
      toRemind ? `${toRemind} waiting` : 'Food and visits',
      'notifications-outline',
      'gold',
    ),
    ...(scopesOf(shop).length > 0 ? [tileTo('/pets', 'Pets', 'Notes and care', 'paw-outline', 'green')] : []),
    {
      title: 'Counter Mode',
      hint: 'Face the shop',
      icon: 'tv-outline',
      tone: 'blue',
      onPress: startCounterMode,
    },
    ...(useRole().me?.role === 'owner'
      ? [tileTo('/settings', 'Settings', 'Shop and staff', 'settings-outline', 'grey')]
      : []),
  ];
  return <Tiles tiles={tiles} />;
});
