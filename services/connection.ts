import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import type { Instant } from '@/domain/calendar';
import { offsetAfter } from './clock-offset';
import { createHttp, NEEDS_INTERNET } from './http';
import { usePreferences } from './preferences';

/** Empty in the web build, which the server serves itself. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

/** Whether the server answered the latest request. */
export const useConnection = create(() => ({ online: true }));

/** The words to show, while offline, beside something that is never queued. */
export const useOfflineNotice = () => useConnection(({ online }) => (online ? undefined : NEEDS_INTERNET));

/** The tablet's clock, corrected by its last known offset. If it is reset while offline, time waits at the last one heard. */
export function now(): Instant {
  const { clockOffset, heardAt } = usePreferences.getState();
  return new Date(Math.max(Date.now() + clockOffset, heardAt)).toISOString();
}

let lastAnswerAt = 0;

export const http = createHttp({
  serverUrl: SERVER_URL,
  fetch: (url, init) => fetch(url, init),
  listen() {
    const sentAt = Date.now();
    const answerBefore = lastAnswerAt;
    return (serverTime) => {
      // A request that timed out says nothing about the connection if a later one has been answered.
      if (!serverTime)
        return answerBefore === lastAnswerAt ? useConnection.setState({ online: false }) : undefined;
      lastAnswerAt = Date.now();
      useConnection.setState({ online: true });
      const held = usePreferences.getState();
      const heardAt = Date.parse(serverTime);
      const clockOffset = offsetAfter(held.clockOffset, {
        sentAt,
        serverTime: heardAt,
        heardAt: lastAnswerAt,
      });
      if (clockOffset !== held.clockOffset || heardAt - held.heardAt > 60_000)
        usePreferences.setState({ clockOffset, heardAt });
    };
  },
});

/** Only a hint that now is a good time to try. Left to itself, NetInfo would poll an outside address. */
export function onNetworkBack(tryNow: () => void) {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/api/health`,
    reachabilityTest: async ({ ok }) => ok,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected }) => isConnected && tryNow());
}
