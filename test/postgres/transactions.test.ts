import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/api-test';

const account = (id = randomUUID()) => ({ id, email: `${id}@example.com`, passwordHash: '' });
const DUPLICATE = { cause: { code: '23505' } };

test.for([
  ['is the last one', (db, first) => db.accounts.insert(first), DUPLICATE],
  [
    'is followed by a read',
    (db, first) => db.accounts.insert(first).then(() => db.accounts.find({})),
    DUPLICATE,
  ],
  ['cannot even be sent', (db) => db.accounts.insert({}), { message: expect.stringContaining('No value') }],
])(
  'a failed write that %s fails its transaction with its own error, and nothing is kept',
  async ([, fail, error], { world: { store } }) => {
    const [first, next] = [account(), account()];
    await expect(
      store.transact((db) => db.accounts.insert(first).then(() => fail(db, first))),
    ).rejects.toMatchObject(error);
    await store.transact((db) => db.accounts.insert(next));
    expect(await store.accounts.find({ id: { in: [first.id, next.id] } })).toEqual([next]);
  },
);
