import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { cache } from '@/repositories/cache';

/** Every hook that reads from the server needs this above it. */
export const CacheProvider = ({ children }: PropsWithChildren) => (
  <QueryClientProvider client={cache}>{children}</QueryClientProvider>
);
