import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { play } from './play';
import { SCENES } from './scenes';

/** Runs in the page. */
function measure({ smallestText, smallestTarget }) {
  const flaws = [];
  function isClipped(element, box) {
    for (let frame = element.parentElement; frame; frame = frame.parentElement) {
      const { overflowY } = getComputedStyle(frame);
      if (overflowY === 'auto' || overflowY === 'scroll') return false;
      if (overflowY === 'hidden' && box.bottom > frame.getBoundingClientRect().bottom + 4) return true;
    }
  }
  for (const element of document.body.querySelectorAll('*')) {
    const box = element.getBoundingClientRect();
    // A tag's preview is a picture of small print, and the faint paws run off their banners on purpose.
    if (box.width === 0 || element.closest('svg')) continue;
    const words = (element.ariaLabel ?? element.textContent).slice(0, 40);
    const hasText =
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
    const isTarget = element.matches('button, input, textarea, [role=button], [role=radio], [role=checkbox]');
    if (hasText && parseFloat(getComputedStyle(element).fontSize) < smallestText)
      flaws.push(`Small text: ${words}`);
    if (isTarget && /^\w{1,12}$/.test(element.ariaLabel ?? '') && element.lastElementChild?.clientHeight > 60)
      flaws.push(`A word is broken: ${words}`);
    if (
      hasText &&
      /\d kg$/.test(element.textContent) &&
      (element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 4)
    )
      flaws.push(`A pack size is cut off: ${words}`);
    if (hasText && isClipped(element, box)) flaws.push(`Cut off below: ${words}`);
    if (isTarget && box.height < smallestTarget - 0.5) flaws.push(`Small target: ${words}`);
    if ((hasText || isTarget) && (box.left < -0.5 || box.right > innerWidth + 0.5))
      flaws.push(`Runs off the side: ${words}`);
  }
  if (document.documentElement.scrollWidth > innerWidth) flaws.push('The page scrolls sideways');
  return flaws;
}

for (const scene of SCENES) {
  test(`${scene.name} is large, fits and is accessible`, ({ page, world }) =>
    play(scene, page, world, async ({ width, colorScheme, first }) => {
      const least = scene.onPhone
        ? { smallestText: 18, smallestTarget: 44 }
        : { smallestText: 24, smallestTarget: 64 };
      // Some parts size themselves a frame after the window changes.
      await expect.poll(() => page.evaluate(measure, least), `${width} wide, ${colorScheme}`).toEqual([]);
      if (!first) return;
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(-120)}`),
          colorScheme,
        )
        .toEqual([]);
    }));
}
