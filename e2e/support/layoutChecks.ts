// These functions run inside the page, so they can use nothing from this module's scope.

export interface TextProblem {
  kind: 'outside the screen' | 'clipped' | 'truncated' | 'broken inside a word';
  text: string;
}

export function findTextProblems(): TextProblem[] {
  const TOLERANCE = 1.5;
  // A longer run of letters is a stress value that no phone fits on one line.
  const WORD_PATTERN = /(?<![\p{L}\d])[\p{L}\d]{2,20}(?![\p{L}\d])/gu;

  function getRects(node: Node, start: number, end: number): DOMRect[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function findProblem(node: Text, element: Element): TextProblem['kind'] | null {
    const lines = getRects(node, 0, node.data.trimEnd().length);
    const exceedsBounds = (left: number, right: number): boolean =>
      lines.some((line) => line.left < left - TOLERANCE || line.right > right + TOLERANCE);

    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, textOverflow } = getComputedStyle(ancestor);
      const { left, right, width } = ancestor.getBoundingClientRect();
      const isHorizontalList = overflowX === 'auto' && overflowY === 'hidden';
      const isScreenReaderOnly = overflowX === 'hidden' && width <= 1;
      if (isHorizontalList || isScreenReaderOnly) return null;
      if (textOverflow === 'ellipsis') {
        const hasHiddenLine = ancestor.scrollHeight - ancestor.clientHeight > (lines[0]?.height ?? 0) / 2;
        if (hasHiddenLine || ancestor.scrollWidth > ancestor.clientWidth) return 'truncated';
      }
      if (overflowX !== 'visible' && exceedsBounds(left, right)) return 'clipped';
    }
    if (exceedsBounds(0, window.innerWidth)) return 'outside the screen';

    const hasBrokenWord = [...node.data.matchAll(WORD_PATTERN)].some(({ index, 0: word }) => {
      const parts = getRects(node, index, index + word.length).filter(({ width }) => width > 0);
      return new Set(parts.map(({ top }) => Math.round(top))).size > 1;
    });
    return hasBrokenWord ? 'broken inside a word' : null;
  }

  const problems: TextProblem[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    if (!element?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const kind = findProblem(node, element);
    if (kind) problems.push({ kind, text: node.data });
  }
  return problems;
}

export function findSmallTouchTargets(minSize: number): string[] {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'slider'];
  const selector = [
    'button',
    'a[href]',
    'input',
    'textarea',
    ...roles.map((role) => `[role=${role}]`),
  ].join();

  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]'))
    .filter((element) => !element.parentElement?.closest(selector))
    .flatMap((element) => {
      const { width, height } = element.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) >= minSize) return [];
      return `${element.ariaLabel ?? element.textContent}: ${Math.round(width)} × ${Math.round(height)}`;
    });
}
