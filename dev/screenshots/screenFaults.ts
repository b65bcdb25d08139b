import type {Page} from '@playwright/test';
import axe from 'axe-core';

/** What axe-core finds serious or critical. */
async function accessFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({resultTypes: ['violations']}).then(found => found.violations)`,
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
}

/** Words that stick out of the box that holds them, or are broken across lines. */
function overflowFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    /** Only a made-up name has a longer word, and it has to break somewhere. */
    const LONGEST_WORD = 20;
    const faults: string[] = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );

    while (walker.nextNode()) {
      const node = walker.currentNode;
      const own = node.parentElement;
      if (!own?.checkVisibility() || own.closest('[aria-hidden=true], svg'))
        continue;
      const isCutShort = getComputedStyle(own).textOverflow === 'ellipsis';

      const boxes: DOMRect[] = [];
      for (
        let box: HTMLElement | null = own;
        box && getComputedStyle(box).overflowX !== 'auto';
        box = box.parentElement
      ) {
        if (box.offsetWidth > 0) boxes.push(box.getBoundingClientRect());
      }
      for (const {0: word, index} of (node.textContent ?? '').matchAll(
        /[\p{L}\p{M}\p{N},.]+/gu,
      )) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const pieces = [...range.getClientRects()].filter(
          piece => piece.width > 0,
        );
        const sticksOut =
          !isCutShort &&
          pieces.some(({left, right}) =>
            boxes.some(box => left < box.left - 1 || right > box.right + 1),
          );
        const isBroken =
          word.length <= LONGEST_WORD &&
          pieces.some(piece => piece.top > pieces[0].top + 8);
        if (sticksOut || isBroken)
          faults.push(
            `"${word}" ${sticksOut ? 'sticks out' : 'is broken'} in "${node.textContent}"`,
          );
      }
    }
    return faults;
  });
}

export async function screenFaults(page: Page): Promise<string[]> {
  return [...(await overflowFaults(page)), ...(await accessFaults(page))];
}
