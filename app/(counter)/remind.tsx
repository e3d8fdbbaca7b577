import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { ReminderIcon } from '@/components/members/ReminderIcon';
import { Badge } from '@/components/ui/Badge';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyNotice, Loaded } from '@/components/ui/States';
import { useCounter } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';
import { dotted, nameDay, reminderSentence } from '@/domain/wording';
import { useDueReminders } from '@/hooks/useReminders';

export default function DueThisWeek() {
  const { shop, today } = useCounter();
  const due = useDueReminders();
  return (
    <Screen title="Due this week" fixed>
      <Loaded from={due}>
        {(reminders) => (
          <List
            data={reminders}
            onEndReached={due.more}
            renderItem={({ item: { kind, pet, member, dueAt, itemName } }) => (
              <ListRow
                title={reminderSentence(kind, pet.name)}
                detail={dotted(member.phone, member.name, itemName)}
                lead={<ReminderIcon kind={kind} />}
                chevron
                onPress={() => router.push(`/members/${member.id}`)}
              >
                <Badge
                  tone={dayOf(shop, dueAt) <= today ? 'gold' : 'grey'}
                  icon="time-outline"
                  label={nameDay(dayOf(shop, dueAt), today)}
                />
              </ListRow>
            )}
            ListEmptyComponent={
              <EmptyNotice
                icon="notifications-outline"
                title="Nobody is due"
                body="Pets show up here when their food is running low or a bath is due, with a number to call."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
