import '@expo/metro-runtime';
// Run at once, since it installs what loads the counter's file.
import 'expo';
import * as Expo from 'expo';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { prefetchJoinPage } from '@/repositories/joining';
import { FONT_FILES } from '@/services/fonts';

// These travel while the app is starting, and it asks again for any that fail.
loadAsync(FONT_FILES).catch(() => undefined);
const joinToken = /^\/join\/([\w-]+)$/.exec(location.pathname)?.[1];
if (joinToken) void prefetchJoinPage(joinToken);

// A customer's phone downloads only the member's pages. The counter comes in one more file, so that no tap there waits for one.
const onMembersPhone =
  /^\/(join|link|card)\b/.test(location.pathname) && !localStorage.getItem('wagtill.token');
const memberRoutes = require.context('./app', true, /^\.\/(_layout|\(member\)\/.*)\.tsx$/);

void (
  onMembersPhone ? Promise.resolve({ routes: memberRoutes }) : import('./components/layout/all-routes')
).then(({ routes }) => Expo.registerRootComponent(() => <ExpoRoot context={routes} />));
