const {MIN_TOUCH_SIZE} = require('../../styles/tokens');

// The functions below run in the page, so they share no variables.

function findSmallTargets(minSize) {
  const selector = ['button', 'radio', 'checkbox', 'switch', 'tab', 'link']
    .map((role) => `[role="${role}"]`)
    .join();
  return [...document.querySelectorAll(selector)]
    .filter((element) => !element.closest('[inert], [aria-hidden="true"]'))
    .filter((element) => element.checkVisibility())
    .filter(
      ({offsetWidth, offsetHeight}) =>
        Math.min(offsetWidth, offsetHeight) < minSize,
    )
    .map(
      ({ariaLabel, offsetWidth, offsetHeight}) =>
        `target of ${offsetWidth}x${offsetHeight}: ${ariaLabel}`,
    );
}

function findTextProblems() {
  const TOLERANCE = 2;
  const problems = [];

  function hasBrokenWord(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(/[א-ת׳״]+/g)].some((match) => {
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return new Set([...range.getClientRects()].map(({top}) => top)).size > 1;
    });
  }

  function overflowsParent(element) {
    const {display, overflowX, overflowY} = getComputedStyle(
      element.parentElement,
    );
    if (display === 'contents' || [overflowX, overflowY].includes('auto')) {
      return false;
    }
    const inner = element.getBoundingClientRect();
    const outer = element.parentElement.getBoundingClientRect();
    return (
      Math.max(
        outer.left - inner.left,
        inner.right - outer.right,
        outer.top - inner.top,
        inner.bottom - outer.bottom,
      ) > TOLERANCE
    );
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const {data, parentElement: element} = walker.currentNode;
    if (
      !/[א-ת\d]/.test(data) ||
      element.closest('[inert], textarea') ||
      !element.checkVisibility({opacityProperty: true})
    ) {
      continue;
    }
    if (hasBrokenWord(walker.currentNode)) {
      problems.push(`word broken across lines: ${data}`);
    }
    if (overflowsParent(element) || overflowsParent(element.parentElement)) {
      problems.push(`text outside its container: ${data}`);
    }
  }
  return problems;
}

/** Describes each undersized touch target, and each broken or overflowing text. */
async function findLayoutProblems(page) {
  return [
    ...(await page.evaluate(findSmallTargets, MIN_TOUCH_SIZE)),
    ...(await page.evaluate(findTextProblems)),
  ];
}

module.exports = {findLayoutProblems};
