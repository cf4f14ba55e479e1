/** Runs in the page, on the open dialog or else the screen. It reads text that is hidden from screen readers too. */
export function measure() {
  const root = document.querySelector('[aria-modal]') ?? document.getElementById('root');
  const TALLEST_LINE = 72;
  const faults: string[] = [];
  const shown = (element) => element.checkVisibility({ visibilityProperty: true });
  const up = (element, matches) =>
    !element || matches(element) ? element : up(element.parentElement, matches);
  const scrollerOf = (element) => up(element, (box) => getComputedStyle(box).overflowY === 'auto');
  const overlap = (a, b, slack) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > slack;
  const within = (inner, outer, slack = 1) =>
    inner.left >= outer.left - 1 &&
    inner.right <= outer.right + 1 &&
    inner.top >= outer.top - slack &&
    inner.bottom <= outer.bottom + slack;
  const screen = new DOMRect(0, 0, innerWidth, innerHeight);

  const luminance = (color) =>
    color
      .match(/[\d.]+/g)
      .slice(0, 3)
      .map((value) => value / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
      .reduce((sum, value, index) => sum + value * [0.2126, 0.7152, 0.0722][index], 0);
  function contrastOf(element) {
    const ground = up(element, (box) => getComputedStyle(box).backgroundColor.startsWith('rgb('));
    const pair = [getComputedStyle(element).color, getComputedStyle(ground).backgroundColor].map(luminance);
    return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
  }

  const controls = [...root.querySelectorAll('button, input, textarea, select, [tabindex="0"][role]')]
    .filter(
      (control) => shown(control) && !control.matches('[role=dialog], [role=none], [role=presentation]'),
    )
    .map((control) => ({ control, name: control.ariaLabel, box: control.getBoundingClientRect() }));
  for (const [index, { control, name, box }] of controls.entries()) {
    if (box.width < 48 || box.height < 48) faults.push(`small target: ${name}`);
    if (controls.findIndex((other) => other.name === name) < index) faults.push(`shared name: ${name}`);
    if (/\d ?(m|min|ft)\b/.test(name)) faults.push(`bare unit: ${name}`);
    if (!within(scrollerOf(control.parentElement)?.getBoundingClientRect() ?? box, screen)) {
      faults.push(`out of reach: ${name}`);
    }
  }

  /** A space at the end of a line hangs past the edge, so spaces are left out. */
  function boxOfWords(node) {
    const boxes = [...node.textContent.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getBoundingClientRect();
    });
    const edge = (side, pick) => ({ [side]: pick(...boxes.map((box) => box[side])) });
    return {
      ...edge('left', Math.min),
      ...edge('top', Math.min),
      ...edge('right', Math.max),
      ...edge('bottom', Math.max),
    };
  }
  const spills = (box, outer, slack) =>
    getComputedStyle(outer).display !== 'contents' && !within(box, outer.getBoundingClientRect(), slack);

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, textContent: words } = walker.currentNode;
    if (!words.trim() || !shown(element) || element.closest('.sr-only, textarea, select')) continue;
    const { fontSize } = getComputedStyle(element);
    // A line's box is taller than its letters.
    const slack = parseFloat(fontSize) / 4;
    texts.push({ element, words, slack, box: boxOfWords(walker.currentNode), scroller: scrollerOf(element) });
  }
  for (const [index, { element, words, slack, box, scroller }] of texts.entries()) {
    const spillsFrom = up(element, (outer) => outer === scroller || spills(box, outer, slack));
    if (spillsFrom && spillsFrom !== scroller) faults.push(`clipped: ${words}`);
    const under = texts
      .slice(0, index)
      .find(
        (other) =>
          other.scroller === scroller && other.element !== element && overlap(other.box, box, slack * 2),
      );
    if (under) faults.push(`overlapping: ${words} and ${under.words}`);
  }
  for (const scroller of new Set(texts.map((text) => text.scroller).filter(Boolean))) {
    const cramped = scroller.clientHeight < Math.min(scroller.scrollHeight - 1, TALLEST_LINE);
    if (cramped)
      faults.push(`only ${scroller.clientHeight} points to scroll in: ${scroller.innerText.slice(0, 30)}`);
  }

  const inked = [
    ...texts.map(({ element }) => element),
    ...controls.map(({ control }) => control).filter((c) => c.matches('input, textarea, select')),
  ];
  for (const element of inked) {
    if (contrastOf(element) < 7) faults.push(`low contrast: ${element.ariaLabel ?? element.textContent}`);
  }
  return faults;
}
