import { useState } from 'react';
import { dayOf } from '@/domain/calendar';
import { subscribeLink } from '@/domain/links';
import { dotted, nameDay, reminderSentence } from '@/domain/wording';
import { useMinute } from '@/hooks/useClock';
import type { OwnCard } from '@/hooks/useOwnCard';
import { openLink } from '@/services/messaging';
import { ReminderIcon } from '../members/ReminderIcon';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { CopyButton } from '../ui/CopyButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export const AddToCalendar = ({ card, id }: { card: OwnCard; id: string }) => (
  <Button
    look="soft"
    size="small"
    label="Add to calendar"
    grow={1}
    onPress={() => openLink(`${card.calendarUrl}?only=${id}`)}
  />
);

function RemindMe({ card: { calendarUrl } }: { card: OwnCard }) {
  const [tried, setTried] = useState(false);
  function subscribe() {
    setTried(true);
    return openLink(subscribeLink(calendarUrl));
  }
  return (
    <Card style={{ gap: 12 }}>
      <Text quiet>
        Your phone’s calendar can remind you of visits, food and baths, and keeps itself up to date.
      </Text>
      <Button look="soft" icon="notifications-outline" label="Remind me" onPress={subscribe} />
      {tried && (
        <>
          <Text quiet>
            On an iPhone, subscribe and turn off Remove Alerts. If nothing opened, paste the address into a
            calendar that can subscribe, or use Add to calendar on each visit and reminder.
          </Text>
          <CopyButton label="Copy the address" text={calendarUrl} />
        </>
      )}
    </Card>
  );
}

export function CardReminders({ card }: { card: OwnCard }) {
  const { shop, pets } = card;
  const now = useMinute();
  if (!card.wantsReminders) return null;
  return (
    <Section title="Reminders">
      {card.reminders.map(({ id, kind, petId, dueAt, itemName }) => {
        const name = pets.find((pet) => pet.id === petId)?.name ?? 'Your pet';
        const words =
          dueAt <= now
            ? { title: reminderSentence(kind, name), detail: dotted(itemName) }
            : {
                title: `${name}’s next ${kind}`,
                detail: dotted(nameDay(shop, dayOf(shop, dueAt), dayOf(shop, now)), itemName),
              };
        return (
          <ListRow
            key={id}
            {...words}
            lead={<ReminderIcon kind={kind} />}
            below={<AddToCalendar card={card} id={id} />}
          />
        );
      })}
      <RemindMe card={card} />
    </Section>
  );
}
