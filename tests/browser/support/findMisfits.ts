interface Rules {
  keyPrefixes: string[];
  /** A pattern for the words that may break across lines. */
  mayBreak: string;
}

/** Runs in the page. Lists text that is cut, broken, spills out, overlaps other text or is a raw catalogue key. */
export function findMisfits({ keyPrefixes, mayBreak }: Rules): string[] {
  const SLACK = 1.5;
  const NUMBER = /\p{Nd}([\p{Nd}.,٫٬\u202f\u00a0]*\p{Nd})?/gu;
  // Chinese and Japanese may break anywhere.
  const WORD = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}]{4,}/gu;
  const rawKey = new RegExp(`\\b(${keyPrefixes.join('|')})\\.(?!csv)[a-z]\\w+|\\{\\{|undefined|NaN`);
  const root =
    document.querySelector('[data-testid="dialog"]') ??
    document.querySelector('[data-testid="sheet"]') ??
    document.body;
  const misfits = document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : [];
  const isShown = (node: Element) =>
    node.checkVisibility() && !node.closest('[aria-hidden="true"], option, script, noscript');
  const lines: { text: string; rect: DOMRect; layer: Element | null }[] = [];
  const layerOf = (node: Element | null): Element | null =>
    node &&
    (getComputedStyle(node).overflowY === 'auto' || node.matches('[data-testid="toast"]')
      ? node
      : layerOf(node.parentElement));

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const [text, owner] = [node.textContent?.trim() ?? '', node.parentElement!];
    if (!text || !isShown(owner)) continue;
    if (rawKey.test(text)) misfits.push(`raw: ${text}`);
    const range = document.createRange();
    range.selectNodeContents(node);
    const { left, right } = range.getBoundingClientRect();
    for (let box: Element | null = owner; box; box = box.parentElement) {
      if (getComputedStyle(box).display === 'contents') continue;
      const bounds = box.getBoundingClientRect();
      // A space at the end of a wrapped line may hang over the edge of its own box.
      const slack =
        box === owner || /\s/.test(text) ? parseFloat(getComputedStyle(owner).fontSize) * 0.3 : SLACK;
      if (left < bounds.left - slack || right > bounds.right + slack) misfits.push(`spills: ${text}`);
    }
    if (owner.scrollHeight > owner.clientHeight + 4 && getComputedStyle(owner).overflowY !== 'visible')
      misfits.push(`cut: ${text}`);

    const isBroken = ({ index, 0: { length } }: RegExpExecArray) => {
      const part = document.createRange();
      part.setStart(node, index);
      part.setEnd(node, index + length);
      const tops = [...part.getClientRects()].map(({ top }) => top);
      return Math.max(...tops) - Math.min(...tops) > 10;
    };
    if ([...node.textContent!.matchAll(NUMBER)].some(isBroken)) misfits.push(`broken number: ${text}`);
    for (const word of node.textContent!.matchAll(WORD))
      if (!word[0].match(mayBreak) && isBroken(word)) misfits.push(`broken word: ${word[0]}`);
    for (const rect of range.getClientRects()) lines.push({ text, rect, layer: layerOf(owner) });
  }

  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(index + 1)) {
      const across = Math.min(a.rect.right, b.rect.right) - Math.max(a.rect.left, b.rect.left);
      const down = Math.min(a.rect.bottom, b.rect.bottom) - Math.max(a.rect.top, b.rect.top);
      // A font's box is taller than its letters, so lines count as overlapping only by half their height.
      const overlaps = across > 6 && down > Math.min(a.rect.height, b.rect.height) / 2;
      if (overlaps && a.layer === b.layer && a.text !== b.text)
        misfits.push(`overlaps: ${a.text} / ${b.text}`);
    }
  }

  const canvas = document.createElement('canvas').getContext('2d')!;
  for (const input of [...root.querySelectorAll('input')].filter(isShown)) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    canvas.font = font;
    const room = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    // Typed text may scroll in its field, but an amount has to be seen whole.
    if (input.value !== '' && input.inputMode !== 'decimal') continue;
    const shown = input.value || input.placeholder;
    if (canvas.measureText(shown).width > room + SLACK) misfits.push(`cut in its field: ${shown}`);
  }
  return [...new Set(misfits)];
}
