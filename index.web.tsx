import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { prefetchJoinPage } from '@/repositories/joining';
import { FONT_FILES } from '@/services/fonts';

const memberRoutes = require.context('./app', true, /^\.\/(_layout|\(member\)\/.*)\.tsx$/);

async function start() {
  // A module runs when it is first used, and this one installs what loads the counter's file.
  const register = registerRootComponent;

  // These travel while the app is starting, and it asks again for any that fail.
  loadAsync(FONT_FILES).catch(() => undefined);
  const joinToken = /^\/join\/([\w-]+)$/.exec(location.pathname)?.[1];
  if (joinToken) void prefetchJoinPage(joinToken);

  // A customer's phone downloads only the member's pages. The counter comes in one more file, so that no tap there waits for one.
  const onMembersPhone =
    /^\/(join|link|card)\b/.test(location.pathname) && !localStorage.getItem('wagtill.token');
  const { routes } = await (onMembersPhone
    ? { routes: memberRoutes }
    : import('./components/layout/all-routes'));
  register(() => <ExpoRoot context={routes} />);
}

// Not from the bundle's top level: a stack trace taken there, even of a caught error, has V8 parse it all again.
queueMicrotask(start);
