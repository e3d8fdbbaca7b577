import { useState } from 'react';
import { canShare, shareText } from '@/services/messaging';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { HandOff } from './HandOff';

/** Shares a link by the device's own sheet or, where it has none or that fails, by a QR and Copy. */
export function ShareButton({
  label = 'Share',
  text,
  url,
  grow,
}: {
  label?: string;
  text: string;
  url: string;
  grow?: number;
}) {
  const [open, setOpen] = useState(false);
  const message = `${text} ${url}`;
  const showDialog = () => setOpen(true);
  return (
    <>
      <Button
        look="soft"
        icon="share-outline"
        label={label}
        grow={grow}
        commits
        onPress={() => void (canShare() ? shareText(message).catch(showDialog) : showDialog())}
      />
      {open && (
        <Dialog title={label} dismiss="Done" onClose={() => setOpen(false)}>
          <HandOff
            text={message}
            link={url}
            caption="Scan it with the shop’s phone, and share the page from there."
          />
        </Dialog>
      )}
    </>
  );
}
