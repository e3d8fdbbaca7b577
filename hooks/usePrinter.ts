import { useRef, useState } from 'react';
import type { Drawing } from '@/domain/print/drawing';
import { print, sharePdf } from '@/services/printer';

const JOBS = { print, share: sharePdf };

/** Prints or shares, one job at a time, and remembers which one failed so that it can be offered again. */
export function usePrinter() {
  const [failed, setFailed] = useState<keyof typeof JOBS>();
  const busy = useRef(false);

  async function run(job: keyof typeof JOBS, drawing: Drawing) {
    if (busy.current) return;
    busy.current = true;
    setFailed(
      await JOBS[job](drawing).then(
        () => undefined,
        () => job,
      ),
    );
    busy.current = false;
  }

  return { run, failed };
}
