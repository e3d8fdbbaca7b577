import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';

test('the iOS app declares a scene, without which iOS 27 stops it at launch', () => {
  const config = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  expect(JSON.parse(config).ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});
