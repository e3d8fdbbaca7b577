import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import type { DiaryEntry } from '@/domain/schemas/booking';
import type { Tickable } from '@/domain/schemas/reminder';
import { firstName } from '@/domain/wording';
import { useReminderWrites } from '@/hooks/useWrites';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flow';
import { ListRow } from '../ui/ListRow';
import { Press } from '../ui/Press';
import { MessageButton } from './MessageButton';

interface Props extends Tickable {
  title: string;
  detail: string;
  lead: ReactNode;
  when: BadgeProps;
  member: DiaryEntry['member'];
  text: string;
}

export function RemindRow({ subject, tick: mark, when, member, text, title, detail, lead }: Props) {
  const { staff } = useCounter();
  const { wide } = useLook();
  const writes = useReminderWrites();
  const by = staff.find(({ id }) => id === mark?.staffId);
  const badge = mark ? (
    <Badge
      tone={mark.state === 'reminded' ? 'green' : 'grey'}
      icon="checkmark-circle"
      label={`${mark.state === 'reminded' ? 'Reminded' : 'Skipped'}${by ? ` by ${firstName(by.name)}` : ''}`}
    />
  ) : (
    <Badge icon="time-outline" {...when} />
  );
  return (
    <ListRow
      title={title}
      detail={detail}
      lead={
        <Press
          aria-label={`Open ${member.name}`}
          commits
          onPress={() => router.push(`/members/${member.id}`)}
        >
          {lead}
        </Press>
      }
      below={!wide && <Row>{badge}</Row>}
    >
      {wide && badge}
      {mark ? (
        <Button
          look="plain"
          icon="arrow-undo"
          label="Undo"
          commits
          onPress={() => writes.tick(subject, null)}
        />
      ) : (
        <MessageButton member={member} text={text} subject={subject} />
      )}
    </ListRow>
  );
}
