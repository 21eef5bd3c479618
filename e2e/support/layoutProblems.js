import {MIN_TOUCH_SIZE} from '../../includes/styles/theme';

/** Runs in the page. */
function findLayoutProblems(minTouchSize) {
  const CONTROL_SELECTOR =
    'input, [role=button], [role=radio], [role=checkbox], [role=switch]';
  // Chinese text may break between any two characters.
  const WORD = /(?:(?!\p{Script=Han})[\p{L}\p{M}]){2,}/gu;

  function isOnScreen(element) {
    return element.checkVisibility() && !element.closest('[aria-hidden=true]');
  }

  function findBrokenWords(textNode) {
    return [...textNode.data.matchAll(WORD)]
      .filter(({0: word, index}) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const lineTops = [...range.getClientRects()].map(({top}) => top);
        const isAfterSoftHyphen = textNode.data[index - 1] === '\u00AD';
        return !isAfterSoftHyphen && new Set(lineTops).size > 1;
      })
      .map(([word]) => `line break inside "${word}"`);
  }

  function isUndersized(control) {
    return (
      getComputedStyle(control).display !== 'inline' &&
      Math.min(control.offsetWidth, control.offsetHeight) < minTouchSize
    );
  }

  const elements = [...document.body.querySelectorAll('*')].filter(isOnScreen);
  return [
    ...elements
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(findBrokenWords),
    ...elements
      .filter(element => element.matches(CONTROL_SELECTOR))
      .filter(isUndersized)
      .map(
        control =>
          `"${control.ariaLabel ?? control.textContent}" is smaller than ${minTouchSize} points`,
      ),
  ];
}

/** Resolves a description of each word that breaks across lines and each undersized control. */
export async function listLayoutProblems(page) {
  return [...new Set(await page.evaluate(findLayoutProblems, MIN_TOUCH_SIZE))];
}
