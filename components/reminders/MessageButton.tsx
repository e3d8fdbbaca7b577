import { useEffect, useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { messageLink } from '@/domain/links';
import { phoneKeyOf } from '@/domain/phones';
import type { DiaryEntry } from '@/domain/schemas/booking';
import { firstName } from '@/domain/wording';
import { useReminderWrites } from '@/hooks/useWrites';
import { canMessage, openMessage } from '@/services/messaging';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { HandOff } from './HandOff';

interface Props {
  member: DiaryEntry['member'];
  text: string;
  /** What to tick off afterwards, if this is a reminder. */
  subject?: string;
  look?: 'main' | 'soft';
}

function MessageDialog({ member, text, subject, onClose }: Props & { onClose(): void }) {
  const { shop } = useCounter();
  const writes = useReminderWrites();
  const number = phoneKeyOf(member.phone, shop.country);
  const [opening] = useState({ number, text });
  useEffect(() => {
    // The dialog is the way to send it if the device can't, so a failure needs no words of its own.
    if (opening.number)
      canMessage()
        .then((can) => can && openMessage(opening.number, opening.text))
        .catch(() => undefined);
  }, [opening]);

  return (
    <Dialog
      title={`Message ${firstName(member.name)}`}
      dismiss={subject ? 'Not yet' : 'Done'}
      onClose={onClose}
      actions={
        subject && (
          <>
            <Button
              look="plain"
              label="Skip"
              grow={1}
              commits
              onPress={() => writes.tick(subject, 'skipped').then(onClose)}
            />
            <Button
              look="done"
              icon="checkmark"
              label="Reminded"
              grow={1}
              commits
              onPress={() => writes.tick(subject, 'reminded').then(onClose)}
            />
          </>
        )
      }
    >
      <HandOff
        text={text}
        phone={member.phone}
        link={number ? messageLink(number, text) : undefined}
        caption={
          number
            ? 'Scan it with the shop’s phone to send it from there.'
            : 'There is no phone number for this member.'
        }
      />
    </Dialog>
  );
}

export function MessageButton(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        look={props.look}
        icon="chatbubble-outline"
        label="Message"
        commits
        onPress={() => setOpen(true)}
      />
      {open && <MessageDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
