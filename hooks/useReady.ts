import { useEffect, useState } from 'react';

/** Whether a start-up job has finished. If it fails, the recovery screen takes over. */
export function useReady(job: () => unknown): boolean {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();
  useEffect(() => {
    Promise.resolve(job()).then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [job]);
  if (outcome?.error) throw outcome.error;
  return Boolean(outcome);
}
