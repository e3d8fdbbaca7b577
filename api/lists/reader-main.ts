import { Refusal } from '@/domain/refusal';
import { type ListJob, readList } from './read-list';

// The process that reads one file. See reader.ts.

process.once('message', (job: ListJob) =>
  readList(job).then(
    (contents) => process.send?.({ contents }),
    (error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      process.send?.({ refusal: [error.status, error.code, error.message] });
    },
  ),
);
