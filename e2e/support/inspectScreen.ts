/**
 * Runs in the page. Returns the visible texts and accessible names, the texts that are truncated,
 * split inside a word or outside the screen, and the controls that have no name.
 */
export function inspectScreen() {
  const elements = [...document.querySelectorAll('#root *')].filter(
    (element) =>
      element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-label="Dev menu"]'),
  );
  const textNodes = elements.flatMap((element) =>
    [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE),
  );

  function getRects(node, startOffset, endOffset) {
    const range = new Range();
    range.setStart(node, startOffset);
    range.setEnd(node, endOffset);
    return [...range.getClientRects()];
  }

  function isInHorizontalScrollView(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScrollView(element.parentElement))
    );
  }

  function isClipped(node) {
    const element = node.parentElement;
    const rectsByWord = [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].map((word) =>
      getRects(node, word.index, word.index + word[0].length),
    );
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 8;
    const isOutside = rectsByWord.flat().some(({ left, right }) => left < 0 || right > innerWidth);
    return (
      isTruncated ||
      rectsByWord.some((rects) => rects.length > 1) ||
      (isOutside && !isInHorizontalScrollView(element))
    );
  }

  return {
    texts: [
      ...textNodes.map((node) => node.data),
      ...elements.flatMap((element) => element.ariaLabel ?? []),
    ],
    clippedTexts: textNodes.filter(isClipped).map((node) => node.data),
    unnamedControls: elements
      .filter((element) => element.matches('input, button, [tabindex="0"], [role=slider]'))
      .filter(
        (element) =>
          !(element.role || element.matches('input')) ||
          !(element.ariaLabel || element.textContent),
      )
      .map((element) => element.outerHTML.slice(0, 200)),
  };
}
