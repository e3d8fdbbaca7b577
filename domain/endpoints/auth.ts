import * as z from 'zod';
import { byId, credentials, ok } from '../schemas/fields';
import type { Endpoints } from './endpoint';

export const authApi = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the store answers',
    reply: ok,
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This API as an OpenAPI document',
    reply: z.unknown(),
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Sign an owner in',
    readOnly: true,
    body: credentials,
    reply: z.object({ token: z.string() }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'account',
    summary: 'Revoke this token',
    readOnly: true,
    reply: ok,
  },
  findWrite: {
    method: 'GET',
    path: '/writes/:id',
    access: 'public',
    summary: 'Whether the write with this Idempotency-Key, or the record with this name, was saved',
    params: byId,
    reply: z.object({ saved: z.boolean() }),
  },
} satisfies Endpoints;
