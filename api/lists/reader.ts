import { spawn } from 'node:child_process';
import AsyncLock from 'async-lock';
import { Refusal } from '@/domain/refusal';
import type { ListKind } from '@/domain/schemas/list';
import type { ServerDeps } from '../server-deps';
import { inTurn } from '../turns';
import type { ListContents, ListJob } from './read-list';
import { tooHeavy } from './table';

const HEAP_MB = 384;
const TIME_LIMIT_MS = 30_000;

const line = new AsyncLock({ maxPending: 8 });

type Answer<Kind extends ListKind> = { contents: ListContents<Kind> } | { refusal: [number, string, string] };

function inChildProcess<Kind extends ListKind>(nodeArguments: string[], job: ListJob<Kind>) {
  const child = spawn(process.execPath, [`--max-old-space-size=${HEAP_MB}`, ...nodeArguments], {
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    timeout: TIME_LIMIT_MS,
    killSignal: 'SIGKILL',
  });
  return new Promise<ListContents<Kind>>((resolve, reject) => {
    child.on('error', reject);
    child.once('exit', (_, signal) => reject(signal ? tooHeavy() : new Error('The list reader failed')));
    child.once('message', (answer: Answer<Kind>) =>
      'contents' in answer ? resolve(answer.contents) : reject(new Refusal(...answer.refusal)),
    );
    child.send(job);
  }).finally(() => child.kill('SIGKILL'));
}

/** Reads one file at a time, in a process of its own, so that none can use up the server's memory or hold up a sale. */
export function readSafely<Kind extends ListKind>({ listReader }: ServerDeps, job: ListJob<Kind>) {
  return inTurn(line, 'lists', () => inChildProcess(listReader, job));
}
