import { speakingTimeMs } from '@/core/models/speech';

import { interrupts, type Voice } from './voice';

/** Long enough to be picked up, and then out of the way of a rider swiping through the page. */
const LINGER_MS = 3000;

let regions: Record<'polite' | 'assertive', HTMLElement> | undefined;
let estimatedEnd: ReturnType<typeof setTimeout> | undefined;

function addRegion(politeness: string): HTMLElement {
  const region = document.createElement('div');
  region.setAttribute('aria-live', politeness);
  region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  return document.body.appendChild(region);
}

/** `announceForAccessibility` does nothing in a browser, so words go into a live region. */
export const deviceVoice: Voice = {
  speak({ text, priority }, onEnd) {
    // A new node each time, so that repeating a sentence is announced again.
    const line = document.createElement('div');
    line.textContent = text;
    regions?.[interrupts(priority) ? 'assertive' : 'polite'].appendChild(line);
    setTimeout(() => line.remove(), LINGER_MS);
    clearTimeout(estimatedEnd);
    estimatedEnd = setTimeout(() => onEnd(true), speakingTimeMs(text));
  },

  stop() {
    clearTimeout(estimatedEnd);
    Object.values(regions ?? {}).forEach((region) => region.replaceChildren());
  },

  canInterrupt: () => true,
  sharesScreenReader: () => true,

  connect() {
    const added = { polite: addRegion('polite'), assertive: addRegion('assertive') };
    regions = added;
    return () => Object.values(added).forEach((region) => region.remove());
  },
};
