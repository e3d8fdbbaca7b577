import { useState } from 'react';
import { NO_REPLY, useUnanswered } from '@/services/send-write';

/** The words to show while a write that was made since this mounted is being asked after. */
export function useNoReply() {
  const [earlier] = useState(() => new Set(useUnanswered.getState().writes.values()));
  return useUnanswered(({ writes }) =>
    [...writes.values()].some((write) => !earlier.has(write)) ? NO_REPLY : undefined,
  );
}
