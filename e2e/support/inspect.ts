const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function axeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const { violations } = await page.evaluate((tags) => window.axe.run({ runOnly: tags }), WCAG_AA);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
  );
}

export const smallTargets = (page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, input, textarea, [role=button], [role=radio], [role=switch]'
      ),
    ]
      .filter((control) => control.checkVisibility())
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => control.outerHTML.slice(0, 200))
  );

/** Words that run out of the screen, or out of one of the boxes around them. */
export const spilledText = (page) =>
  page.evaluate(() => {
    function spills(text, { index, 0: word }) {
      const range = document.createRange();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      for (let box = text.parentElement; box; box = box.parentElement) {
        const frame = box.getBoundingClientRect();
        if (frame.width > 0 && (left < frame.left - 1 || right > frame.right + 1)) return true;
      }
      return false;
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const spilled = [];
    while (walker.nextNode()) {
      const text = walker.currentNode;
      if (!text.parentElement.checkVisibility()) continue;
      spilled.push(
        ...[...text.data.matchAll(/\S+/g)].filter((word) => spills(text, word)).map(String)
      );
    }
    return spilled;
  });
