import type { Page } from '@playwright/test';

import { apiOrigin } from './environment';

/** Sets the `fontScale` of every mounted `useWindowDimensions`, which a browser fixes at 1. */
function setFontScale(page: Page, scale) {
  return page.evaluate(async (fontScale) => {
    function updateHooks(fiber) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale)
          hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
      }
      for (let child = fiber.child; child; child = child.sibling) updateHooks(child);
    }

    // A mail has no React root.
    for (const [key, fiber] of Object.entries(document.getElementById('root') ?? {})) {
      if (key.startsWith('__reactContainer')) updateHooks(fiber.stateNode.current);
    }
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, scale);
}

/**
 * Doubles the text size as a phone's accessibility setting does, which a browser lacks, and returns
 * a function that restores it.
 */
export async function doubleTextSize(page: Page) {
  // The server's pages size their text in `rem`, which follows the browser's setting.
  if (page.url().startsWith(apiOrigin) || page.url().startsWith('file:')) {
    const rootAnimation = await page.evaluateHandle(() =>
      document.documentElement.animate({ fontSize: '200%' }, { fill: 'forwards' }),
    );
    return () => rootAnimation.evaluate((animation) => animation.cancel());
  }
  await setFontScale(page, 2);
  const animations = await page.evaluateHandle(() => {
    // react-native-web drops the props that limit scaling, so they are read from React's tree.
    function getScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 2;
    }

    const hasText = (element) =>
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
    const keyframeByElement = [...document.body.querySelectorAll('*:not(svg *)')]
      .filter(
        (element) => hasText(element) && !/Symbols/.test(getComputedStyle(element).fontFamily),
      )
      .map((element) => {
        const scaleLength = (length) =>
          length.replace(/[\d.]+/, (pixels) => pixels * getScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        return [element, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
      });
    // An animation overrides the styles without changing what React rendered.
    return keyframeByElement.map(([element, keyframe]) =>
      element.animate(keyframe, { fill: 'forwards' }),
    );
  });
  return async () => {
    await animations.evaluate((items) => items.forEach((animation) => animation.cancel()));
    await setFontScale(page, 1);
  };
}
