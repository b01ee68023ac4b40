import type { Page } from '@playwright/test';

/** Runs in the page. Grows each text as a phone would, up to the limit that its component sets. */
function growTexts(scale: number) {
  const limitOf = (node: Element) => {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    do {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      fiber = fiber.return;
    } while (fiber && !(fiber.type === 'div' && !fiber.stateNode.dir));
    return scale;
  };
  new MutationObserver(() => {
    const texts = document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span');
    const sizes = [...texts]
      .filter((node) => !node.dataset.grown)
      .map((node) => {
        const { fontSize, lineHeight } = getComputedStyle(node);
        return { node, font: parseFloat(fontSize), line: parseFloat(lineHeight) };
      });
    for (const { node, font, line } of sizes) {
      const factor = Math.min(scale, limitOf(node));
      node.dataset.grown = 'yes';
      node.style.fontSize = `${font * factor}px`;
      if (line) node.style.lineHeight = `${line * factor}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Imitates a phone's text size setting, which a browser lacks, from the next page load on. */
export async function enlargeText(page: Page, scale: number) {
  // The frame and the layouts read the scale from react-native-web, where it is a constant.
  await page.route('**/_expo/static/js/web/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${scale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(growTexts, scale);
}
