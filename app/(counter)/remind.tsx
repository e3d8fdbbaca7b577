import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ReminderIcon } from '@/components/members/ReminderIcon';
import { RemindRow } from '@/components/reminders/RemindRow';
import { Chips, optionsOf } from '@/components/ui/Chips';
import { PetAvatar } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { EmptyNotice, Loaded } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import { dayOf, plusDays, shiftDay } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { dueMessage, visitMessage } from '@/domain/messages';
import { openingOn } from '@/domain/slots';
import { dotted, nameAge, nameDay, nameMoment, reminderSentence } from '@/domain/wording';
import { useBookedTomorrow, useDueReminders, useRemindCount } from '@/hooks/useReminders';

function DueList() {
  const { shop, today } = useCounter();
  const due = useDueReminders();
  return (
    <Loaded from={due}>
      {(items) => (
        <List
          data={items}
          onEndReached={due.more}
          renderItem={({ item }) => {
            const day = dayOf(shop, item.dueAt);
            const lastIn = formatDay(
              shop,
              dayOf(shop, plusDays(item.dueAt, -shop.bathIntervalDays)),
              'd MMM',
            );
            return (
              <RemindRow
                {...item}
                title={reminderSentence(item.kind, item.pet.name)}
                detail={dotted(
                  item.member.name,
                  item.kind === 'food' ? item.itemName : `last in on ${lastIn}`,
                )}
                lead={<ReminderIcon kind={item.kind} />}
                when={{
                  tone: day <= today ? 'gold' : 'grey',
                  label: nameAge(day, today) ?? nameDay(shop, day, today),
                }}
                text={dueMessage(shop, item)}
              />
            );
          }}
          ListEmptyComponent={
            <EmptyNotice
              icon="notifications-outline"
              title="Nobody is due"
              body="Pets show up here a week before their food runs low or a bath is due."
            />
          }
        />
      )}
    </Loaded>
  );
}

function TomorrowList() {
  const { shop, today } = useCounter();
  return (
    <Loaded from={useBookedTomorrow()}>
      {(entries) => (
        <List
          data={entries}
          renderItem={({ item }) => (
            <RemindRow
              {...item}
              title={`${item.service.name} for ${item.pet.name}`}
              detail={item.member.name}
              lead={<PetAvatar pet={item.pet} />}
              when={{ tone: 'grey', label: nameMoment(shop, item.startAt, today) }}
              text={visitMessage(shop, item, today)}
            />
          )}
          ListEmptyComponent={
            <EmptyNotice
              icon="calendar-outline"
              title="Nobody to remind"
              body="Bookings show up here on the day before."
            />
          }
        />
      )}
    </Loaded>
  );
}

export default function ToRemind() {
  const { shop, today } = useCounter();
  const [list, setList] = useState<'due' | 'tomorrow'>('due');
  const counts = useRemindCount().data;
  const next = openingOn(shop.hours, shiftDay(today, 1)).length > 0 ? 'Booked tomorrow' : 'Booked next';
  return (
    <Screen
      title="To remind"
      fixed
      actions={
        <Chips
          value={list}
          onChange={setList}
          options={optionsOf({
            due: dotted('Due', counts && `${counts.due}`),
            tomorrow: dotted(next, counts && `${counts.tomorrow}`),
          })}
        />
      }
    >
      {list === 'due' ? <DueList /> : <TomorrowList />}
    </Screen>
  );
}
