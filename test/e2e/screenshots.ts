import { test } from './fixtures';
import { play } from './play';
import { SCENES } from './scenes';

for (const scene of SCENES) {
  test(scene.name, ({ page, world }) =>
    play({ ...scene, allInDark: true }, page, world, ({ width, height, colorScheme }) =>
      page.screenshot({ path: `screenshots/${width}x${height}-${colorScheme}/${scene.name}.png` }),
    ),
  );
}
