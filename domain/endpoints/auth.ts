import * as z from 'zod';
import { LIMITS } from '../limits';
import { email, ok } from '../schemas/fields';
import type { Endpoints } from './endpoint';

export const password = z
  .string('Enter the password')
  .min(1, 'Enter the password')
  .max(LIMITS.passwordLength, `Use at most ${LIMITS.passwordLength} characters`);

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
    perMinute: LIMITS.signInsPerMinute,
    body: z.object({ email, password }),
    reply: z.object({ token: z.string() }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'account',
    summary: 'Revoke this token',
    reply: ok,
  },
} satisfies Endpoints;
