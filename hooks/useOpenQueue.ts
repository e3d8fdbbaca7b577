import { useEffect, useState } from 'react';
import { useSession } from '@/contexts/session';
import { openQueue } from '@/repositories/queue';
import { onNetworkBack, useConnection } from '@/services/connection';
import { onOtherWindowWrite } from '@/services/host';
import { type Queue, queuePrefix } from '@/services/queue';

/** The shop's queue, once it has been read from storage. It sends for as long as the shop is signed in. */
export function useOpenQueue(shopId: string): Queue | undefined {
  const token = useSession((session) => session.token);
  const [opened, setOpened] = useState<{ queue?: Queue; error?: unknown }>({});

  useEffect(() => {
    const queue = openQueue(shopId, token);
    const load = () =>
      queue.load().then(
        () => {
          setOpened((held) => (held.queue === queue ? held : { queue }));
          void queue.run();
        },
        (error) => setOpened({ error }),
      );
    void load();
    const stops = [
      queue.stop,
      onNetworkBack(queue.run),
      useConnection.subscribe(({ online }, before) => online && !before.online && queue.run()),
      onOtherWindowWrite((key) => key.startsWith(queuePrefix(shopId)) && load()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [shopId, token]);

  if (opened.error) throw opened.error;
  return opened.queue;
}
